import { type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  getLastKnownLocation(): Promise<{ lat: number; lon: number } | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingLocation");
