import type { Pose } from "../../../core/motion/motionEvents";

const MIN_FACE_DOWN_DURATION_MS = 2000;
/** The time allowed between face-down and face-up, in which other poses may settle. */
const MAX_ROTATION_DURATION_MS = 5000;

export type PeekabooState = { phase: "idle" } | { phase: "faceDown" | "rotating"; sinceMs: number };

export const IDLE_PEEKABOO: PeekabooState = { phase: "idle" };

function canCompleteGesture(state: PeekabooState, timeMs: number): boolean {
  switch (state.phase) {
    case "idle":
      return false;
    case "faceDown":
      return timeMs - state.sinceMs >= MIN_FACE_DOWN_DURATION_MS;
    case "rotating":
      return timeMs - state.sinceMs <= MAX_ROTATION_DURATION_MS;
  }
}

/** Advances the gesture "face-down for 2 s, then face-up". A repeated pose returns the same state. */
export function advancePeekaboo(
  state: PeekabooState,
  pose: Pose,
  timeMs: number,
): { state: PeekabooState; isComplete: boolean } {
  if (pose === "faceDown") {
    return {
      state: state.phase === "faceDown" ? state : { phase: "faceDown", sinceMs: timeMs },
      isComplete: false,
    };
  }
  if (!canCompleteGesture(state, timeMs)) return { state: IDLE_PEEKABOO, isComplete: false };
  if (pose === "faceUp") return { state: IDLE_PEEKABOO, isComplete: true };
  return {
    state: state.phase === "rotating" ? state : { phase: "rotating", sinceMs: timeMs },
    isComplete: false,
  };
}
