import { type Frame as GifFrameInfo, GifReader } from "omggif";

import { checkLimit, DrawingFileError } from "../DrawingFileError";
import {
  MAX_GIF_FRAME_COUNT,
  MAX_GIF_FRAME_MEGAPIXELS,
  MAX_GIF_TOTAL_MEGAPIXELS,
  PIXELS_PER_MEGAPIXEL,
} from "../importLimits";

/** A GIF states delays in hundredths of a second. */
export const GIF_DELAY_UNIT_MS = 10;

/** Browsers play a delay of 0 or 1 for this long, and GIFs are authored to match. */
const DEFAULT_DURATION_MS = 100;

const TRAILER_BYTE = 0x3b;

/** A GIF whose structure has been read, and whose pixels are still compressed. */
export interface ParsedGif {
  bytes: Uint8Array;
  reader: GifReader;
  /** The frames to import, in ascending order of their `index` in the file. */
  frames: { index: number; durationMs: number }[];
}

function createReader(bytes: Uint8Array): GifReader {
  try {
    return new GifReader(bytes);
  } catch (error) {
    throw new DrawingFileError("invalidImage", `GifReader failed: ${String(error)}`);
  }
}

function isValidFrame(info: GifFrameInfo, reader: GifReader): boolean {
  return (
    info.palette_offset !== null &&
    info.width * info.height > 0 &&
    info.x + info.width <= reader.width &&
    info.y + info.height <= reader.height
  );
}

/** omggif accepts a file that is truncated between two blocks. Padding may follow the trailer. */
function hasTrailer(bytes: Uint8Array, lastFrame: GifFrameInfo): boolean {
  return (
    bytes[lastFrame.data_offset + lastFrame.data_length] === TRAILER_BYTE ||
    bytes[bytes.length - 1] === TRAILER_BYTE
  );
}

function countMegapixels(rectangles: { width: number; height: number }[]): number {
  const pixelCount = rectangles.reduce((total, { width, height }) => total + width * height, 0);
  return pixelCount / PIXELS_PER_MEGAPIXEL;
}

/** Checks the structure and the limits of a GIF without decoding any pixel. */
export function parseGif(bytes: Uint8Array): ParsedGif {
  const reader = createReader(bytes);
  const frameCount = reader.numFrames();
  if (frameCount === 0 || !hasTrailer(bytes, reader.frameInfo(frameCount - 1))) {
    throw new DrawingFileError("invalidImage", `The GIF is truncated after ${frameCount} frames`);
  }

  checkLimit("gifTooManyFrames", frameCount, MAX_GIF_FRAME_COUNT, "frames");
  const frameInfos = Array.from({ length: frameCount }, (_, index) => reader.frameInfo(index));
  checkLimit("gifFrameTooLarge", countMegapixels([reader]), MAX_GIF_FRAME_MEGAPIXELS, "MP a frame");
  checkLimit("gifTooManyPixels", countMegapixels(frameInfos), MAX_GIF_TOTAL_MEGAPIXELS, "MP");

  const frames = frameInfos.map((info, index) => {
    if (!isValidFrame(info, reader)) {
      throw new DrawingFileError("invalidImage", `Frame ${index} has invalid bounds or no palette`);
    }
    return {
      index,
      durationMs: info.delay > 1 ? info.delay * GIF_DELAY_UNIT_MS : DEFAULT_DURATION_MS,
    };
  });
  return { bytes, reader, frames };
}
