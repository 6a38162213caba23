import { z } from "zod";

export const MIN_SENSITIVITY = 1;
export const MAX_SENSITIVITY = 5;

/** Only a divisor of 24 gives equal bars that are centred on the 25x25 matrix. */
export const BAR_COUNTS = [4, 6, 8, 12] as const;
export const barCountSchema = z.literal(BAR_COUNTS);
export type BarCount = z.infer<typeof barCountSchema>;

export const musicSettingsSchema = z.object({
  sensitivity: z.int().min(MIN_SENSITIVITY).max(MAX_SENSITIVITY),
  barCount: barCountSchema,
});
export type MusicSettings = z.infer<typeof musicSettingsSchema>;

export const DEFAULT_MUSIC_SETTINGS: MusicSettings = { sensitivity: 3, barCount: 8 };
