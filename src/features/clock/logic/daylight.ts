import { millisecondsInDay } from "date-fns/constants";
import { getPosition, getTimes } from "suncalc";

import type { Coordinates } from "../../../models/Coordinates";
import { getTimeOfDayMs } from "./wallClock";

/**
 * Zenith 90.833°, as `getPosition` reports it: it adds 0.484° of refraction to every altitude below
 * the horizon.
 */
const SUNRISE_ALTITUDE_DEGREES = -0.833 + 0.484;
const GOLDEN_HOUR_ALTITUDE_DEGREES = 6;
const TWILIGHT_ALTITUDE_DEGREES = -8;

export const SUN_EVENT_NAMES = ["sunrise", "sunset"] as const;
export type SunEventName = (typeof SUN_EVENT_NAMES)[number];

export type SkyPhase = "day" | "goldenHour" | "twilight" | "night";

interface SolarDay {
  /** Both are null in polar day and night. One alone is null as polar day begins or ends. */
  eventTimesMs: Record<SunEventName, number | null>;
  daylightDurationMs: number;
}

function getSunAltitude(timeMs: number, { lat, lon }: Coordinates): number {
  return getPosition(new Date(timeMs), lat, lon).altitude;
}

/** Uses the sun's altitude at that instant, so no date, time zone or latitude is a special case. */
export function isDaylight(timeMs: number, location: Coordinates): boolean {
  return getSunAltitude(timeMs, location) > SUNRISE_ALTITUDE_DEGREES;
}

export function getSkyPhase(timeMs: number, location: Coordinates): SkyPhase {
  const altitude = getSunAltitude(timeMs, location);
  if (altitude > GOLDEN_HOUR_ALTITUDE_DEGREES) return "day";
  if (altitude > SUNRISE_ALTITUDE_DEGREES) return "goldenHour";
  return altitude > TWILIGHT_ALTITUDE_DEGREES ? "twilight" : "night";
}

/** Returns the solar day around 12:00 on the local date of `timeMs`. It may end after midnight. */
export function getSolarDay(timeMs: number, { lat, lon }: Coordinates): SolarDay {
  const noonMs = getTimeOfDayMs(timeMs, 0.5);
  const times = getTimes(new Date(noonMs), lat, lon);
  const sunrise = times.sunrise?.getTime() ?? null;
  const sunset = times.sunset?.getTime() ?? null;
  const startMs = times.nadir.getTime();
  const endMs = startMs + millisecondsInDay;
  return {
    eventTimesMs: { sunrise, sunset },
    daylightDurationMs: times.alwaysDown ? 0 : (sunset ?? endMs) - (sunrise ?? startMs),
  };
}

/** Returns null when neither this solar day nor the next has a sunrise or sunset still to come. */
export function findNextSunEvent(
  timeMs: number,
  { lat, lon }: Coordinates,
): { name: SunEventName; timeMs: number } | null {
  for (const dayMs of [timeMs, timeMs + millisecondsInDay]) {
    const times = getTimes(new Date(dayMs), lat, lon);
    for (const name of SUN_EVENT_NAMES) {
      const eventTimeMs = times[name]?.getTime();
      if (eventTimeMs !== undefined && eventTimeMs > timeMs) return { name, timeMs: eventTimeMs };
    }
  }
  return null;
}
