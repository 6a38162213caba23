import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

export const MAIN_SOURCE_DIRECTORY = "android/app/src/main";
export const RESOURCE_DIRECTORY = `${MAIN_SOURCE_DIRECTORY}/res`;

/** Lists the files under `directory`, at any depth, whose names end in `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export function readText(filePath: string): string {
  return readFileSync(filePath, "utf8");
}

export function createEmptyDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
}

/** `scriptPath` is relative to node_modules. Throws when the script fails. */
export function runPackageScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [path.join("node_modules", scriptPath), ...args], {
    stdio: "inherit",
  });
}
