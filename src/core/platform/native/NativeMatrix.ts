import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type EncodedClip = {
  frames: string[];
  durationsMs: number[];
  shouldLoop: boolean;
  startsAtMs: number;
};

interface Spec extends TurboModule {
  readonly onAvailability: CodegenTypes.EventEmitter<boolean>;
  getPhoneModel(): "phone3" | "phone4aPro" | "other";
  /** `onAvailability` emits nothing before this call. */
  startAvailabilityUpdates(): void;
  detectAvailability(): Promise<boolean>;
  showToyClip(clip: EncodedClip, isLive: boolean): void;
  showOverlayClip(clip: EncodedClip, endsAtMs: number): void;
  clearMatrix(): void;
  setBrightness(percent: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingMatrix");
