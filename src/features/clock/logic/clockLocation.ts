import type { SharedContext } from "../../../engine/types";
import type { Coordinates } from "../../../models/Coordinates";
import { isPermissionRefused } from "../../../models/Permission";

const MINUTES_PER_DEGREE = 4;

/**
 * Returns the coordinates of the selected source. A stored fix outlives an "Only this time" grant,
 * after which the status is "notRequested" again, but not a refusal.
 */
export function getClockLocation({ toyConfigs, permissions }: SharedContext): Coordinates | null {
  const { locationSource, manualLocation, lastKnownLocation } = toyConfigs.clock.settings;
  if (locationSource === "manual") return manualLocation;

  return isPermissionRefused(permissions.location) ? null : lastKnownLocation;
}

export function needsLocationPermission({ toyConfigs, permissions }: SharedContext): boolean {
  return (
    toyConfigs.clock.settings.locationSource === "lastKnown" && permissions.location !== "granted"
  );
}

/** The point on the equator that has daylight from about 06:00 to 18:00 in the phone's time zone. */
export function getPlaceholderLocation(timeMs: number): Coordinates {
  return { lat: 0, lon: -new Date(timeMs).getTimezoneOffset() / MINUTES_PER_DEGREE };
}
