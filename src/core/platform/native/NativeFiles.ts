import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

/**
 * Covers what react-native-fs cannot: its UTF-8 codec runs in JavaScript, one character at a time,
 * and its partial read stops at the first chunk of a provider's pipe.
 */
interface Spec extends TurboModule {
  /** Emits the URI of each file that another app sends, after `startDelivery`. */
  readonly onIncomingUri: CodegenTypes.EventEmitter<string>;
  startDelivery(): void;
  getMetadata(uri: string): Promise<{ name: string; byteCount: number }>;
  readText(uri: string, maxByteCount: number): Promise<string>;
  readBase64(uri: string, maxByteCount: number): Promise<string>;
  writeText(fileUri: string, text: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingFiles");
