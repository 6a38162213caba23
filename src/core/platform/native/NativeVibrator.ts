import { type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  vibrateDevice(patternMs: number[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingVibrator");
