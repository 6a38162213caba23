import type { Reducer } from "../../../engine/types";
import { getDurationMs, patchSandState, type SandState } from "./sandState";
import { flipTimer, IDLE_TIMER, pauseTimer, resumeTimer, startTimer } from "./sandTimer";

export const startSand: Reducer<SandState> = (state, context) =>
  patchSandState(state, {
    timer: startTimer(getDurationMs(context), context.timeMs),
    rotatedAtMs: context.timeMs,
  });

export const flipSand: Reducer<SandState> = (state, context) =>
  patchSandState(state, {
    timer: flipTimer(state.timer, getDurationMs(context), context.timeMs),
    rotatedAtMs: context.timeMs,
  });

export const pauseSand: Reducer<SandState> = (state, { timeMs }) =>
  patchSandState(state, { timer: pauseTimer(state.timer, "paused", timeMs) });

export const resumeSand: Reducer<SandState> = (state, { timeMs }) =>
  patchSandState(state, { timer: resumeTimer(state.timer, timeMs) });

export const resetSand: Reducer<SandState> = (state) =>
  patchSandState(state, { timer: IDLE_TIMER, rotatedAtMs: null });
