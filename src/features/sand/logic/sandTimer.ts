import { z } from "zod";

import { clamp } from "../../../core/math";

export const sandTimerSchema = z
  .object({
    /** Standing the phone upright resumes "pausedOnSide", but not "paused". */
    status: z.enum(["idle", "running", "paused", "pausedOnSide", "done"]),
    totalMs: z.number().positive(),
    /** The time that was left at `lastTickMs`. */
    remainingMs: z.number().nonnegative(),
    /** Epoch time of the last transition. */
    lastTickMs: z.number(),
  })
  .refine(({ remainingMs, totalMs }) => remainingMs <= totalMs);
export type SandTimer = z.infer<typeof sandTimerSchema>;

export const IDLE_TIMER: SandTimer = { status: "idle", totalMs: 1, remainingMs: 0, lastTickMs: 0 };
export const DONE_TIMER: SandTimer = { ...IDLE_TIMER, status: "done" };

export function isPaused({ status }: SandTimer): boolean {
  return status === "paused" || status === "pausedOnSide";
}

export function isInProgress(timer: SandTimer): boolean {
  return timer.status === "running" || isPaused(timer);
}

export function getRemainingMs(timer: SandTimer, timeMs: number): number {
  const elapsedMs = timer.status === "running" ? timeMs - timer.lastTickMs : 0;
  return timer.remainingMs - clamp(elapsedMs, 0, timer.remainingMs);
}

/** Returns the epoch time at which a running timer reaches zero. */
export function getEndTimeMs(timer: SandTimer): number {
  return timer.lastTickMs + timer.remainingMs;
}

export function startTimer(totalMs: number, timeMs: number): SandTimer {
  return { status: "running", totalMs, remainingMs: totalMs, lastTickMs: timeMs };
}

export function pauseTimer(
  timer: SandTimer,
  status: "paused" | "pausedOnSide",
  timeMs: number,
): SandTimer {
  if (timer.status !== "running") return timer;
  return { ...timer, status, remainingMs: getRemainingMs(timer, timeMs), lastTickMs: timeMs };
}

export function resumeTimer(timer: SandTimer, timeMs: number): SandTimer {
  return isPaused(timer) ? { ...timer, status: "running", lastTickMs: timeMs } : timer;
}

/** Swaps the elapsed and remaining time of a timer in progress; starts any other at `durationMs`. */
export function flipTimer(timer: SandTimer, durationMs: number, timeMs: number): SandTimer {
  if (!isInProgress(timer)) return startTimer(durationMs, timeMs);

  const remainingMs = timer.totalMs - getRemainingMs(timer, timeMs);
  return { ...timer, remainingMs, lastTickMs: timeMs };
}

/** Keeps the timer counting after the wall clock was set back to before `lastTickMs`. */
export function clampLastTick(timer: SandTimer, timeMs: number): SandTimer {
  return timer.lastTickMs > timeMs ? { ...timer, lastTickMs: timeMs } : timer;
}
