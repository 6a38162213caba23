import { readFileSync } from "node:fs";

export interface License {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** For a component that ships no licence file. `license` must name a file in the terms directory. */
export function createStandardLicense(name: string, license: string, notice: string): License {
  const terms = readFileSync(`scripts/licenses/terms/${license}.txt`, "utf8");
  return { name, license, text: `${notice}\n\n${terms}` };
}
