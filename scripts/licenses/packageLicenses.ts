import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildGraph, loadConfig } from "metro";

import { dependencies } from "../../package.json";
import { createStandardLicense, type License } from "./License";

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Packages that have a licence file but no `license` field. */
const UNDECLARED_LICENSES: Partial<Record<string, string>> = {
  "base-64": "MIT",
  suncalc: "BSD-2-Clause",
};

/** The packages in the Android bundle, plus every direct dependency, whose native code is linked. */
async function listPackageDirectories(): Promise<string[]> {
  const graph = await buildGraph(await loadConfig(), {
    entries: [path.resolve("index.js")],
    platform: "android",
  });
  const bundledDirectories = Array.from(graph.dependencies.keys()).flatMap(
    (modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
  const directDirectories = Object.keys(dependencies).map((name) =>
    path.resolve("node_modules", name),
  );
  return [...new Set([...bundledDirectories, ...directDirectories])].sort();
}

function getAuthorName({ name, author = `The ${name} authors` }: PackageManifest): string {
  return typeof author === "string" ? author.replace(/ [<(].*/, "") : author.name;
}

function readPackageLicense(directory: string): License {
  const readFile = (fileName: string) => readFileSync(path.join(directory, fileName), "utf8");
  const manifest: PackageManifest = JSON.parse(readFile("package.json"));
  const { name, license = UNDECLARED_LICENSES[name] } = manifest;
  if (!license) throw new Error(`Package "${name}" needs an entry in UNDECLARED_LICENSES`);

  const fileNames = readdirSync(directory).filter((fileName) =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length > 0) {
    return { name, license, text: fileNames.sort().map(readFile).join("\n\n") };
  }
  return createStandardLicense(name, license, `Copyright (c) ${getAuthorName(manifest)}`);
}

export async function listPackageLicenses(): Promise<License[]> {
  return (await listPackageDirectories()).map(readPackageLicense);
}
