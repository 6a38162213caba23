import { formatTimeOfDay } from "../../../core/i18n/formatTime";

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

/** Parses "HH:mm". */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hours, minutes] = text.split(":").map(Number);
  return { hours, minutes };
}

/** Returns "HH:mm". */
export function serializeTimeOfDay({ hours, minutes }: TimeOfDay): string {
  return [hours, minutes].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Formats "HH:mm" for display, on a fixed date so that a DST gap cannot shift it. */
export function formatSleepTime(text: string, uses24HourClock: boolean): string {
  const { hours, minutes } = parseTimeOfDay(text);
  return formatTimeOfDay(new Date(2001, 0, 1, hours, minutes).getTime(), uses24HourClock);
}
