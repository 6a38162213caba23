import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  readonly onUnlock: CodegenTypes.EventEmitter<void>;
  isUnlocked(): Promise<boolean>;
  startUpdates(): void;
  stopUpdates(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingLockScreen");
