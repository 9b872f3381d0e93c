/**
 * Applies the backup rules as each Android version would, to see where the games can go.
 */

import { existsSync, readFileSync } from 'node:fs';

const MAIN = 'android/app/src/main';
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const SECTIONS = { cloud: 'cloud-backup', transfer: 'device-transfer' };

const read = (path) => readFileSync(path, 'utf8');
const attribute = (xml, name) => xml.match(new RegExp(`\\b${name}="([^"]*)"`))?.[1];

const manifest = read(`${MAIN}/AndroidManifest.xml`);
const [oldestApi, newestApi] = ['minSdkVersion', 'targetSdkVersion'].map((name) =>
  Number(read('android/build.gradle').match(`${name} = (\\d+)`)[1]),
);
const apisUpTo = (last) =>
  Array.from({ length: last - oldestApi + 1 }, (_, index) => oldestApi + index);

function resourceOf(manifestAttribute, api) {
  const name = attribute(manifest, manifestAttribute).replace('@xml/', '');
  const folders = [
    ...apisUpTo(api)
      .reverse()
      .map((level) => `xml-v${level}`),
    'xml',
  ];
  return read(
    folders.map((folder) => `${MAIN}/res/${folder}/${name}.xml`).find((path) => existsSync(path)),
  );
}

function rulesFor(route, api) {
  if (api < 31) return resourceOf('fullBackupContent', api);
  return (
    resourceOf('dataExtractionRules', api).match(
      `<${SECTIONS[route]}>([^]*)</${SECTIONS[route]}>`,
    )?.[1] ?? ''
  );
}

function domainsSent(route, api) {
  if (attribute(manifest, 'allowBackup') === 'false') return [];
  const tags = (name) => rulesFor(route, api).match(new RegExp(`<${name} [^>]*>`, 'g')) ?? [];
  const covers = (domain) => (tag) =>
    attribute(tag, 'domain') === domain && attribute(tag, 'path') === '.';
  // Android 8 and earlier know no flags, and would send such an include to the cloud too.
  const applies = (tag) =>
    api < 28 || route === 'transfer' || attribute(tag, 'requireFlags') !== 'deviceToDeviceTransfer';
  return DOMAINS.filter(
    (domain) =>
      tags('include').length === 0 || tags('include').filter(applies).some(covers(domain)),
  ).filter((domain) => !tags('exclude').some(covers(domain)));
}

test('no Android version sends anything to the cloud', () => {
  expect(apisUpTo(newestApi).filter((api) => domainsSent('cloud', api).length > 0)).toEqual([]);
});

test('from Android 9, a direct transfer takes the database that AsyncStorage writes to', () => {
  expect(
    apisUpTo(newestApi).filter((api) => !domainsSent('transfer', api).includes('database')),
  ).toEqual(apisUpTo(27));
});
