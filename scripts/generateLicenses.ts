// Writes the data of the Licences screen. Run it after a change to the dependencies or the fonts.
import { writeFileSync } from "node:fs";

import type { LicenseCatalog } from "../src/features/settings/logic/licenseCatalog";
import { listFontLicenses, listGradleLicenses } from "./licenses/androidLicenses";
import type { License } from "./licenses/License";
import { listPackageLicenses } from "./licenses/packageLicenses";

const OUTPUT_PATH = "src/generated/licenses.json";

/** A short line in capitals at the start of a paragraph. */
const HEADING_PATTERN = /\n\s*\n[A-Z &]{1,30}\r?\n/g;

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
  const libraries = [...listGradleLicenses(), ...(await listPackageLicenses())].sort(
    (first, second) => first.name.localeCompare(second.name, "en"),
  );
  const catalog = createCatalog([...listFontLicenses(), ...libraries]);
  writeFileSync(OUTPUT_PATH, serializeCatalog(catalog));
  console.log(`Wrote ${catalog.entries.length} entries to ${OUTPUT_PATH}`);
}

generateLicenses();
