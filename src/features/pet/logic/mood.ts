import { millisecondsInHour } from "date-fns/constants";

import type { RestingMood } from "./petFrames";
import { getActiveReaction, type PetState } from "./petState";
import { getNextSleepCheckMs, isInSleepWindow, type SleepWindow } from "./sleepWindow";

const INACTIVITY_TIMEOUT_MS = 4 * millisecondsInHour;

function getBoredAtMs({ lastInteractionAtMs }: PetState): number {
  return lastInteractionAtMs === null ? Infinity : lastInteractionAtMs + INACTIVITY_TIMEOUT_MS;
}

export function getRestingMood(
  state: PetState,
  sleepWindow: SleepWindow,
  timeMs: number,
): RestingMood {
  if (isInSleepWindow(sleepWindow, timeMs)) return "sleeping";
  return timeMs >= getBoredAtMs(state) ? "bored" : "happy";
}

export function getMood(
  state: PetState,
  sleepWindow: SleepWindow,
  timeMs: number,
): RestingMood | "playing" {
  const isPlaying = getActiveReaction(state, timeMs)?.name === "peekaboo";
  return isPlaying ? "playing" : getRestingMood(state, sleepWindow, timeMs);
}

/** Returns the earliest time after `timeMs` at which the resting mood can change with no event. */
export function getNextMoodCheckMs(
  state: PetState,
  sleepWindow: SleepWindow,
  timeMs: number,
): number {
  const sleepCheckMs = getNextSleepCheckMs(sleepWindow, timeMs);
  const boredAtMs = getBoredAtMs(state);
  return boredAtMs > timeMs ? Math.min(boredAtMs, sleepCheckMs) : sleepCheckMs;
}
