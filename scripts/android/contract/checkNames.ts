import { listFiles, MAIN_SOURCE_DIRECTORY, readText } from "../projectFiles";
import { findCaptures, hasKotlinDeclaration, KOTLIN_TEXT } from "./sourceText";

/** Skips the generated `specs` package and `R` class, which the other checks cover. */
function checkImports(): string[] {
  return findCaptures(KOTLIN_TEXT, /^import (app\.dotling\.(?!specs\.|R$)[\w.]+)$/gm)
    .filter((name) => !hasKotlinDeclaration(name))
    .map((name) => `Import ${name} has no declaration`);
}

function checkEventTypes(): string[] {
  const typeDeclarations = listFiles("src/core/platform/types", ".ts").map(readText).join("\n");
  return findCaptures(typeDeclarations, /\btype: ([^;}]+)/g)
    .flatMap((union) => findCaptures(union, /("\w+")/g))
    .filter((eventType) => !KOTLIN_TEXT.includes(eventType))
    .map((eventType) => `No Kotlin file emits event type ${eventType}`);
}

function checkJniFunctions(): string[] {
  const cppText = listFiles(`${MAIN_SOURCE_DIRECTORY}/jni`, ".cpp").map(readText).join("\n");
  return Array.from(cppText.matchAll(/\bJava_(\w+)_(\w+)/g))
    .filter(
      ([, className, methodName]) =>
        !hasKotlinDeclaration(className.replaceAll("_", ".")) ||
        !KOTLIN_TEXT.includes(`external fun ${methodName}(`),
    )
    .map(([symbol]) => `JNI function ${symbol} has no external Kotlin method`);
}

/** Checks the names that only a full Android build, or nothing at all, would otherwise verify. */
export function checkNames(): string[] {
  return [...checkImports(), ...checkEventTypes(), ...checkJniFunctions()];
}
