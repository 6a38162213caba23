// Compares the TypeScript specs, the Kotlin and the manifest as text, which needs no Android SDK.
import { checkManifest } from "./contract/checkManifest";
import { checkModule, generateSpecs } from "./contract/checkModules";
import { checkNames } from "./contract/checkNames";

const specPaths = generateSpecs();
const errors = [...specPaths.flatMap(checkModule), ...checkManifest(), ...checkNames()];
if (specPaths.length === 0) errors.push("Codegen wrote no spec");

for (const error of errors) console.error(error);
console.log(`Checked ${specPaths.length} native modules and the manifest: ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
