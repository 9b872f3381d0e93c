/**
 * What the app assumes of its libraries' native code, which no check can run. After an upgrade, a
 * failure here may be a harmless rewording: read the library, then mend the app or the pattern.
 */

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

const read = (path) => readFileSync(path, 'utf8');

/** The text of each file of a library whose path, inside `folder`, matches. */
function sourcesIn(folder, pattern) {
  const root = join('node_modules', folder);
  const paths = readdirSync(root, { recursive: true }).filter((path) => pattern.test(path));
  assert.notEqual(paths.length, 0, `Nothing in ${root} matches ${pattern}`);
  return paths.map((path) => read(join(root, path)));
}

const sourceIn = (folder, pattern) => sourcesIn(folder, pattern).join('\n');

describe('React Native', () => {
  test('an edge-to-edge window draws beside a display cutout', () => {
    const code = sourceIn('react-native/ReactAndroid/src/main/java', /WindowUtil\.kt$/);
    const [enable] = code.match(/fun Window\.enableEdgeToEdge\(\)[^]*?\n}/);
    assert.match(enable, /LAYOUT_IN_DISPLAY_CUTOUT_MODE_ALWAYS/);
  });

  test('its minimum iOS is the app’s', () => {
    const [, minimum] = sourceIn('react-native/scripts/cocoapods', /^helpers\.rb$/).match(
      /min_ios_version_supported\s+return '([\d.]+)'/,
    );
    const project = read('ios/SpadesScorekeeper.xcodeproj/project.pbxproj');
    const targets = project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g);
    assert.deepEqual([...new Set(targets)], [minimum]);
  });

  test('the CLI finds the simulator of Xcode 27, which has no Simulator.app', () => {
    const cli = '@react-native-community/cli-platform-apple/build';
    assert.match(sourceIn(cli, /runOnSimulator\.js$/), /'DeviceHub\.app'/);
  });
});

test('the safe area counts a display cutout', () => {
  const code = sourceIn('react-native-safe-area-context/android/src', /SafeAreaUtils\.kt$/);
  assert.match(code, /WindowInsets\.Type\.displayCutout\(\)/);
});

describe('AsyncStorage', () => {
  const LIBRARY = '@react-native-async-storage/async-storage';

  test('on Android it writes to a database, which a direct transfer takes', () => {
    const code = sourceIn(`${LIBRARY}/android/src`, /ReactDatabaseSupplier\.java$/);
    assert.match(code, /extends SQLiteOpenHelper/);
  });

  test('on iOS it keeps the games out of iCloud, and the app leaves it to', () => {
    const [, optOutKey] = sourceIn(`${LIBRARY}/ios`, /RNCAsyncStorage\.mm$/).match(
      /InfoDictionaryKey:@"(\w+)"\];\s+if \(isExcludedFromBackup == nil\) {[^}]*= @YES/,
    );
    assert.ok(!read('ios/SpadesScorekeeper/Info.plist').includes(optOutKey));
  });
});

describe('the file library', () => {
  const LIBRARY = 'react-native-file-access';

  test('needs Android’s network state only for downloads', () => {
    const sources = sourcesIn(`${LIBRARY}/android/src`, /\.kt$/);
    const classesUsing = sources
      .filter((code) => code.includes('ConnectivityManager'))
      .map((code) => code.match(/^class (\w+)/m)[1]);
    const methodsUsing = sources
      .flatMap((code) => code.split('override fun ').slice(1))
      .filter((method) => method.includes('NetworkHandler('))
      .map((method) => method.match(/\w+/)[0]);
    assert.deepEqual([classesUsing, methodsUsing], [['NetworkHandler'], ['fetch']]);
  });

  test('can measure and write again a document that Android’s dialog made', () => {
    const code = sourceIn(`${LIBRARY}/android/src`, /\.kt$/);
    assert.match(code, /DocumentFile\.fromSingleUri/);
    assert.match(code, /fun openForWriting[^}]*contentResolver\.openOutputStream/);
  });

  test('compiles out its calls that Apple wants a reason for, as the Podfile asks', () => {
    const [, variable, flag] = sourceIn(LIBRARY, /\.podspec$/).match(
      /defined\?\((\$\w+)\)[^]*"-D(\w+)"/,
    );
    const swift = sourceIn(`${LIBRARY}/ios`, /\.swift$/);
    const restricted = /systemFreeSize|systemSize|modificationDate/;
    const guarded = new RegExp(`#if ${flag}[^]*?#else[^]*?#endif`, 'g');
    assert.match(swift, restricted);
    assert.doesNotMatch(swift.replace(guarded, ''), restricted);
    assert.ok(read('ios/Podfile').includes(`\n${variable} = true`));
  });
});

describe('the document picker, on Android', () => {
  const SOURCE = '@react-native-documents/picker/android/src';

  test('words each failure to read a saved file’s name as files.js expects', () => {
    const [, expected] = read('src/services/files.js').match(/METADATA_ERROR = '(.+)'/);
    const errors = sourceIn(SOURCE, /MetadataGetter\.kt$/).match(
      /(?<=metadataReadingError\(\s*")[^"$]+/g,
    );
    assert.deepEqual(
      errors.filter((error) => !error.startsWith(expected)),
      [],
    );
  });

  test('still saves without truncating, or else `blankOldEnd` can go', () => {
    assert.match(sourceIn(SOURCE, /\.kt$/), /openOutputStream\(targetUri\)/);
  });
});
