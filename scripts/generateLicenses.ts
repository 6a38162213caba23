// Writes the data of the Licences screen. Run it after a change to the dependencies or the fonts.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildGraph, loadConfig } from "metro";

import { dependencies } from "../package.json";
import type { LicenseCatalog } from "../src/features/settings/logic/licenseCatalog";

interface License {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

const OUTPUT_PATH = "src/generated/licenses.json";
const FONT_DIRECTORY = "android/app/src/main/assets/fonts";
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** A short line in capitals at the start of a paragraph. */
const HEADING_PATTERN = /\n\s*\n[A-Z &]{1,30}\r?\n/g;

// These two files hold the standard terms, for components that declare a licence but omit its text.
const MIT_TEXT_PATH = "node_modules/react/LICENSE";
const APACHE_TEXT_PATH = "node_modules/typescript/LICENSE.txt";

const FONTS = [
  { name: "Doto font", license: "OFL-1.1", textPath: `${FONT_DIRECTORY}/Doto-OFL.txt` },
  { name: "Geist font", license: "OFL-1.1", textPath: `${FONT_DIRECTORY}/Geist-OFL.txt` },
  { name: "Material Design Icons", license: "Apache-2.0", textPath: APACHE_TEXT_PATH },
];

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

function createMitText({ name, author = `The ${name} authors` }: PackageManifest): string {
  const authorName = typeof author === "string" ? author.replace(/ [<(].*/, "") : author.name;
  return readFileSync(MIT_TEXT_PATH, "utf8").replace(
    /^Copyright .*/m,
    `Copyright (c) ${authorName}`,
  );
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
  if (license !== "MIT") throw new Error(`Package "${name}" has no text for license "${license}"`);
  return { name, license, text: createMitText(manifest) };
}

/** Joins hard-wrapped lines and drops ruler lines, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, "")
    .replace(HEADING_PATTERN, "$&\n")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .filter(Boolean);
}

/** Several installed versions of a package share one entry, with the paragraphs of all of them. */
function createCatalog(licenses: License[]): LicenseCatalog {
  const paragraphs = [...new Set(licenses.flatMap(({ text }) => splitParagraphs(text)))];
  const entries = [...new Set(licenses.map(({ name }) => name))].map((name) => {
    const versions = licenses.filter((candidate) => candidate.name === name);
    const entryParagraphs = new Set(versions.flatMap(({ text }) => splitParagraphs(text)));
    return {
      name,
      license: [...new Set(versions.map(({ license }) => license))].join(" AND "),
      paragraphIndices: Array.from(entryParagraphs, (paragraph) => paragraphs.indexOf(paragraph)),
    };
  });
  return { entries, paragraphs };
}

/** One record per line, so that a diff shows what changed. */
function serializeCatalog({ entries, paragraphs }: LicenseCatalog): string {
  const serializeList = (items: unknown[]) => items.map((item) => JSON.stringify(item)).join(",\n");
  return `{"entries":[\n${serializeList(entries)}\n],"paragraphs":[\n${serializeList(paragraphs)}\n]}\n`;
}

async function generateLicenses(): Promise<void> {
  const fonts = FONTS.map((font) => ({ ...font, text: readFileSync(font.textPath, "utf8") }));
  const packages = (await listPackageDirectories())
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, "en"));
  const catalog = createCatalog([...fonts, ...packages]);
  writeFileSync(OUTPUT_PATH, serializeCatalog(catalog));
  console.log(`Wrote ${catalog.entries.length} entries to ${OUTPUT_PATH}`);
}

generateLicenses();
