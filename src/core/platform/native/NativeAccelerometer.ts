import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type Sample = { x: number; y: number; z: number; timestampMs: number };

interface Spec extends TurboModule {
  readonly onSample: CodegenTypes.EventEmitter<Sample>;
  hasAccelerometer(): boolean;
  startUpdates(): void;
  stopUpdates(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingAccelerometer");
