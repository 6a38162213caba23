import { listFiles, MAIN_SOURCE_DIRECTORY, readText } from "../projectFiles";

export const KOTLIN_SOURCES = listFiles(`${MAIN_SOURCE_DIRECTORY}/java`, ".kt").map(readText);
export const KOTLIN_TEXT = KOTLIN_SOURCES.join("\n");

/** Returns the distinct values of the first capture group of `pattern`, which must be global. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))];
}

/** True when a Kotlin file has a top-level class, function or property of that qualified name. */
export function hasKotlinDeclaration(qualifiedName: string): boolean {
  const segments = qualifiedName.split(".");
  const simpleName = segments.pop();
  const declarationPattern = new RegExp(
    `^(?!private)(\\w+ )*(class|interface|fun|val) (<\\w+> )?(\\w+\\.)?${simpleName}\\b`,
    "m",
  );
  return KOTLIN_SOURCES.some(
    (source) =>
      source.startsWith(`package ${segments.join(".")}\n`) && declarationPattern.test(source),
  );
}
