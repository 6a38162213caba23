import type { PermissionName, PermissionRequestResult } from "../../../models/Permission";
import type { Listener, Unsubscribe } from "./subscription";

/**
 * The native queue behind the events of `ToyHost`, `Scheduler`, `CallFeed` and `BluetoothFeed`.
 * Each of those events can start the process, and holds a wake lock until it is acknowledged.
 */
export interface SystemEventQueue {
  /** Emits the queued events, and later ones as they occur. Nothing is emitted before this call. */
  startDelivery(): void;
  /** Releases the wake lock and the broadcasts of every event that has been emitted so far. */
  acknowledgeEvents(): void;
}

export interface SchedulerEvent {
  /**
   * "alarmCleared": the system no longer holds the alarm, because it fired, the phone rebooted, the
   * app was updated or the exact-alarm permission changed.
   * "timeChanged": the wall clock, the time zone or the 12/24-hour setting changed.
   */
  type: "alarmCleared" | "timeChanged";
}

export interface Scheduler {
  getTimeMs(): number;
  /** Fires without an Activity, but not in deep sleep. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
  /** Replaces the app's one alarm, which survives process death and deep sleep. null cancels it. */
  setAlarm(timeMs: number | null): void;
  subscribe(listener: Listener<SchedulerEvent>): Unsubscribe;
}

export interface PermissionService {
  /** Works without an Activity. */
  checkPermission(name: PermissionName): Promise<boolean>;
  /** For "exactAlarm" this opens a system screen and resolves when the user returns from it. */
  requestPermission(name: PermissionName): Promise<PermissionRequestResult>;
  openAppSettings(): void;
}

export interface AppVisibility {
  isAppVisible(): boolean;
  subscribe(listener: Listener<boolean>): Unsubscribe;
}

export interface LockScreen {
  /** True while the screen is on and the keyguard is dismissed. */
  isUnlocked(): Promise<boolean>;
  /** Reports unlocks only while the process is alive. */
  subscribeToUnlock(listener: () => void): Unsubscribe;
}

export interface Vibrator {
  /** `patternMs` alternates pause and vibration, starting with a pause. Works in the background. */
  vibrateDevice(patternMs: number[]): void;
}

export interface SystemInfo {
  getAppVersion(): string;
  uses24HourClock(): boolean;
}
