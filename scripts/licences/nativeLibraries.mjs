/**
 * The libraries that CocoaPods and Gradle fetch. Their notices are not in node_modules, so they are
 * kept here, and compared with what the build files name.
 */

import { existsSync, readdirSync, readFileSync } from 'node:fs';

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const FACEBOOK = 'Copyright (c) Facebook, Inc. and its affiliates.';

const textAt = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

export const standardNotice = (name, licence, ...copyrights) => ({
  name,
  licence,
  text: [...copyrights, textAt(`texts/${licence}.txt`)].join('\n\n'),
});

const ownNotice = (name, licence, file) => ({
  name,
  licence,
  text: textAt(`ownNotices/${file}.txt`),
});

// Each notice, and the pods and Gradle dependencies that it stands for.
const LIBRARIES = [
  [
    standardNotice(
      'AndroidX and Material Components',
      'Apache-2.0',
      'Copyright The Android Open Source Project',
    ),
    /^androidx\.|^com\.google\.android\.material/,
  ],
  [standardNotice('Boost', 'BSL-1.0'), /^boost$/],
  [ownNotice('double-conversion', 'BSD-3-Clause', 'double-conversion'), /^DoubleConversion$/],
  [
    standardNotice('fast_float', 'MIT', 'Copyright (c) 2021 The fast_float authors'),
    /^fast_float$/,
  ],
  [
    standardNotice('fbjni, Folly and SoLoader', 'Apache-2.0', FACEBOOK, META),
    /^(fbjni|RCT-Folly|soloader)/,
  ],
  [
    standardNotice(
      'fmt',
      'MIT',
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    ),
    /^fmt$/,
  ],
  [standardNotice('Fresco, Hermes and Yoga', 'MIT', META), /fresco|^hermes|^yoga/i],
  [ownNotice('glog', 'BSD-3-Clause', 'glog'), /^glog$/],
  [standardNotice('Infer annotations', 'MIT', FACEBOOK), /^infer\./],
  [ownNotice('JSR 305 annotations', 'BSD-3-Clause', 'jsr305'), /^jsr305$/],
  [
    standardNotice(
      'JSR 330 annotations',
      'Apache-2.0',
      'Copyright (C) 2009 The JSR-330 Expert Group',
    ),
    /^javax\.inject$/,
  ],
  [
    standardNotice(
      'Kotlin and its coroutines',
      'Apache-2.0',
      'Copyright 2000-2020 JetBrains s.r.o. and Kotlin Programming Language contributors.',
      'kotlinx.coroutines library. Copyright 2016-2021 JetBrains s.r.o and respective authors and developers',
    ),
    /^org\.jetbrains\.kotlin/,
  ],
  [
    standardNotice(
      'OkHttp and Okio',
      'Apache-2.0',
      'Copyright 2019 Square, Inc.',
      'Copyright 2013 Square, Inc.',
    ),
    /^(okhttp3|okio)/,
  ],
  [ownNotice('SocketRocket', 'BSD-3-Clause', 'SocketRocket'), /^SocketRocket$/],
  [
    standardNotice(
      'ZIPFoundation',
      'MIT',
      'Copyright (c) 2017-2024 Thomas Zoechling (https://www.peakstep.com)',
    ),
    /^ZIPFoundation$/,
  ],
];

// Others' work that comes inside a library, so no build file here names it.
const CARRIED = [
  ownNotice('Bolts, in Fresco', 'BSD-3-Clause', 'Bolts'),
  ownNotice('dtoa, in Hermes', 'dtoa', 'dtoa'),
  ownNotice('libc++ regex, in Hermes', 'NCSA OR MIT', 'libcxx'),
  ownNotice('libjpeg-turbo, in Fresco', 'IJG', 'libjpeg-turbo'),
  ownNotice('llvh, in Hermes', 'Apache-2.0, NCSA', 'llvh'),
  ownNotice('Bézier code, in react-native-svg', 'CC BY 3.0, BSD', 'PerformanceBezier'),
  ownNotice('Public Suffix List, in OkHttp', 'MPL-2.0', 'publicSuffixList'),
  standardNotice('xxhashct, in React Native', 'MIT', 'Copyright (c) 2015 Daniel Kirchner'),
];

const PART_OF_REACT_NATIVE = /^(React|react-native|RCT(?!-Folly)|com\.facebook\.react:)/;

const POD = /\.dependency\s+['"]([^'"]+)/g;
const GRADLE_DEPENDENCY = /^\s*(?:implementation|api)[\s(]+(?:['"]|libs\.)([^'")]+)/gm;

const namesIn = (path, pattern) =>
  existsSync(path) ? [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, name]) => name) : [];

const podspecsIn = (folder) => readdirSync(folder).filter((file) => file.endsWith('.podspec'));

const namedByBuildFiles = (packageFolders) => [
  ...podspecsIn('node_modules/react-native/third-party-podspecs').map((file) =>
    file.replace('.podspec', ''),
  ),
  ...namesIn('node_modules/react-native/ReactAndroid/build.gradle.kts', GRADLE_DEPENDENCY),
  ...namesIn('android/app/build.gradle', GRADLE_DEPENDENCY),
  ...packageFolders.flatMap((folder) => [
    ...podspecsIn(folder).flatMap((file) => namesIn(`${folder}/${file}`, POD)),
    ...namesIn(`${folder}/android/build.gradle`, GRADLE_DEPENDENCY),
  ]),
];

export function nativeNotices(packageFolders) {
  const isCovered = (name) =>
    PART_OF_REACT_NATIVE.test(name) || LIBRARIES.some(([, covers]) => covers.test(name));
  const missing = namedByBuildFiles(packageFolders).filter((name) => !isCovered(name));
  if (missing.length > 0)
    throw new Error(`Add a notice to nativeLibraries.mjs for: ${missing.join(', ')}`);
  return [...LIBRARIES.map(([notice]) => notice), ...CARRIED].sort((one, other) =>
    one.name.localeCompare(other.name, 'en'),
  );
}
