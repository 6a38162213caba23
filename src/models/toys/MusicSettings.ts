import { z } from "zod";

export const musicSettingsSchema = z.object({
  sensitivity: z.int().min(1).max(5),
  barCount: z.int().min(4).max(25),
});
export type MusicSettings = z.infer<typeof musicSettingsSchema>;

export const DEFAULT_MUSIC_SETTINGS: MusicSettings = { sensitivity: 3, barCount: 8 };
