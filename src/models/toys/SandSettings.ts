import { z } from "zod";

export const MIN_SAND_DURATION_MIN = 1;
export const MAX_SAND_DURATION_MIN = 120;

export const sandSettingsSchema = z.object({
  durationMin: z.int().min(MIN_SAND_DURATION_MIN).max(MAX_SAND_DURATION_MIN),
  shouldVibrate: z.boolean(),
});
export type SandSettings = z.infer<typeof sandSettingsSchema>;

export const DEFAULT_SAND_SETTINGS: SandSettings = { durationMin: 5, shouldVibrate: true };
