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

test('the CLI finds the simulator of Xcode 27, which has no Simulator.app', () => {
  const cli = 'node_modules/@react-native-community/cli-platform-apple';
  expect(read(`${cli}/build/commands/runCommand/runOnSimulator.js`)).toContain("'DeviceHub.app'");
});

test('the app, and every pod after React Native’s own pass, targets React Native’s minimum', () => {
  const [, minimum] = read('node_modules/react-native/scripts/cocoapods/helpers.rb').match(
    /min_ios_version_supported\s+return '([\d.]+)'/,
  );
  expect(new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(
    new Set([minimum]),
  );
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install\([^]*pods_project\.targets[^]*_TARGET'\] = min_ios_version_supported/,
  );
});

test('AsyncStorage is left to keep the games out of iCloud', () => {
  const library = read(
    'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm',
  );
  const [, optOutKey] = library.match(
    /InfoDictionaryKey:@"(\w+)"\];\s+if \(isExcludedFromBackup == nil\) {[^}]*= @YES/,
  );
  expect(read(`${APP}/Info.plist`)).not.toContain(optOutKey);
});
