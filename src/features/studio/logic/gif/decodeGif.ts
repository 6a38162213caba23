import type { Frame as GifFrameInfo } from "omggif";

import type { RgbaImage } from "../../../../core/platform/types/files";
import { DrawingFileError } from "../DrawingFileError";
import { CHANNEL_COUNT, createImage, reduceImage } from "../image/resampleImage";
import type { ImageFrame } from "../image/types";
import type { ProgressReporter } from "../progress";
import { hasValidLzwData } from "./lzwValidation";
import type { ParsedGif } from "./parseGif";

const DISPOSAL_RESTORE_BACKGROUND = 2;
const DISPOSAL_RESTORE_PREVIOUS = 3;

/** Small frames share a progress report, because each report yields to the UI. */
const PIXELS_PER_REPORT = 100_000;

/** The fixed cost of a frame, as the number of pixels that take as long to decode. */
const FRAME_OVERHEAD_PIXELS = 500;

function clearRectangle(canvas: RgbaImage, { x, y, width, height }: GifFrameInfo): void {
  const emptyRow = new Uint8Array(width * CHANNEL_COUNT);
  for (let row = y; row < y + height; row++) {
    canvas.pixels.set(emptyRow, (row * canvas.width + x) * CHANNEL_COUNT);
  }
}

/** A key frame permanently replaces every pixel, so no frame before it affects one after it. */
function isKeyFrame(info: GifFrameInfo, canvas: RgbaImage): boolean {
  return (
    info.width === canvas.width &&
    info.height === canvas.height &&
    info.transparent_index === null &&
    info.disposal !== DISPOSAL_RESTORE_PREVIOUS
  );
}

/** Returns, in ascending order, the indices of `frames` and of the frames that they are drawn over. */
function listRequiredIndices({ reader, frames }: ParsedGif, canvas: RgbaImage): number[] {
  const indices: number[] = [];
  for (const frame of frames) {
    const minIndex = (indices.at(-1) ?? -1) + 1;
    let index = frame.index;
    while (index > minIndex && !isKeyFrame(reader.frameInfo(index), canvas)) index--;
    while (index <= frame.index) indices.push(index++);
  }
  return indices;
}

/** Returns a reduced image for each of `gif.frames`. */
export async function decodeGif(
  gif: ParsedGif,
  reportProgress: ProgressReporter,
): Promise<ImageFrame[]> {
  const { bytes, reader, frames } = gif;
  const canvas = createImage(reader.width, reader.height);
  const frameCount = frames[frames.length - 1].index + 1;
  const imageFrames: ImageFrame[] = [];
  let unreportedPixelCount = 0;

  for (const index of listRequiredIndices(gif, canvas)) {
    const info = reader.frameInfo(index);
    if (!hasValidLzwData(bytes, info)) {
      throw new DrawingFileError("invalidImage", `Frame ${index} has invalid LZW data`);
    }
    const savedPixels = info.disposal === DISPOSAL_RESTORE_PREVIOUS ? canvas.pixels.slice() : null;
    reader.decodeAndBlitFrameRGBA(index, canvas.pixels);

    const { index: selectedIndex, durationMs } = frames[imageFrames.length];
    const isSelected = index === selectedIndex;
    if (isSelected) imageFrames.push({ image: reduceImage(canvas), durationMs });

    if (savedPixels) canvas.pixels = savedPixels;
    if (info.disposal === DISPOSAL_RESTORE_BACKGROUND) clearRectangle(canvas, info);

    const processedArea = isSelected || savedPixels ? canvas : info;
    unreportedPixelCount += processedArea.width * processedArea.height + FRAME_OVERHEAD_PIXELS;
    if (unreportedPixelCount >= PIXELS_PER_REPORT) {
      unreportedPixelCount = 0;
      await reportProgress((index + 1) / frameCount);
    }
  }
  return imageFrames;
}
