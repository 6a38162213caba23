import { z } from "zod";

import { coordinatesSchema } from "../Coordinates";

export const CLOCK_STYLES = ["analog", "dayRing"] as const;
export const LOCATION_SOURCES = ["lastKnown", "manual"] as const;

export const clockSettingsSchema = z.object({
  style: z.enum(CLOCK_STYLES),
  locationSource: z.enum(LOCATION_SOURCES),
  // Each source has its own field, so a location fix never overwrites typed coordinates.
  lastKnownLocation: coordinatesSchema.nullable(),
  manualLocation: coordinatesSchema.nullable(),
});
export type ClockSettings = z.infer<typeof clockSettingsSchema>;

export const DEFAULT_CLOCK_SETTINGS: ClockSettings = {
  style: "analog",
  locationSource: "manual",
  lastKnownLocation: null,
  manualLocation: null,
};
