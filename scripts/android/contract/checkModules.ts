import path from "node:path";

import { codegenConfig } from "../../../package.json";
import { createEmptyDirectory, listFiles, readText, runPackageScript } from "../projectFiles";
import { findCaptures, KOTLIN_SOURCES, KOTLIN_TEXT } from "./sourceText";

const OUTPUT_DIRECTORY = "build/codegen";
const KOTLIN_TYPES: Record<string, string> = { boolean: "Boolean", double: "Double" };

/** Runs React Native's codegen and returns the paths of the Java specs. */
export function generateSpecs(): string[] {
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  createEmptyDirectory(OUTPUT_DIRECTORY);
  runPackageScript("@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js", [
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runPackageScript("react-native/scripts/generate-specs-cli.js", [
    "--platform=android",
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  return listFiles(OUTPUT_DIRECTORY, "Spec.java");
}

function convertType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns the Kotlin declaration that implements each abstract method of the spec. */
function listExpectedOverrides(specSource: string): string[] {
  const methods = specSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g);
  return Array.from(methods, ([, returnType, methodName, javaParameters]) => {
    const parameters = javaParameters.replace(
      /(\w+) (\w+)/g,
      (_, javaType: string, name: string) => `${name}: ${convertType(javaType)}`,
    );
    const returnClause = returnType === "void" ? " {" : `: ${convertType(returnType)} `;
    return `override fun ${methodName}(${parameters})${returnClause}`;
  });
}

/** Returns the differences between one generated spec and its Kotlin module. */
export function checkModule(specPath: string): string[] {
  const specName = path.parse(specPath).name;
  const className = specName.replace(/^Native(\w+)Spec$/, "$1Module");
  const classPattern = new RegExp(`^class ${className}\\(.*\\) :\\s+${specName}\\(`, "m");
  const moduleSource = KOTLIN_SOURCES.find((source) => classPattern.test(source));
  if (!moduleSource) return [`No class ${className} extends ${specName}`];

  const specSource = readText(specPath);
  const emitterCalls = findCaptures(specSource, /(emitOn\w+\()/g);
  const errors = [...listExpectedOverrides(specSource), ...emitterCalls]
    .filter((expectedText) => !moduleSource.includes(expectedText))
    .map((expectedText) => `${className} lacks "${expectedText}"`);
  if (!KOTLIN_TEXT.includes(`${specName}.NAME to ::${className},`)) {
    errors.push(`${className} is not registered in DotlingPackage.kt`);
  }
  return errors;
}
