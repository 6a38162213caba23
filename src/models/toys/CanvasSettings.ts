import { z } from "zod";

export const MIN_SECONDS_PER_DRAWING = 2;
export const MAX_SECONDS_PER_DRAWING = 60;

export const canvasSettingsSchema = z.object({
  drawingIds: z.array(z.string()),
  secondsPerDrawing: z.int().min(MIN_SECONDS_PER_DRAWING).max(MAX_SECONDS_PER_DRAWING),
});
export type CanvasSettings = z.infer<typeof canvasSettingsSchema>;

export const DEFAULT_CANVAS_SETTINGS: CanvasSettings = { drawingIds: [], secondsPerDrawing: 10 };
