name: Android APK

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

env:
  GLYPH_REPOSITORY: Nothing-Developer-Programme/GlyphMatrix-Developer-Kit
  GLYPH_COMMIT: 999b1143a6bff0dd79db11d21b92c15c56a346b1
  GLYPH_FILE_NAME: glyph-matrix-sdk-2.0.aar
  GLYPH_SHA256: be00ee9cd7115f6b11984c6e31fe98e298fb726940d1555063610685ef3bbf29
  APK_DIRECTORY: android/app/build/outputs/apk/release

jobs:
  build-apk:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4

      - run: npm ci

      - name: Download the Glyph Matrix library
        run: |
          library_path="android/app/libs/$GLYPH_FILE_NAME"
          curl --fail --location --create-dirs --output "$library_path" \
            "https://raw.githubusercontent.com/$GLYPH_REPOSITORY/$GLYPH_COMMIT/$GLYPH_FILE_NAME"
          echo "$GLYPH_SHA256  $library_path" | sha256sum --check

      # A pull request, or a repository without the secret, signs with the runner's temporary debug key.
      - name: Decode the release keystore
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.DOTLING_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
            echo "DOTLING_KEYSTORE_PATH=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
          fi

      - name: Build the release APK
        working-directory: android
        env:
          DOTLING_KEYSTORE_PASSWORD: ${{ secrets.DOTLING_KEYSTORE_PASSWORD }}
          DOTLING_KEY_ALIAS: ${{ secrets.DOTLING_KEY_ALIAS }}
          DOTLING_KEY_PASSWORD: ${{ secrets.DOTLING_KEY_PASSWORD }}
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

      - name: Check the merged permissions
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions "$APK_DIRECTORY"/*.apk >permissions.txt
          if grep -E 'INTERNET|NETWORK|WIFI|STORAGE|READ_MEDIA' permissions.txt; then
            echo "::error::The release APK has a network or storage permission"
            exit 1
          fi

      - uses: actions/upload-artifact@v4
        with:
          name: dotling-apk
          path: ${{ env.APK_DIRECTORY }}/*.apk
          if-no-files-found: error
