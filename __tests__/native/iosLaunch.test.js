/**
 * What has to agree across the iOS project's files for it to build and reach its first screen.
 */

import { readdirSync, readFileSync } from 'node:fs';

const APP = 'ios/SpadesScorekeeper';

const read = (path) => readFileSync(path, 'utf8');
const project = read(`${APP}.xcodeproj/project.pbxproj`);
const swiftFiles = readdirSync(APP).filter((name) => name.endsWith('.swift'));
const sourcesWith = (pattern) =>
  swiftFiles.map((name) => read(`${APP}/${name}`)).filter((code) => pattern.test(code));

test.each(swiftFiles)('%s is compiled into the app', (name) => {
  const [, fileId] = project.match(
    `(\\w{24}) /\\* ${name} \\*/ = {isa = PBXFileReference;.* path = SpadesScorekeeper/${name};`,
  );
  const [, buildId] = project.match(`(\\w{24}) .* = {isa = PBXBuildFile; fileRef = ${fileId} `);
  expect(project.match(/isa = PBXSourcesBuildPhase;[^}]*/)[0]).toContain(buildId);
});

test('no two objects of the Xcode project share an id', () => {
  const ids = project.match(/^\t\t\w{24}(?= )/gm);
  expect([...new Set(ids)]).toEqual(ids);
});

test('the scene manifest names the one class that makes a window and starts React Native', () => {
  const [, className] = read(`${APP}/Info.plist`).match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</,
  );
  const [delegate] = sourcesWith(new RegExp(`class ${className}: .*UIWindowSceneDelegate`));
  expect(sourcesWith(/startReactNative\(/)).toEqual([delegate]);
  expect(sourcesWith(/UIWindow\(windowScene:/)).toEqual([delegate]);
  // A window made any other way is never attached, and the screen stays black.
  expect(sourcesWith(/UIWindow\((?!windowScene:)/)).toEqual([]);
});

test('the scene keeps an iPad window’s controls off Back', () => {
  const [delegate] = sourcesWith(/UIWindowSceneDelegate/);
  expect(delegate).toMatch(
    /@available\(iOS 26\.0, \*\)\s+func preferredWindowingControlStyle\(\s*for [^{]+{\s+\.minimal\s/,
  );
});

test('every pod is raised to React Native’s minimum iOS, after React Native’s own pass', () => {
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install\([^]*pods_project\.targets[^]*_TARGET'\] = min_ios_version_supported/,
  );
});
