import { millisecondsInMinute, minutesInDay, secondsInDay } from "date-fns/constants";

/** `startOfMinute` of date-fns works in local time, and is an hour out in the hour that DST repeats. */
export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the wall-clock time as a fraction of 24 hours: 0 at midnight and 0.5 at 12:00. */
export function getDayFraction(timeMs: number): number {
  const date = new Date(timeMs);
  return ((date.getHours() * 60 + date.getMinutes()) * 60 + date.getSeconds()) / secondsInDay;
}

/**
 * Returns the epoch time of the wall-clock `dayFraction` on the local date of `timeMs`. An offset
 * from midnight would be an hour out on the day of a DST change.
 */
export function getTimeOfDayMs(timeMs: number, dayFraction: number): number {
  return new Date(timeMs).setHours(0, Math.round(dayFraction * minutesInDay), 0, 0);
}
