import { type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  setToyEnabled(toyId: string, isEnabled: boolean): void;
  /** Resolves to false when the system has no such picker. */
  openToyPicker(isAlwaysOn: boolean): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingToyHost");
