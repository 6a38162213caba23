import { formatTimeOfDay } from "../../../core/i18n/formatTime";

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:.,h]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;

/** Parses "HH:mm". */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hours, minutes] = text.split(":").map(Number);
  return { hours, minutes };
}

/**
 * Parses forms such as "21:30", "21.30", "2130", "7" and "9:30 pm". Returns null for other text,
 * and for an hour that is ambiguous on a 12-hour clock.
 */
export function parseTypedTime(text: string, uses24HourClock: boolean): TimeOfDay | null {
  const match = TYPED_TIME_PATTERN.exec(text.replace(/\s/g, "").toLowerCase());
  if (!match) return null;

  const [, hourDigits, minuteDigits = "0", period] = match;
  const hours = Number(hourDigits);
  const minutes = Number(minuteDigits);
  const is12HourValue = hours >= 1 && hours <= 12;
  if (period) {
    return is12HourValue ? { hours: (hours % 12) + (period === "p" ? 12 : 0), minutes } : null;
  }
  const isAmbiguous = is12HourValue && !uses24HourClock;
  return hours > 24 || isAmbiguous ? null : { hours: hours % 24, minutes };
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
