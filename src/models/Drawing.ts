import { z } from "zod";

import { matrixSizeSchema } from "./Matrix";
import { createNameSchema } from "./text";

export const MAX_DRAWING_NAME_LENGTH = 40;
export const MAX_FRAME_COUNT = 24;
export const MIN_FRAME_DURATION_MS = 50;
export const MAX_FRAME_DURATION_MS = 2000;

const INVALID_SHADE_PATTERN = /[^0-3]/;

/** The character code of the digit "0". */
export const ZERO_CHAR_CODE = 48;

const drawingIdSchema = z.uuid();

/** Distinguishes a drawing id from the id of a built-in animation or icon. */
export function isDrawingId(id: string): boolean {
  return drawingIdSchema.safeParse(id).success;
}

export const drawingNameSchema = createNameSchema(MAX_DRAWING_NAME_LENGTH);

/** Attribution from a community file. Unknown keys are retained, so that export is lossless. */
export const drawingMetaSchema = z.looseObject({
  author: z.string().optional(),
  postId: z.union([z.string(), z.number()]).optional(),
  url: z.string().optional(),
});
export type DrawingMeta = z.infer<typeof drawingMetaSchema>;

const storedFrameSchema = z.object({
  pixels: z.string().refine((digits) => !INVALID_SHADE_PATTERN.test(digits)),
  durationMs: z.int().min(MIN_FRAME_DURATION_MS).max(MAX_FRAME_DURATION_MS),
});
export type StoredFrame = z.infer<typeof storedFrameSchema>;

/** A drawing with one digit string per frame: the form in storage, in atoms and in lists. */
export const storedDrawingSchema = z
  .object({
    id: drawingIdSchema,
    name: drawingNameSchema,
    size: matrixSizeSchema,
    frames: z.array(storedFrameSchema).min(1).max(MAX_FRAME_COUNT),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    meta: drawingMetaSchema.optional(),
  })
  .refine(({ size, frames }) => frames.every((frame) => frame.pixels.length === size * size));
export type StoredDrawing = z.infer<typeof storedDrawingSchema>;

export interface Frame {
  /** size² shades, 0-3, row by row. */
  pixels: number[];
  durationMs: number;
}

export function encodeFrame({ pixels, durationMs }: Frame): StoredFrame {
  return { pixels: pixels.join(""), durationMs };
}

export function decodeFrame(frame: StoredFrame): Frame {
  const pixels: number[] = [];
  for (let index = 0; index < frame.pixels.length; index++) {
    pixels.push(frame.pixels.charCodeAt(index) - ZERO_CHAR_CODE);
  }
  return { pixels, durationMs: frame.durationMs };
}
