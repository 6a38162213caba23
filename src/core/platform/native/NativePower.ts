import { type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  getPowerStatus(): Promise<{ level: number; isPlugged: boolean }>;
  /** Each call queues the current status as a system event. Changes follow until `stopUpdates`. */
  startUpdates(): void;
  stopUpdates(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingPower");
