const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** What Gradle and CocoaPods fetch for React Native and its modules, which npm cannot list. */
export const NATIVE_LIBRARIES: [
  name: string,
  licence: string,
  notice: string,
][] = [
  ['AndroidX', 'Apache-2.0', 'Copyright The Android Open Source Project'],
  ['Boost', 'BSL-1.0', 'Copyright the Boost authors'],
  ['double-conversion', 'BSD-3-Clause', 'Copyright the V8 project authors'],
  ['EventBus', 'Apache-2.0', 'Copyright Markus Junginger, greenrobot'],
  ['fast_float', 'MIT', 'Copyright the fast_float authors'],
  ['fbjni', 'Apache-2.0', META],
  ['fmt', 'MIT', 'Copyright Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', META],
  ['Fresco', 'MIT', META],
  ['glog', 'BSD-3-Clause', 'Copyright Google Inc.'],
  ['Hermes', 'MIT', META],
  ['Kotlin', 'Apache-2.0', 'Copyright JetBrains s.r.o. and contributors'],
  ['Material Components', 'Apache-2.0', 'Copyright Google LLC'],
  ['OkHttp and Okio', 'Apache-2.0', 'Copyright Square, Inc.'],
  ['SocketRocket', 'BSD-3-Clause', 'Copyright Facebook, Inc.'],
  ['SoLoader', 'Apache-2.0', META],
  ['SQLite', 'blessing', 'In the public domain'],
];
