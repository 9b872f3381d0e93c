/**
 * Builds the release bundle of each platform into dist/<platform>, and compiles it with hermesc.
 * It also runs codegen, which reads the spec of every native library. None of it needs an SDK.
 */

import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, ...args) => execFileSync(program, args, { stdio: 'inherit' });
const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  const script = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  mkdirSync(folder, { recursive: true });
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    // As Gradle and Xcode ask for it: hermesc does its own optimising.
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    script,
    '--sourcemap-output',
    `${script}.map`,
    '--assets-dest',
    folder,
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  );
  reactNative('codegen', '--platform', platform, '--outputPath', `${folder}/codegen`);
  console.log(`${bytecode}: ${Math.round(statSync(bytecode).size / 1024)} KB`);
}
