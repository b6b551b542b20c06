export interface Library {
  name: string;
  licence: string;
  notice: string;
  /** Set if only one platform's app contains the library. */
  platform?: 'android' | 'ios';
}

interface NativeLibrary extends Library {
  /** Matches its pod or its Gradle `group:artifact`. Unset if it arrives inside another library. */
  dependencyPattern?: RegExp;
}

const AOSP_NOTICE = 'Copyright (C) The Android Open Source Project';
const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** The libraries in the phone apps that are not npm packages. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  {
    name: 'AndroidX Room and SQLite',
    licence: 'Apache-2.0',
    notice: AOSP_NOTICE,
    platform: 'ios',
  },
  {
    name: 'AndroidX, including CameraX and Room',
    licence: 'Apache-2.0',
    notice: AOSP_NOTICE,
    platform: 'android',
    dependencyPattern: /^androidx\./,
  },
  {
    name: 'Async Storage shared storage',
    licence: 'MIT',
    notice:
      'Source: https://github.com/react-native-async-storage/async-storage',
    dependencyPattern: /^io\.github\.react-native-async-storage:/,
  },
  {
    name: 'Bolts',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2013-present, Facebook, Inc. All rights reserved.',
    platform: 'android',
  },
  {
    name: 'Boost',
    licence: 'BSL-1.0',
    notice: 'Source: https://www.boost.org',
    dependencyPattern: /^boost$/,
  },
  {
    name: 'Bouncy Castle',
    licence: 'MIT',
    notice: 'Copyright (c) 2000-2023 The Legion of the Bouncy Castle Inc.',
    platform: 'android',
  },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    notice: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    dependencyPattern: /^DoubleConversion$/,
  },
  {
    name: 'dtoa',
    licence: 'dtoa',
    notice:
      'The author of this software is David M. Gay. Copyright (c) 1991, 2000, 2001 by Lucent Technologies.',
  },
  {
    name: 'fast_float',
    licence: 'MIT',
    notice: 'Copyright (c) 2021 The fast_float authors',
    dependencyPattern: /^fast_float$/,
  },
  {
    name: 'fbjni',
    licence: 'Apache-2.0',
    notice: 'Copyright (c) Facebook, Inc. and its affiliates.',
    platform: 'android',
    dependencyPattern: /^com\.facebook\.fbjni:/,
  },
  {
    name: 'Firebase components and data transport',
    licence: 'Apache-2.0',
    notice: 'Copyright Google LLC',
    platform: 'android',
  },
  {
    name: 'fmt',
    licence: 'MIT',
    notice:
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    dependencyPattern: /^fmt$/,
  },
  {
    name: 'Folly',
    licence: 'Apache-2.0',
    notice: META_NOTICE,
    dependencyPattern: /^RCT-Folly$/,
  },
  {
    name: 'Fresco',
    licence: 'MIT',
    notice: META_NOTICE,
    platform: 'android',
    dependencyPattern: /^com\.facebook\.fresco:/,
  },
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2008, Google Inc. All rights reserved.',
    dependencyPattern: /^glog$/,
  },
  {
    name: 'Google Play Billing Library',
    licence: 'Android SDK License Agreement',
    notice: 'Copyright Google LLC',
    platform: 'android',
    dependencyPattern: /^com\.android\.billingclient:/,
  },
  {
    name: 'Google Play services client libraries',
    licence: 'Android SDK License Agreement',
    notice: 'Copyright Google LLC',
    platform: 'android',
  },
  {
    name: 'Hermes',
    licence: 'MIT',
    notice: META_NOTICE,
    dependencyPattern: /^(hermes-engine|com\.facebook\.react:hermes-android)$/,
  },
  {
    name: 'Infer annotations',
    licence: 'MIT',
    notice: META_NOTICE,
    platform: 'android',
    dependencyPattern: /^com\.facebook\.infer\.annotation:/,
  },
  {
    name: 'javax.inject',
    licence: 'Apache-2.0',
    notice: 'Copyright (C) 2009 The JSR-330 Expert Group',
    platform: 'android',
    dependencyPattern: /^javax\.inject:/,
  },
  {
    name: 'JSR 305 annotations',
    licence: 'Apache-2.0',
    notice: 'From the FindBugs project',
    platform: 'android',
    dependencyPattern: /^com\.google\.code\.findbugs:jsr305$/,
  },
  {
    name: 'Kermit and SKIE',
    licence: 'Apache-2.0',
    notice: 'Copyright Touchlab',
  },
  {
    name: 'Kotlin and kotlinx libraries',
    licence: 'Apache-2.0',
    notice: 'Copyright JetBrains s.r.o. and contributors',
    dependencyPattern: /^org\.jetbrains\.kotlinx?:/,
  },
  {
    name: 'Liberation Sans',
    licence: 'OFL-1.1',
    notice:
      'Digitized data copyright (c) 2010 Google Corporation. Copyright (c) 2012 Red Hat, Inc.',
    platform: 'android',
  },
  {
    name: 'libjpeg-turbo',
    licence: 'BSD-3-Clause',
    notice:
      'Copyright (C) 2009-2024 D. R. Commander. Copyright (C) 2015 Viktor Szathmáry. This software is based in part on the work of the Independent JPEG Group.',
    platform: 'android',
  },
  {
    name: 'LLVM libraries',
    licence: 'Apache-2.0',
    notice:
      'From the LLVM Project, with the LLVM Exceptions: https://llvm.org/LICENSE.txt',
  },
  {
    name: 'Material Components for Android',
    licence: 'Apache-2.0',
    notice: AOSP_NOTICE,
    platform: 'android',
    dependencyPattern: /^com\.google\.android\.material:/,
  },
  {
    name: 'ML Kit image labelling and text recognition',
    licence: 'ML Kit Terms of Service',
    notice: 'Copyright Google LLC',
    platform: 'android',
    dependencyPattern: /^com\.google\.mlkit:/,
  },
  {
    name: 'OkHttp and Okio',
    licence: 'Apache-2.0',
    notice: 'Copyright Square, Inc.',
    platform: 'android',
    dependencyPattern: /^com\.squareup\.(okhttp3|okio):/,
  },
  {
    name: 'PdfBox-Android',
    licence: 'Apache-2.0',
    notice:
      'Apache PDFBox. Copyright 2014 The Apache Software Foundation. This product includes software developed at The Apache Software Foundation. Parts are copyright 2002-2007 www.pdfbox.org, 2010 Atos Worldline SAS, 1997-2010 Adobe Systems Incorporated and 2017 Unicode, Inc.',
    platform: 'android',
    dependencyPattern: /^com\.tom-roush:pdfbox-android$/,
  },
  {
    name: 'Public Suffix List',
    licence: 'MPL-2.0',
    notice: 'Source: https://publicsuffix.org/list/public_suffix_list.dat',
    platform: 'android',
  },
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    platform: 'ios',
    dependencyPattern: /^SocketRocket$/,
  },
  {
    name: 'SoLoader',
    licence: 'Apache-2.0',
    notice: META_NOTICE,
    platform: 'android',
    dependencyPattern: /^com\.facebook\.soloader:/,
  },
  {
    name: 'SQLite',
    licence: 'Public domain',
    notice: 'Source: https://sqlite.org',
  },
  {
    name: 'TensorFlow Lite (LiteRT)',
    licence: 'Apache-2.0',
    notice: 'Copyright The TensorFlow Authors',
    platform: 'android',
  },
  {
    name: 'ThreadSafeQueue',
    licence: 'BSD-2-Clause',
    notice: 'Copyright (c) 2013 Juan Palacios',
  },
  {
    name: 'ThumbHash',
    licence: 'MIT',
    notice: 'Copyright (c) 2023 Evan Wallace',
  },
  {
    name: 'Yoga',
    licence: 'MIT',
    notice: META_NOTICE,
    dependencyPattern: /^(Yoga$|com\.facebook\.yoga:)/,
  },
];
