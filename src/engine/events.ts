import type { MotionEvent } from "../core/motion/motionEvents";
import type { BluetoothEvent, CallEvent, MissedCallLogEntry } from "../core/platform/types/alerts";
import type { AudioSpectrum, PowerStatus } from "../core/platform/types/feeds";
import type { ToyHostEvent } from "../core/platform/types/matrix";

export type FeedName = "power" | "motion" | "audio" | "unlock";

/** Delivered only to a module whose `getRequiredFeeds` names the feed. */
export type FeedEvent =
  | MotionEvent
  /** `isInitial`: the feed was not running before this reading, so changes may have been missed. */
  | { type: "powerStatus"; status: PowerStatus; isInitial: boolean }
  | { type: "audioSpectrum"; spectrum: AudioSpectrum }
  | { type: "deviceUnlocked" };

/** Delivered to every module. */
type BroadcastEvent =
  | CallEvent
  | BluetoothEvent
  | { type: "engineStarted" }
  /** The UI came to the foreground. A start in the background does not emit this. */
  | { type: "appOpened" }
  | { type: "timeChanged" };

/** Delivered to the one module that it concerns. */
type TargetedEvent =
  | ToyHostEvent
  /** The time from `getNextAlarmMs` has passed. Each distinct time is delivered once. */
  | { type: "alarm" }
  /** The result of the "readCallLog" effect. */
  | { type: "callLog"; missedCalls: MissedCallLogEntry[]; isDeviceUnlocked: boolean };

export type EngineEvent = FeedEvent | BroadcastEvent | TargetedEvent;
