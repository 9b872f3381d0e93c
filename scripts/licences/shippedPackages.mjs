/**
 * Finds the npm packages that ship, by building the Android, iOS and browser bundles.
 */

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

// From the first node_modules to the end of the innermost package's name.
const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function phoneSources(platform, folder) {
  const script = join(folder, `${platform}.js`);
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    script,
    '--sourcemap-output',
    `${script}.map`,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options], {
    stdio: 'pipe',
  });
  return readJson(`${script}.map`).sources;
}

async function siteSources(outDir) {
  const { output } = await build({
    configFile: 'web/vite.config.mjs',
    logLevel: 'silent',
    build: { outDir },
  });
  // The service worker is bundled apart. Each Workbox package leaves its name in it.
  const worker = 'sw.js';
  const marks = [...readFileSync(join(outDir, worker), 'utf8').matchAll(/workbox:([\w-]+):/g)];
  return [
    ...output.flatMap(({ moduleIds = [] }) => moduleIds),
    ...marks.map(([, name]) => `node_modules/workbox-${name}`),
  ];
}

/** Their folders. A dependency counts even if only its native code ships. */
export async function shippedPackages() {
  const folder = mkdtempSync(join(tmpdir(), 'licences-'));
  try {
    const paths = [
      ...Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}`),
      ...phoneSources('android', folder),
      ...phoneSources('ios', folder),
      ...(await siteSources(join(folder, 'web'))),
    ];
    return [
      ...new Set(paths.flatMap((path) => path.replaceAll('\\', '/').match(PACKAGE_FOLDER) ?? [])),
    ].sort();
  } finally {
    rmSync(folder, { recursive: true });
  }
}
