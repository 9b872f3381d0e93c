/**
 * Writes the browser's fonts to `generated/`: WOFF2 cuts of Inter and Ionicons, and their CSS.
 */

import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';
import ICONS from '../src/design-system/icons.js';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const inIonicons = (path) =>
  createRequire(import.meta.url).resolve(`@react-native-vector-icons/ionicons/${path}`);

const INTER_FAMILIES = ['Inter-Regular', 'Inter-Bold'];
// What a browser applies unasked, and tabular figures. Inter's stylistic sets are left out.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
const PUNCTUATION = '−–—·•…‘’“”←→‹›';
const LATIN_1 = String.fromCodePoint(...Array(0x100).keys()).replace(/\p{Cc}/gu, '');

async function readSource() {
  const names = await readdir(here('../src'), { recursive: true });
  const scripts = names.filter((name) => name.endsWith('.js'));
  return (
    await Promise.all(scripts.map((name) => readFile(join(here('../src'), name), 'utf8')))
  ).join('\n');
}

const unicodeRange = (text) =>
  [...new Set(text)].map((sign) => `U+${sign.codePointAt(0).toString(16)}`).join();

/** Writes one font file, of `text` or else of every character, and gives its CSS. */
async function writeFace({ family, file, font, text, descriptors }) {
  await writeFile(
    here(`generated/${file}.woff2`),
    await subsetFont(await readFile(font), text, {
      targetFormat: 'woff2',
      keepFeatures: FEATURES,
      keepAllGlyphs: !text,
      noHinting: true,
    }),
  );
  return `@font-face { font-family: ${family}; src: url('./${file}.woff2'); ${descriptors} }`;
}

// The later face is tried first, so the whole font is fetched only for a character outside it.
function interFaces(family, commonText) {
  const face = {
    family,
    font: here(`../assets/fonts/${family}.ttf`),
    descriptors: 'font-display: swap;',
  };
  return [
    { ...face, file: family },
    {
      ...face,
      file: `${family}-latin`,
      text: commonText,
      descriptors: `${face.descriptors} unicode-range: ${unicodeRange(commonText)};`,
    },
  ];
}

async function writeFonts() {
  const source = await readSource();
  const allIcons = JSON.parse(await readFile(inIonicons('glyphmaps/Ionicons.json'), 'utf8'));
  const icons = Object.fromEntries(ICONS.map((name) => [name, allIcons[name]]));
  const commonText = LATIN_1 + PUNCTUATION + source.replace(/[ -~\p{Cc}]/gu, '');
  const faces = [
    ...INTER_FAMILIES.flatMap((family) => interFaces(family, commonText)),
    {
      family: 'Ionicons',
      file: 'Ionicons',
      font: inIonicons('fonts/Ionicons.ttf'),
      text: String.fromCodePoint(...Object.values(icons)),
      descriptors: 'font-display: block;',
    },
  ];
  await mkdir(here('generated'), { recursive: true });
  await writeFile(
    here('generated/fonts.css'),
    (await Promise.all(faces.map(writeFace))).join('\n'),
  );
  await writeFile(here('generated/Ionicons.json'), JSON.stringify(icons));
}

export default { name: 'font-subsets', config: writeFonts };
