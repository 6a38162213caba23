#!/usr/bin/env bash
# Checks the Kotlin as far as is possible without the Android SDK: ktlint parses every file, and
# kotlinc and JUnit compile and test the files that import nothing from Android.
set -euo pipefail
cd "$(dirname "$0")/../.."

readonly source_directory=android/app/src
readonly output_directory=build/kotlin
readonly platform_import_pattern='^import (android|androidx|com\.facebook|com\.nothing)\.'
# The default is the location of Debian's junit4 package.
readonly junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}

for command_name in java kotlinc ktlint; do
  if ! command -v "$command_name" >/dev/null; then
    echo "Command \"$command_name\" is not on PATH; docs/android-build.md lists the required versions." >&2
    exit 1
  fi
done

ktlint --relative "$source_directory/**/*.kt"

rm -rf "$output_directory"
mkdir -p "$output_directory"
grep -rLE --include='*.kt' "$platform_import_pattern" "$source_directory" >"$output_directory/sources.txt"
kotlinc "@$output_directory/sources.txt" -Werror -include-runtime \
  -classpath "$junit_classpath" -d "$output_directory/tests.jar"

find "$source_directory/test/java" -name '*Test.kt' |
  sed -e 's|.*/test/java/||' -e 's|\.kt$||' -e 's|/|.|g' |
  xargs java -classpath "$output_directory/tests.jar:$junit_classpath" org.junit.runner.JUnitCore
