// Builds the release bundle and its Hermes bytecode, as Gradle does, and checks what it contains.
import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import path from "node:path";

import { createEmptyDirectory, readText, runPackageScript } from "./projectFiles";

const OUTPUT_DIRECTORY = "build/android";
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;

const HERMES_COMPILERS: Record<string, string> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

const FORBIDDEN_DIRECTORIES = ["dev", "scripts", "test"];

function buildBundle(): void {
  runPackageScript("react-native/cli.js", [
    "bundle",
    "--platform=android",
    "--dev=false",
    "--minify=false",
    "--reset-cache",
    "--entry-file=index.js",
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function compileBytecode(): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  execFileSync(compilerPath, ["-O", "-w", "-output-source-map", "-emit-binary", "-out", BYTECODE_PATH, BUNDLE_PATH], {
    stdio: "inherit",
  });
}

function listModulePaths(): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readText(SOURCE_MAP_PATH));
  return sourceMap.sources.map((sourcePath) => path.relative(".", sourcePath));
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1024 ** 2).toFixed(2)} MiB`;
}

createEmptyDirectory(OUTPUT_DIRECTORY);
buildBundle();
compileBytecode();

const modulePaths = listModulePaths();
console.log(`Modules: ${modulePaths.length}`);
console.log(`JavaScript, not minified: ${formatFileSize(BUNDLE_PATH)}`);
console.log(`Hermes bytecode: ${formatFileSize(BYTECODE_PATH)}`);

const forbiddenPaths = modulePaths.filter((modulePath) =>
  FORBIDDEN_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
);
for (const modulePath of forbiddenPaths) console.error(`The release bundle contains ${modulePath}`);
process.exitCode = forbiddenPaths.length > 0 ? 1 : 0;
