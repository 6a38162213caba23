import type { RgbaImage } from "../../../../core/platform/types/files";
import { convertToGray } from "./grayFrames";
import { MIN_OPAQUE_ALPHA } from "./types";

const MIN_WHITE_LUMA = 240;
const MAX_BLACK_LUMA = 24;

/** Fractions of all pixels. */
const MIN_TRANSPARENT_FRACTION = 0.05;
const MIN_WHITE_FRACTION = 0.25;

/** The subject can extend into one corner. */
const MIN_WHITE_CORNER_COUNT = 3;

interface ImageAnalysis {
  hasTransparentBackground: boolean;
  /** True for art on white, and for black art on a transparent background. */
  needsInversion: boolean;
}

/** Finds the pictures whose background would be lit, or whose subject would be off, by default. */
export function analyzeImage(image: RgbaImage): ImageAnalysis {
  const { lumas, alphas } = convertToGray(image);
  const opaqueLumas = lumas.filter((_, index) => alphas[index] >= MIN_OPAQUE_ALPHA);
  const hasTransparentBackground =
    1 - opaqueLumas.length / lumas.length >= MIN_TRANSPARENT_FRACTION;
  if (hasTransparentBackground) {
    const needsInversion = opaqueLumas.every((luma) => luma <= MAX_BLACK_LUMA);
    return { hasTransparentBackground, needsInversion: needsInversion && opaqueLumas.length > 0 };
  }

  const whiteFraction = lumas.filter((luma) => luma >= MIN_WHITE_LUMA).length / lumas.length;
  const cornerIndices = [0, image.width - 1, lumas.length - image.width, lumas.length - 1];
  const whiteCornerCount = cornerIndices.filter((index) => lumas[index] >= MIN_WHITE_LUMA).length;
  const hasWhiteBackground =
    whiteCornerCount >= MIN_WHITE_CORNER_COUNT && whiteFraction >= MIN_WHITE_FRACTION;
  return {
    hasTransparentBackground,
    needsInversion: hasWhiteBackground && whiteFraction < 1,
  };
}
