import { GifWriter } from "omggif";

import { LED_INDICES } from "../../../../core/matrix/mask";
import type { Frame } from "../../../../models/Drawing";
import type { MatrixSize } from "../../../../models/Matrix";
import type { ProgressReporter } from "../progress";
import { GIF_DELAY_UNIT_MS } from "./parseGif";

/** In image pixels. */
const SIDE_LENGTH = 420;
const LED_PITCHES: Record<MatrixSize, number> = { 25: 15, 13: 28 };

const LED_WIDTH_RATIO = 0.8;
const CORNER_RADIUS_RATIO = 0.17;

/** The background, then shades 0-3. A GIF palette's length must be a power of two. */
const PALETTE = [0x000000, 0x1a1a1a, 0x666666, 0xb3b3b3, 0xffffff, 0, 0, 0];
const FIRST_SHADE_COLOR_INDEX = 1;
const INFINITE_LOOP_COUNT = 0;

/** Returns the canvas offsets of a rounded square's pixels, relative to its top left corner. */
function listRoundedSquareOffsets(width: number, cornerRadius: number): number[] {
  const getCornerDistance = (position: number) =>
    Math.max(Math.abs(position + 0.5 - width / 2) - (width / 2 - cornerRadius), 0);

  const offsets: number[] = [];
  for (let y = 0; y < width; y++) {
    for (let x = 0; x < width; x++) {
      const isInside = Math.hypot(getCornerDistance(x), getCornerDistance(y)) <= cornerRadius;
      if (isInside) offsets.push(y * SIDE_LENGTH + x);
    }
  }
  return offsets;
}

/** Returns a function that renders shades as palette indices. Every call reuses one canvas. */
function createMatrixRenderer(size: MatrixSize): (pixels: number[]) => number[] {
  const pitch = LED_PITCHES[size];
  const ledWidth = Math.round(pitch * LED_WIDTH_RATIO);
  const margin = Math.floor((SIDE_LENGTH - (size - 1) * pitch - ledWidth) / 2);
  const offsets = listRoundedSquareOffsets(ledWidth, pitch * CORNER_RADIUS_RATIO);
  const canvas = new Array<number>(SIDE_LENGTH * SIDE_LENGTH).fill(0);

  return (pixels) => {
    for (const pixelIndex of LED_INDICES[size]) {
      const left = margin + (pixelIndex % size) * pitch;
      const top = margin + Math.floor(pixelIndex / size) * pitch;
      const origin = top * SIDE_LENGTH + left;
      const colorIndex = FIRST_SHADE_COLOR_INDEX + pixels[pixelIndex];
      for (let index = 0; index < offsets.length; index++) {
        canvas[origin + offsets[index]] = colorIndex;
      }
    }
    return canvas;
  };
}

/** Encodes a looping picture of the lit matrix. */
export async function encodeGif(
  frames: Frame[],
  size: MatrixSize,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const renderMatrix = createMatrixRenderer(size);
  const output: number[] = [];
  const writer = new GifWriter(output, SIDE_LENGTH, SIDE_LENGTH, {
    palette: PALETTE,
    loop: INFINITE_LOOP_COUNT,
  });

  for (const [index, { pixels, durationMs }] of frames.entries()) {
    await reportProgress(index / frames.length);
    writer.addFrame(0, 0, SIDE_LENGTH, SIDE_LENGTH, renderMatrix(pixels), {
      delay: Math.round(durationMs / GIF_DELAY_UNIT_MS),
    });
  }
  writer.end();
  return new Uint8Array(output);
}
