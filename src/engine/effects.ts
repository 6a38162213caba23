import type { MatrixFrame } from "../models/Matrix";
import {
  patchToySettings,
  type ToyConfigs,
  type ToyId,
  type ToySettings,
} from "../models/ToyConfig";

export const MAX_ONE_SHOT_DURATION_MS = 5000;

export type OneShotKind = "call" | "reminder" | "bluetooth" | "plugIn" | "chargeDone" | "sandDone";

export interface PlayOneShotEffect {
  type: "playOneShot";
  kind: OneShotKind;
  /** The frames loop until `durationMs` has passed. */
  frames: readonly MatrixFrame[];
  /** Limited to `MAX_ONE_SHOT_DURATION_MS`. */
  durationMs: number;
  delayMs?: number;
  /** The contact or device name that the screen shows in preview mode. */
  label?: string;
}

/** A one-off read. Its result returns to the module as an event, and the process stays awake for it. */
export type QueryEffect =
  /** Results in a "powerStatus" event. */
  | { type: "readPowerStatus" }
  /** Results in a "callLog" event. */
  | { type: "readCallLog"; sinceMs: number; delayMs: number };

export type Effect =
  | PlayOneShotEffect
  | QueryEffect
  | { type: "stopOneShot"; kind: OneShotKind }
  | { type: "vibrateDevice"; patternMs: number[] }
  | { type: "updateToyConfigs"; updateConfigs: (configs: ToyConfigs) => ToyConfigs };

export function createSettingsEffect<Id extends ToyId>(
  toyId: Id,
  patch: Partial<ToySettings<Id>>,
): Effect {
  return {
    type: "updateToyConfigs",
    updateConfigs: (configs) => patchToySettings(configs, toyId, patch),
  };
}
