import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type Spectrum = { fftBase64: string; sampleRateHz: number };

interface Spec extends TurboModule {
  readonly onSpectrum: CodegenTypes.EventEmitter<Spectrum>;
  startUpdates(): void;
  stopUpdates(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingAudioSpectrum");
