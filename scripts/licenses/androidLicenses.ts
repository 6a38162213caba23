import { readFileSync } from "node:fs";

import { createStandardLicense, type License } from "./License";

const FONT_DIRECTORY = "android/app/src/main/assets/fonts";
const FONT_FAMILIES = ["Doto", "Geist"];

const AOSP_NOTICE = "Copyright The Android Open Source Project";
const FACEBOOK_NOTICE = "Copyright (c) Facebook, Inc. and its affiliates.";
const JETBRAINS_NOTICE = "Copyright JetBrains s.r.o. and contributors";
const META_NOTICE = "Copyright (c) Meta Platforms, Inc. and affiliates.";
const SQUARE_NOTICE = "Copyright Square, Inc.";

const JPEG_NOTICE = `This software is based in part on the work of the Independent JPEG Group.

Copyright (C) D. R. Commander. Copyright (C) Viktor Szathmáry. All Rights Reserved.`;

const OKHTTP_NOTICE = `${SQUARE_NOTICE}

Includes the Public Suffix List (https://publicsuffix.org/list/public_suffix_list.dat), which is
subject to the Mozilla Public License, v. 2.0 (https://mozilla.org/MPL/2.0/).`;

/**
 * The libraries that only Gradle resolves. After an upgrade, compare this list with
 * node_modules/react-native/gradle/libs.versions.toml and the output of `gradlew app:dependencies`.
 */
const GRADLE_LIBRARIES: [name: string, license: string, notice: string][] = [
  ["AndroidX", "Apache-2.0", AOSP_NOTICE],
  ["Bolts", "BSD-3-Clause", "Copyright (c) 2013-present, Facebook, Inc. All rights reserved."],
  ["Boost", "BSL-1.0", "Copyright the Boost contributors"],
  [
    "double-conversion",
    "BSD-3-Clause",
    "Copyright 2006-2011, the V8 project authors. All rights reserved.",
  ],
  ["fast_float", "MIT", "Copyright (c) 2021 The fast_float authors"],
  ["fbjni", "Apache-2.0", FACEBOOK_NOTICE],
  ["fmt", "MIT", "Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors"],
  ["Folly", "Apache-2.0", META_NOTICE],
  ["Fresco", "MIT", META_NOTICE],
  ["glog", "BSD-3-Clause", "Copyright (c) 2008, Google Inc. All rights reserved."],
  ["Hermes", "MIT", META_NOTICE],
  ["Infer annotations", "MIT", FACEBOOK_NOTICE],
  ["javax.inject", "Apache-2.0", "Copyright (C) 2009 The JSR-330 Expert Group"],
  ["JSR 305 annotations", "Apache-2.0", "Published by the FindBugs project"],
  ["Kotlin", "Apache-2.0", JETBRAINS_NOTICE],
  ["kotlinx.coroutines", "Apache-2.0", JETBRAINS_NOTICE],
  ["libjpeg-turbo", "BSD-3-Clause", JPEG_NOTICE],
  ["Material Components for Android", "Apache-2.0", AOSP_NOTICE],
  ["OkHttp", "Apache-2.0", OKHTTP_NOTICE],
  ["Okio", "Apache-2.0", SQUARE_NOTICE],
  ["SoLoader", "Apache-2.0", META_NOTICE],
  ["Yoga", "MIT", META_NOTICE],
];

export function listGradleLicenses(): License[] {
  return GRADLE_LIBRARIES.map((library) => createStandardLicense(...library));
}

export function listFontLicenses(): License[] {
  const textFonts = FONT_FAMILIES.map((family) => ({
    name: `${family} font`,
    license: "OFL-1.1",
    text: readFileSync(`${FONT_DIRECTORY}/${family}-OFL.txt`, "utf8"),
  }));
  // The font comes from @mdi/font. The MIT licence of the package that bundles it covers only code.
  const iconFont = createStandardLicense(
    "Material Design Icons",
    "Apache-2.0",
    "Published by Pictogrammers (https://pictogrammers.com)",
  );
  return [...textFonts, iconFont];
}
