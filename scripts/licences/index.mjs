/**
 * Writes the licence notices that About shows. With --check, it fails if they are out of date.
 */

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { nativeNotices, standardNotice } from './nativeLibraries.mjs';
import { readJson, shippedPackages } from './shippedPackages.mjs';

const OUTPUT = 'src/screens/about/notices.json';

const FONTS = [
  { name: 'Inter', licence: 'OFL-1.1', text: readFileSync('assets/Inter-LICENSE.txt', 'utf8') },
  standardNotice('Ionicons', 'MIT', 'Copyright (c) 2015-present Ionic (http://ionic.io/)'),
];

function packageNotice(folder) {
  const { name, license, author } = readJson(`${folder}/package.json`);
  if (typeof license !== 'string') throw new Error(`${name} names no licence`);
  const files = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|copying|notice)/i.test(file))
    .sort();
  if (files.length === 0) {
    const holder = (author?.name ?? author)?.replace(/\s*[<(].*/, '') ?? `the authors of ${name}`;
    return standardNotice(name, license, `Copyright (c) ${holder}`);
  }
  return {
    name,
    licence: license,
    text: files.map((file) => readFileSync(`${folder}/${file}`, 'utf8')).join('\n\n'),
  };
}

/** Two versions of a package are one row, with each notice that differs. */
function byName(notices) {
  const names = [...new Set(notices.map(({ name }) => name))].sort();
  return names.map((name) => {
    const versions = notices.filter((notice) => notice.name === name);
    const distinct = (field) => [...new Set(versions.map((version) => version[field]))];
    return { name, licence: distinct('licence').join(', '), text: distinct('text').join('\n\n') };
  });
}

/** One paragraph a line and no rules, so that it wraps to a phone. */
const reflowed = (text) =>
  text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n');

function noticesJson(folders) {
  const texts = [];
  const toWork = ({ name, licence, text }) => {
    if (!texts.includes(reflowed(text))) texts.push(reflowed(text));
    return { name, licence, textIndex: texts.indexOf(reflowed(text)) };
  };
  const groups = [
    { title: 'Fonts', works: FONTS.map(toWork) },
    { title: 'Libraries', works: byName(folders.map(packageNotice)).map(toWork) },
    { title: 'Libraries in the phone apps', works: nativeNotices(folders).map(toWork) },
  ];
  return `${JSON.stringify({ groups, texts }, null, 1)}\n`;
}

const json = noticesJson(shippedPackages());

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT, json);
} else if (json !== readFileSync(OUTPUT, 'utf8').replaceAll('\r\n', '\n')) {
  console.error(`${OUTPUT} is out of date. Run "npm run licences".`);
  process.exitCode = 1;
}
