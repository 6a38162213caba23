import type { RgbaImage } from "../../../../core/platform/types/files";
import type { MatrixSize } from "../../../../models/Matrix";
import { CHANNEL_COUNT, resampleImage } from "./resampleImage";
import {
  type GrayFrame,
  type GrayImage,
  type ImageFrame,
  MIN_OPAQUE_ALPHA,
  type ScaleMode,
} from "./types";

/** The share of the difference from each neighbour that sharpening adds to a pixel. */
const SHARPENING_WEIGHT = 0.15;

/** Uses the luma coefficients of ITU-R BT.601. */
export function convertToGray({ width, height, pixels }: RgbaImage): GrayImage {
  const lumas = new Uint8ClampedArray(width * height);
  const alphas = new Uint8ClampedArray(width * height);
  for (let index = 0; index < lumas.length; index++) {
    const offset = index * CHANNEL_COUNT;
    lumas[index] = 0.299 * pixels[offset] + 0.587 * pixels[offset + 1] + 0.114 * pixels[offset + 2];
    alphas[index] = pixels[offset + 3];
  }
  return { lumas, alphas };
}

/** Restores the edges and small features, such as eyes, that averaging blurs. */
function sharpenImage({ lumas, alphas }: GrayImage, size: MatrixSize): GrayImage {
  const sharpenedLumas = lumas.slice();
  const getDifference = (index: number, neighborIndex: number) =>
    alphas[neighborIndex] < MIN_OPAQUE_ALPHA ? 0 : lumas[index] - lumas[neighborIndex];

  for (let y = 1; y < size - 1; y++) {
    for (let x = 1; x < size - 1; x++) {
      const index = y * size + x;
      const differenceSum =
        getDifference(index, index - 1) +
        getDifference(index, index + 1) +
        getDifference(index, index - size) +
        getDifference(index, index + size);
      sharpenedLumas[index] += SHARPENING_WEIGHT * differenceSum;
    }
  }
  return { lumas: sharpenedLumas, alphas };
}

/** Crops and scales each frame to the matrix, in grey. */
export function createGrayFrames(
  frames: ImageFrame[],
  size: MatrixSize,
  scaleMode: ScaleMode,
): GrayFrame[] {
  return frames.map(({ image, durationMs }) => {
    const { width, height } = image;
    const diameter = scaleMode === "fill" ? Math.min(width, height) : Math.hypot(width, height);
    const grayImage = convertToGray(resampleImage(image, size, size, diameter / size));
    return { ...(diameter > size ? sharpenImage(grayImage, size) : grayImage), durationMs };
  });
}
