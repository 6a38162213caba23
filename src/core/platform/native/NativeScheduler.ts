import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

interface Spec extends TurboModule {
  /** Emits the `timerId` of each timer that fires. */
  readonly onTimer: CodegenTypes.EventEmitter<number>;
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  setAlarm(timeMs: number): void;
  cancelAlarm(): void;
  /** Returns whether the cache was reset. The return value makes the call synchronous. */
  resetTimeZoneCache(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingScheduler");
