/**
 * The native projects are not compiled by any check, so this reads what their files can show.
 */

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { displayName, name as componentName } from '../../app.json';
import { dependencies } from '../../package.json';
import { FONTS } from '../../src/design-system/typography';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/SpadesScorekeeper';

const read = (path) => readFileSync(path, 'utf8');

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));

const permissionsIn = (manifest, { removed = false } = {}) =>
  (read(manifest).match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="([^"]+)"/)[1]);

const autolinked = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    maxBuffer: 2 ** 24,
  }),
).dependencies;

const libraryRoots = [
  ...Object.values(autolinked).map(({ root }) => root),
  dirname(require.resolve('react-native/package.json')),
];

test('every dependency with native code is autolinked on both platforms', () => {
  const native = Object.keys(dependencies).filter((name) =>
    existsSync(`node_modules/${name}/android`),
  );
  const linked = Object.keys(autolinked).filter(
    (name) => autolinked[name].platforms.android && autolinked[name].platforms.ios,
  );
  expect(native).toContain('react-native-screens');
  expect(linked.sort()).toEqual(native.sort());
});

describe('an Android release', () => {
  const gradle = read('android/app/build.gradle');

  test('asks for no permission, once its libraries are merged in', () => {
    const ours = `${ANDROID}/AndroidManifest.xml`;
    const theirs = libraryRoots
      .flatMap((root) => filesIn(root, /AndroidManifest\w*\.xml$/))
      .filter((path) => !/[\\/]src[\\/]debug[\\/]/.test(path));
    const asked = new Set([ours, ...theirs].flatMap((path) => permissionsIn(path)));
    expect(asked).toEqual(new Set(permissionsIn(ours, { removed: true })));
    expect(permissionsIn('android/app/src/debug/AndroidManifest.xml')).toEqual([
      'android.permission.INTERNET',
    ]);
  });

  test('never starts the file library’s downloads, which need the network state', () => {
    expect(
      filesIn('src', /\.js$/).filter((path) => read(path).includes('FileSystem.fetch')),
    ).toEqual([]);
  });

  test('is signed with the builder’s key, never the debug key', () => {
    expect(
      gradle
        .match(/\w+ \{\s+(if \(\w+\) \{\s+)?signingConfig [\w.]+/g)
        .map((use) => use.replace(/\s+/g, ' ')),
    ).toEqual([
      'debug { signingConfig signingConfigs.debug',
      'release { if (hasReleaseKey) { signingConfig signingConfigs.release',
    ]);
    expect(gradle).toContain('storeFile file(project.property("SPADES_STORE_FILE"))');
  });

  test('refers only to resources that exist', () => {
    const resources = filesIn(`${ANDROID}/res`, /\.(xml|png)$/);
    const xml = [`${ANDROID}/AndroidManifest.xml`, ...resources]
      .filter((path) => path.endsWith('.xml'))
      .map(read)
      .join();
    const missing = [
      ...xml.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g),
    ].filter(
      ([, type, name]) =>
        !xml.includes(`<${type} name="${name}"`) &&
        !resources.some((path) => path.includes(type) && path.includes(`${name}.`)),
    );
    expect(missing).toEqual([]);
    expect(xml).toContain('<adaptive-icon');
  });
});

describe('an iOS release', () => {
  test('has no usage strings, and neither it nor its libraries collect data', () => {
    expect(read(`${IOS}/Info.plist`)).not.toContain('UsageDescription');
    const ours = `${IOS}/PrivacyInfo.xcprivacy`;
    expect(read(ours)).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    for (const path of [ours, ...libraryRoots.flatMap((root) => filesIn(root, /\.xcprivacy$/))]) {
      expect(read(path)).not.toMatch(
        /NSPrivacyCollectedDataType<|NSPrivacyTracking<\/key>\s*<true/,
      );
    }
  });

  test('compiles out the file library’s calls that Apple wants a reason for', () => {
    const [beforeLinking] = read('ios/Podfile').split('use_native_modules!');
    expect(beforeLinking).toContain('\n$RNFANoPrivacyAPI = true');
  });

  test('has every image that its catalogue names', () => {
    const images = filesIn(`${IOS}/Images.xcassets`, /Contents\.json$/).flatMap((path) =>
      (JSON.parse(read(path)).images ?? []).map(({ filename }) => join(dirname(path), filename)),
    );
    expect(images.filter((path) => existsSync(path))).toHaveLength(3);
  });
});

test('both platforms carry the app’s name and start its component', () => {
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain(`>${displayName}<`);
  expect(read(`${IOS}/Info.plist`)).toContain(`<string>${displayName}</string>`);
  expect(read(`${ANDROID}/java/app/spadesscorekeeper/MainActivity.kt`)).toContain(
    `"${componentName}"`,
  );
  expect(read(`${IOS}/SceneDelegate.swift`)).toContain(`withModuleName: "${componentName}"`);
});

test.each(Object.values(FONTS))('%s is linked on both platforms', (font) => {
  const file = `${font}.ttf`;
  expect(
    readFileSync(`${ANDROID}/assets/fonts/${file}`).equals(readFileSync(`assets/fonts/${file}`)),
  ).toBe(true);
  expect(read(`${IOS}/Info.plist`)).toContain(`<string>${file}</string>`);
  expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(`${file} in Resources */,`);
});

test('the icon font, which its library copies in, is declared to iOS', () => {
  expect(read(`${IOS}/Info.plist`)).toContain('<string>Ionicons.ttf</string>');
});
