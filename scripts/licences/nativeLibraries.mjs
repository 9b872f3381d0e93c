/**
 * The libraries that CocoaPods and Gradle fetch. Their notices are not in node_modules, so they are
 * kept here, and compared with what the build files name.
 */

import { existsSync, readdirSync, readFileSync } from 'node:fs';

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

// Name, licence, copyright, and the pods and Gradle dependencies that it stands for.
const LIBRARIES = [
  [
    'AndroidX and Material Components',
    'Apache-2.0',
    'Copyright The Android Open Source Project',
    /^androidx\.|^com\.google\.android\.material/,
  ],
  ['Boost', 'BSL-1.0', '', /^boost$/],
  [
    'double-conversion',
    'BSD-3-Clause',
    'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    /^DoubleConversion$/,
  ],
  ['fast_float', 'MIT', 'Copyright (c) 2021 The fast_float authors', /^fast_float$/],
  ['fbjni, Folly and SoLoader', 'Apache-2.0', META, /^(fbjni|RCT-Folly|soloader)/],
  ['fmt', 'MIT', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors', /^fmt$/],
  ['Fresco, Hermes, Infer and Yoga', 'MIT', META, /fresco|^hermes|^infer\.|^yoga/i],
  ['glog', 'BSD-3-Clause', 'Copyright (c) 2008, Google Inc. All rights reserved.', /^glog$/],
  ['JSR 305 and JSR 330 annotations', 'Apache-2.0', '', /^(jsr305|javax\.inject)$/],
  [
    'Kotlin and its coroutines',
    'Apache-2.0',
    'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.',
    /^org\.jetbrains\.kotlin/,
  ],
  ['OkHttp and Okio', 'Apache-2.0', 'Copyright Square, Inc.', /^(okhttp3|okio)/],
  [
    'SocketRocket',
    'BSD-3-Clause',
    'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    /^SocketRocket$/,
  ],
  [
    'ZIPFoundation',
    'MIT',
    'Copyright (c) 2017-2021 Thomas Zoechling (https://www.peakstep.com)',
    /^ZIPFoundation$/,
  ],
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

export function standardNotice(name, licence, copyright) {
  const terms = readFileSync(new URL(`texts/${licence}.txt`, import.meta.url), 'utf8');
  return { name, licence, text: `${copyright}\n\n${terms}` };
}

export function nativeNotices(packageFolders) {
  const isCovered = (name) =>
    PART_OF_REACT_NATIVE.test(name) || LIBRARIES.some(([, , , covers]) => covers.test(name));
  const missing = namedByBuildFiles(packageFolders).filter((name) => !isCovered(name));
  if (missing.length > 0)
    throw new Error(`Add a notice to nativeLibraries.mjs for: ${missing.join(', ')}`);
  return LIBRARIES.map((library) => standardNotice(...library));
}
