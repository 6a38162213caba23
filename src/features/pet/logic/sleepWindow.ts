import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";

import type { PetSettings } from "../../../models/toys/PetSettings";
import { parseTimeOfDay } from "./timeOfDay";

export type SleepWindow = Pick<PetSettings, "sleepStart" | "sleepEnd">;

/** Returns the wall-clock minutes, 1-1440, from the minute of `date` until `timeOfDay` next occurs. */
function getMinutesUntil(timeOfDay: string, date: Date): number {
  const { hours, minutes } = parseTimeOfDay(timeOfDay);
  const difference = (hours - date.getHours()) * minutesInHour + minutes - date.getMinutes();
  return difference > 0 ? difference : difference + minutesInDay;
}

export function isSleepEnabled({ sleepStart, sleepEnd }: SleepWindow): boolean {
  return sleepStart !== sleepEnd;
}

/** The window includes `sleepStart`, excludes `sleepEnd` and may cross midnight. */
export function isInSleepWindow({ sleepStart, sleepEnd }: SleepWindow, timeMs: number): boolean {
  const date = new Date(timeMs);
  return getMinutesUntil(sleepEnd, date) < getMinutesUntil(sleepStart, date);
}

/** Returns the earliest time after `timeMs` at which `isInSleepWindow` can change. */
export function getNextSleepCheckMs({ sleepStart, sleepEnd }: SleepWindow, timeMs: number): number {
  const date = new Date(timeMs);
  // A DST change moves the wall clock at a full hour, so the result never lies beyond the next one.
  const minuteCount = Math.min(
    getMinutesUntil(sleepStart, date),
    getMinutesUntil(sleepEnd, date),
    minutesInHour - date.getMinutes(),
  );
  return (Math.floor(timeMs / millisecondsInMinute) + minuteCount) * millisecondsInMinute;
}
