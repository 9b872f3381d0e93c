/**
 * Finds the npm packages that ship, from the Android, iOS and browser builds in dist/.
 */

import { readFileSync } from 'node:fs';

// From the first node_modules to the end of the innermost package's name.
const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const phoneSources = (platform) => readJson(`dist/${platform}/index.bundle.map`).sources;

// The service worker is bundled apart. Each Workbox package leaves its name in it.
const workerSources = () =>
  [...readFileSync('dist/web/sw.js', 'utf8').matchAll(/workbox:([\w-]+):/g)].map(
    ([, name]) => `node_modules/workbox-${name}`,
  );

/** Their folders. A dependency counts even if only its native code ships. */
export function shippedPackages() {
  const paths = [
    ...Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}`),
    ...phoneSources('android'),
    ...phoneSources('ios'),
    ...readJson('dist/web-sources.json'),
    ...workerSources(),
  ];
  return [
    ...new Set(paths.flatMap((path) => path.replaceAll('\\', '/').match(PACKAGE_FOLDER) ?? [])),
  ].sort();
}
