import { z } from "zod";

export const MATRIX_SIZES = [25, 13] as const;
export const matrixSizeSchema = z.literal(MATRIX_SIZES);
export type MatrixSize = z.infer<typeof matrixSizeSchema>;

export const MAX_LEVEL = 15;

/** Space between the LED grid and the edge of the disc, as a fraction of the grid's width. */
export const DISC_MARGIN_RATIO = 0.06;

export interface MatrixFrame {
  /** size² brightness levels, 0-15, row by row as seen from the rear of the phone. */
  levels: Uint8Array;
  durationMs: number;
}

/** Frames that a player runs without JavaScript. A clip that does not loop holds its last frame. */
export interface Clip {
  frames: readonly MatrixFrame[];
  shouldLoop: boolean;
  /** Epoch time of the first frame. A constant value keeps a loop's phase across renders. */
  startsAtMs: number;
  /** Epoch time at which the engine renders the next clip. */
  expiresAtMs?: number;
}

/** A clip as the native player and the UI thread receive it. */
export interface EncodedClip {
  /** One string per frame, with one hex digit per pixel. */
  frames: string[];
  durationsMs: number[];
  shouldLoop: boolean;
  startsAtMs: number;
}
