import { millisecondsInHour } from "date-fns/constants";

import type { Pose } from "../../../core/motion/motionEvents";

/** After this long face-down, the always-on form scrolls on only one tick in `SLOW_TICK_INTERVAL`. */
const SLOWDOWN_DELAY_MS = millisecondsInHour;
const SLOW_TICK_INTERVAL = 5;

export interface BadgeState {
  /** null unless the toy is bound and the phone is face-down. */
  faceDown: {
    sinceMs: number;
    scrollStartedAtMs: number;
    /** The always-on ticks since `scrollStartedAtMs`. */
    skippedTickCount: number;
  } | null;
}

export const INITIAL_BADGE_STATE: BadgeState = { faceDown: null };

export function applyPose(state: BadgeState, pose: Pose, timeMs: number): BadgeState {
  if (pose !== "faceDown") return state.faceDown ? INITIAL_BADGE_STATE : state;
  if (state.faceDown) return state;
  return { faceDown: { sinceMs: timeMs, scrollStartedAtMs: timeMs, skippedTickCount: 0 } };
}

export function restartScroll(state: BadgeState, timeMs: number): BadgeState {
  if (!state.faceDown) return state;

  // The wall clock may have been set back.
  const sinceMs = Math.min(state.faceDown.sinceMs, timeMs);
  return { faceDown: { sinceMs, scrollStartedAtMs: timeMs, skippedTickCount: 0 } };
}

export function applyTick(state: BadgeState, timeMs: number): BadgeState {
  const { faceDown } = state;
  if (!faceDown) return state;

  const skippedTickCount = faceDown.skippedTickCount + 1;
  const shouldSkip =
    timeMs - faceDown.sinceMs >= SLOWDOWN_DELAY_MS && skippedTickCount < SLOW_TICK_INTERVAL;
  return shouldSkip
    ? { faceDown: { ...faceDown, skippedTickCount } }
    : restartScroll(state, timeMs);
}
