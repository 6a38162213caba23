import type { RgbaImage } from "../../../../core/platform/types/files";
import type { MatrixSize } from "../../../../models/Matrix";

export const MAX_CHANNEL_VALUE = 255;

/** A pixel with less alpha counts as background. */
export const MIN_OPAQUE_ALPHA = 128;

export const DEFAULT_CONTRAST = 50;
export const MAX_CONTRAST = 100;

export interface ImageFrame {
  image: RgbaImage;
  durationMs: number;
}

/** One value, 0-255, per pixel in each array, row by row. */
export interface GrayImage {
  lumas: Uint8ClampedArray;
  alphas: Uint8ClampedArray;
}

/** A frame at the size of the matrix. */
export interface GrayFrame extends GrayImage {
  durationMs: number;
}

/** "fill" covers the matrix and crops the picture; "fit" puts all of it inside the round mask. */
export const SCALE_MODES = ["fill", "fit"] as const;
export type ScaleMode = (typeof SCALE_MODES)[number];

export interface ToneOptions {
  /** From 0 to `MAX_CONTRAST`. */
  contrast: number;
  isInverted: boolean;
  isDithered: boolean;
}

export interface ConversionOptions extends ToneOptions {
  size: MatrixSize;
  scaleMode: ScaleMode;
}
