export interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Indices into `LicenseCatalog.paragraphs`, in reading order. */
  paragraphIndices: number[];
}

/** Licence texts differ mostly in their copyright lines, so each paragraph is stored once. */
export interface LicenseCatalog {
  entries: LicenseEntry[];
  paragraphs: string[];
}

/** Evaluates the generated file on first use instead of at app start. */
export function loadLicenseCatalog(): LicenseCatalog {
  return require("../../../generated/licenses.json");
}

export function getLicenseText({ paragraphIndices }: LicenseEntry): string {
  const { paragraphs } = loadLicenseCatalog();
  return paragraphIndices.map((index) => paragraphs[index]).join("\n\n");
}
