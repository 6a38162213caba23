import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { TFunction } from "i18next";

import { formatTimeOfDay } from "../../../core/i18n/formatTime";
import type { ModuleContext, ToySummary } from "../../../engine/types";
import type { Coordinates } from "../../../models/Coordinates";
import { getClockLocation, needsLocationPermission } from "./clockLocation";
import { findNextSunEvent, isDaylight } from "./daylight";

/** Rounds to the nearest minute, as published sunrise tables do. */
export function formatSunEventTime(timeMs: number, uses24HourClock: boolean): string {
  return formatTimeOfDay(roundToNearestMinutes(timeMs).getTime(), uses24HourClock);
}

export function formatCoordinates({ lat, lon }: Coordinates, t: TFunction): string {
  const formatAxis = (value: number, hemisphere: "north" | "south" | "east" | "west") =>
    t(`clock.location.${hemisphere}`, { degrees: Math.abs(value).toFixed(2) });
  return t("clock.location.coordinates", {
    latitude: formatAxis(lat, lat < 0 ? "south" : "north"),
    longitude: formatAxis(lon, lon < 0 ? "west" : "east"),
  });
}

/** Returns the two lines at the centre of the dial. */
export function describeDaylight(
  durationMs: number,
  t: TFunction,
): { title: string; caption: string } {
  const minuteCount = Math.round(durationMs / millisecondsInMinute);
  if (minuteCount === 0 || minuteCount === minutesInDay) {
    const name = minuteCount === 0 ? "polarNight" : "polarDay";
    return { title: t(`clock.sky.${name}`), caption: t(`clock.sky.${name}Caption`) };
  }
  return {
    title: t("clock.sky.duration", {
      hours: Math.floor(minuteCount / 60),
      minutes: minuteCount % 60,
    }),
    caption: t("clock.sky.durationCaption"),
  };
}

export function getClockSummary(context: ModuleContext, t: TFunction): ToySummary {
  const { toyConfigs, timeMs, uses24HourClock } = context;
  if (toyConfigs.clock.settings.style === "analog") return { text: t("clock.styles.analog") };

  const location = getClockLocation(context);
  if (!location) {
    const key = needsLocationPermission(context) ? "common.permission.needed" : "clock.setLocation";
    return { text: t(key), needsAttention: true };
  }

  const event = findNextSunEvent(timeMs, location);
  if (!event) {
    return { text: t(`clock.summary.${isDaylight(timeMs, location) ? "polarDay" : "polarNight"}`) };
  }
  const time = formatSunEventTime(event.timeMs, uses24HourClock);
  return { text: t(`clock.summary.${event.name}`, { time }) };
}
