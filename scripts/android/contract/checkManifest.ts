import path from "node:path";

import { toyIdSchema } from "../../../src/models/ToyConfig";
import { listFiles, MAIN_SOURCE_DIRECTORY, readText, RESOURCE_DIRECTORY } from "../projectFiles";
import { findCaptures, hasKotlinDeclaration, KOTLIN_TEXT } from "./sourceText";

const MAIN_MANIFEST = readText(`${MAIN_SOURCE_DIRECTORY}/AndroidManifest.xml`);
const RELEASE_MANIFEST = readText("android/app/src/release/AndroidManifest.xml");

const FORBIDDEN_PERMISSION_PATTERN = /INTERNET|NETWORK|WIFI|STORAGE|READ_MEDIA/;

/** Libraries are known to merge these in, so the manifest has to remove them explicitly. */
const REMOVED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

function checkClasses(): string[] {
  return findCaptures(MAIN_MANIFEST, /android:name="\.([\w.]+)"/g)
    .filter((className) => !hasKotlinDeclaration(`app.dotling.${className}`))
    .map((className) => `The manifest names the missing class ${className}`);
}

function checkResources(): string[] {
  const xmlPaths = listFiles(RESOURCE_DIRECTORY, ".xml");
  const resourceText = xmlPaths.map(readText).join("\n");
  const fileResources = [...xmlPaths, ...listFiles(RESOURCE_DIRECTORY, ".png")].map((filePath) => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split("-")[0]}/${name}`;
  });
  const valueResources = Array.from(
    resourceText.matchAll(/<(color|string|style) name="(\w+)"/g),
    ([, type, name]) => `${type}/${name}`,
  );
  const references = [
    ...findCaptures(MAIN_MANIFEST + resourceText, /@(\w+\/\w+)/g),
    ...findCaptures(KOTLIN_TEXT, /\bR\.(\w+\.\w+)/g).map((field) => field.replace(".", "/")),
  ];

  return references
    .filter((name) => !fileResources.includes(name) && !valueResources.includes(name))
    .map((name) => `Resource @${name} does not exist`);
}

function checkToyService(toyId: string): string[] {
  const [className] = findCaptures(KOTLIN_TEXT, new RegExp(`"${toyId}" to (\\w+)::class`, "g"));
  if (!className) return [`SERVICE_CLASSES_BY_TOY_ID lacks toyId "${toyId}"`];

  const servicePattern = new RegExp(`<service android:name=".toys.${className}"(.*?)</service>`, "gs");
  const [serviceElement = ""] = findCaptures(MAIN_MANIFEST, servicePattern);
  const expectedValues = [
    "com.nothing.glyph.TOY",
    `@string/toy_${toyId}_name`,
    `@drawable/toy_${toyId}`,
  ];
  return expectedValues
    .filter((value) => !serviceElement.includes(`"${value}"`))
    .map((value) => `The manifest has no service ${className} with "${value}"`);
}

function checkPermissions(): string[] {
  const manifests = MAIN_MANIFEST + RELEASE_MANIFEST;
  const removedNames = findCaptures(manifests, /android:name="([\w.]+)" tools:node="remove"/g);
  const declaredNames = findCaptures(manifests, /<uses-permission\s+android:name="([\w.]+)"/g).filter(
    (name) => !removedNames.includes(name),
  );
  const requestedNames = findCaptures(
    readText("src/core/platform/android/permissions.ts"),
    /"(android\.permission\.\w+)"/g,
  );

  return [
    ...declaredNames
      .filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name))
      .map((name) => `The release manifest declares the forbidden permission ${name}`),
    ...REMOVED_PERMISSIONS.filter((name) => !removedNames.includes(name)).map(
      (name) => `The release manifest does not remove ${name}`,
    ),
    ...requestedNames
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `The app requests ${name}, which the manifest does not declare`),
  ];
}

export function checkManifest(): string[] {
  return [
    ...checkClasses(),
    ...checkResources(),
    ...toyIdSchema.options.flatMap(checkToyService),
    ...checkPermissions(),
  ];
}
