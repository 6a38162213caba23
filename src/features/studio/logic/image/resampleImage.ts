import { clamp } from "../../../../core/math";
import type { RgbaImage } from "../../../../core/platform/types/files";

/** Bytes per pixel. Declared here, since Metro compiles each use of an import to a function call. */
export const CHANNEL_COUNT = 4;

/** Four pixels per LED at size 25: enough to crop and scale while the user changes an option. */
export const MAX_IMAGE_SIDE_LENGTH = 100;

export function createImage(width: number, height: number): RgbaImage {
  return { width, height, pixels: new Uint8Array(width * height * CHANNEL_COUNT) };
}

/** The source pixels, along one axis, that make up a target pixel. */
interface Span {
  start: number;
  end: number;
  /** Includes the part that lies outside the source. */
  length: number;
}

function listSpans(sourceLength: number, targetLength: number, scale: number): Span[] {
  const origin = (sourceLength - targetLength * scale) / 2;
  // A span of at least one pixel makes enlargement nearest-neighbour, which keeps pixel art sharp.
  const radius = Math.max(scale, 1) / 2;
  return Array.from({ length: targetLength }, (_, index) => {
    const center = origin + (index + 0.5) * scale;
    const start = Math.round(center - radius);
    const end = Math.max(Math.round(center + radius), start + 1);
    return {
      start: clamp(start, 0, sourceLength),
      end: clamp(end, 0, sourceLength),
      length: end - start,
    };
  });
}

/**
 * Scales about the centre with a box filter, at `scale` source pixels per target pixel. Colours are
 * weighted by alpha, and the area outside `source` is transparent.
 */
export function resampleImage(
  source: RgbaImage,
  width: number,
  height: number,
  scale: number,
): RgbaImage {
  const { pixels } = source;
  const target = createImage(width, height);
  const columnSpans = listSpans(source.width, width, scale);
  let targetOffset = 0;

  for (const rows of listSpans(source.height, height, scale)) {
    for (const columns of columnSpans) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      let alphaSum = 0;
      for (let y = rows.start; y < rows.end; y++) {
        const startOffset = (y * source.width + columns.start) * CHANNEL_COUNT;
        const endOffset = (y * source.width + columns.end) * CHANNEL_COUNT;
        for (let offset = startOffset; offset < endOffset; offset += CHANNEL_COUNT) {
          const alpha = pixels[offset + 3];
          redSum += pixels[offset] * alpha;
          greenSum += pixels[offset + 1] * alpha;
          blueSum += pixels[offset + 2] * alpha;
          alphaSum += alpha;
        }
      }
      if (alphaSum > 0) {
        target.pixels[targetOffset] = redSum / alphaSum;
        target.pixels[targetOffset + 1] = greenSum / alphaSum;
        target.pixels[targetOffset + 2] = blueSum / alphaSum;
        target.pixels[targetOffset + 3] = alphaSum / (rows.length * columns.length);
      }
      targetOffset += CHANNEL_COUNT;
    }
  }
  return target;
}

/** Returns a copy with no side over `MAX_IMAGE_SIDE_LENGTH`. */
export function reduceImage(image: RgbaImage): RgbaImage {
  const scale = Math.max(Math.max(image.width, image.height) / MAX_IMAGE_SIDE_LENGTH, 1);
  const reduceLength = (length: number) => Math.max(Math.round(length / scale), 1);
  return resampleImage(image, reduceLength(image.width), reduceLength(image.height), scale);
}
