import { PNG } from "pngjs";

import { clamp } from "../../../src/core/math";

/** Red, green, blue and alpha, each 0-255. */
export type Color = readonly [number, number, number, number];

/** Lengths are in pixels; the position is the centre's offset from the centre of the image. */
export interface RoundedSquare {
  x: number;
  y: number;
  sideLength: number;
  cornerRadius: number;
  color: Color;
}

export function createBlackDisc(diameter: number): RoundedSquare {
  return { x: 0, y: 0, sideLength: diameter, cornerRadius: diameter / 2, color: [0, 0, 0, 255] };
}

/** Returns the covered fraction, 0-1, of the pixel at that offset from the square's centre. */
function getCoverage(square: RoundedSquare, offsetX: number, offsetY: number): number {
  const innerHalfLength = square.sideLength / 2 - square.cornerRadius;
  const excessX = Math.abs(offsetX) - innerHalfLength;
  const excessY = Math.abs(offsetY) - innerHalfLength;
  const isInCorner = excessX > 0 && excessY > 0;
  const distance = isInCorner ? Math.hypot(excessX, excessY) : Math.max(excessX, excessY);
  return clamp(square.cornerRadius - distance + 0.5, 0, 1);
}

/** Composites `color` over the pixel, with straight alpha. */
function blendPixel(image: PNG, pixelIndex: number, color: Color, coverage: number): void {
  const pixel = image.data.subarray(pixelIndex * 4, pixelIndex * 4 + 4);
  const sourceAlpha = color[3] * coverage;
  const backdropAlpha = pixel[3] * (1 - sourceAlpha / 255);
  const alpha = sourceAlpha + backdropAlpha;
  for (let channel = 0; channel < 3; channel++) {
    const weightedSum = color[channel] * sourceAlpha + pixel[channel] * backdropAlpha;
    pixel[channel] = Math.round(weightedSum / alpha);
  }
  pixel[3] = Math.round(alpha);
}

function drawSquare(image: PNG, square: RoundedSquare): void {
  const centerX = image.width / 2 + square.x;
  const centerY = image.height / 2 + square.y;
  const halfLength = square.sideLength / 2;
  for (let y = Math.floor(centerY - halfLength); y < centerY + halfLength; y++) {
    for (let x = Math.floor(centerX - halfLength); x < centerX + halfLength; x++) {
      const coverage = getCoverage(square, x + 0.5 - centerX, y + 0.5 - centerY);
      if (coverage > 0) blendPixel(image, y * image.width + x, square.color, coverage);
    }
  }
}

/** Draws `squares` in order on a transparent background. Each must lie inside the image. */
export function encodeImage(sideLength: number, squares: RoundedSquare[]): Buffer {
  const image = new PNG({ width: sideLength, height: sideLength });
  for (const square of squares) drawSquare(image, square);
  return PNG.sync.write(image);
}
