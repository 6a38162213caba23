import { z } from "zod";

import { matrixSizeSchema } from "./Matrix";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const MIN_BRIGHTNESS_PERCENT = 20;

export const appSettingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  brightnessPercent: z.int().min(MIN_BRIGHTNESS_PERCENT).max(100),
  /** Applies only to phone models that have no matrix. */
  previewMatrixSize: matrixSizeSchema,
});
export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = {
  theme: "system",
  brightnessPercent: 100,
  previewMatrixSize: 25,
};
