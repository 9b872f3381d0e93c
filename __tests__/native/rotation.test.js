/**
 * What the native projects must say for a phone to turn, and to lose nothing when it does.
 */

import { readFileSync } from 'node:fs';

const read = (path) => readFileSync(path, 'utf8');

describe('Android', () => {
  const [activity] = read('android/app/src/main/AndroidManifest.xml').match(/<activity\s[^>]*>/);

  test('follows the phone and its rotation lock', () => {
    expect(activity).not.toContain('screenOrientation');
  });

  test('keeps the activity through every change that a turn makes', () => {
    expect(activity.match(/configChanges="([^"]*)"/)[1].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout']),
    );
  });

  test('draws edge to edge, so also beside a display cutout', () => {
    expect(read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });
});

describe('iOS', () => {
  const orientationsUnder = (key) =>
    read('ios/SpadesScorekeeper/Info.plist')
      .match(`<key>${key}</key>\\s*<array>([^]*?)</array>`)[1]
      .match(/(?<=UIInterfaceOrientation)\w+/g)
      .sort();

  test('an iPhone turns to either side', () => {
    expect(orientationsUnder('UISupportedInterfaceOrientations')).toEqual([
      'LandscapeLeft',
      'LandscapeRight',
      'Portrait',
    ]);
  });

  test('an iPad turns all four ways', () => {
    expect(orientationsUnder('UISupportedInterfaceOrientations~ipad')).toEqual([
      'LandscapeLeft',
      'LandscapeRight',
      'Portrait',
      'PortraitUpsideDown',
    ]);
  });
});
