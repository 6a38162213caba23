import { millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

import { isShallowEqual } from "../../../core/isShallowEqual";
import type { ModuleContext, Transition } from "../../../engine/types";
import { IDLE_TIMER, sandTimerSchema } from "./sandTimer";
import type { Tilt } from "./tilt";

export const storedSandStateSchema = z.object({
  timer: sandTimerSchema,
  orientation: z.enum(["up", "down"]),
});

export interface SandState extends z.infer<typeof storedSandStateSchema> {
  /** True once `orientation` has been measured during the current binding. */
  isOrientationMeasured: boolean;
  /** null while the heaps do not lean. */
  tilt: Tilt | null;
  /** Epoch time at which a chip last rotated the hourglass in place of the phone. */
  rotatedAtMs: number | null;
}

export const INITIAL_SAND_STATE: SandState = {
  timer: IDLE_TIMER,
  orientation: "up",
  isOrientationMeasured: false,
  tilt: null,
  rotatedAtMs: null,
};

export function getDurationMs({ toyConfigs }: ModuleContext): number {
  return toyConfigs.sand.settings.durationMin * millisecondsInMinute;
}

/** Retains the state object when `patch` changes nothing, and ends the alarm on leaving "done". */
export function patchSandState(state: SandState, patch: Partial<SandState>): Transition<SandState> {
  const nextState = { ...state, ...patch };
  if (isShallowEqual(state, nextState)) return { state };

  const hasLeftDone = state.timer.status === "done" && nextState.timer.status !== "done";
  return {
    state: nextState,
    effects: hasLeftDone ? [{ type: "stopOneShot", kind: "sandDone" }] : [],
  };
}
