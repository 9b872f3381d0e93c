/**
 * A second version of the built site, as a build with another folder of assets would give it.
 */

import { createHash } from 'node:crypto';
import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILT_SITE } from './browser.mjs';
import { scratch } from './host.mjs';

// A version is known by its folder of assets, so the two share no script.
export const OLD = 'assets';
export const NEXT = 'next-assets';

export const nextSite = join(scratch, 'next');

const hashOf = (text, algorithm, encoding) => createHash(algorithm).update(text).digest(encoding);
const withNextAssets = (text) => text.replaceAll(`${OLD}/`, `${NEXT}/`);

await cp(BUILT_SITE, nextSite, { recursive: true });
await rename(join(nextSite, OLD), join(nextSite, NEXT));

const [page, worker] = await Promise.all(
  ['index.html', 'sw.js'].map((name) => readFile(join(nextSite, name), 'utf8')),
);
const nextPage = withNextAssets(page);
const nextWorker = withNextAssets(worker)
  .replace(hashOf(page, 'md5', 'hex'), hashOf(nextPage, 'md5', 'hex'))
  .replace(hashOf(page, 'sha256', 'base64'), hashOf(nextPage, 'sha256', 'base64'));
await writeFile(join(nextSite, 'index.html'), nextPage);
await writeFile(join(nextSite, 'sw.js'), nextWorker);
