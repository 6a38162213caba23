import { type FrameOptions, GifWriter } from "omggif";
import { PNG } from "pngjs";

import type { RgbaImage } from "../../src/core/platform/types/files";

/** `leadingValues`, followed by zeros. */
export function createValues(leadingValues: unknown[] = [255], valueCount = 489) {
  return [...leadingValues, ...new Array(valueCount - leadingValues.length).fill(0)];
}

/** Community JSON in which frame `index` has `index + 1` lit LEDs. */
export function createDrawingJson(frameCount = 1, fields: object = {}) {
  const frames = Array.from({ length: frameCount }, (_, index) => ({
    d: 100,
    p: createValues(new Array(index + 1).fill(255)),
  }));
  return JSON.stringify({ v: 1, frames, ...fields });
}

/** `getPixel` returns a grey, 0-255, or null for a transparent pixel. */
export function createGrayImage(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => number | null,
): RgbaImage {
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const gray = getPixel(index % width, Math.floor(index / width));
    if (gray !== null) pixels.set([gray, gray, gray, 255], index * 4);
  }
  return { width, height, pixels };
}

/** A sun in a shaded sky above dark hills. */
export function createLandscapePng(width = 640, height = 480) {
  const { pixels } = createGrayImage(width, height, (x, y) => {
    if (y / height > 0.68 + 0.1 * Math.sin((12 * x) / width)) return 20;
    const isSun = Math.hypot(x - 0.55 * width, y - 0.38 * height) < 0.17 * height;
    return isSun ? 230 : 60 + (140 * y) / height;
  });
  return PNG.sync.write(Object.assign(new PNG({ width, height }), { data: Buffer.from(pixels) }));
}

interface TestGifFrame extends FrameOptions {
  /** Indices into a palette of four greys, from black to white. */
  pixels: number[];
  left?: number;
  width?: number;
}

export function createGif(width: number, height: number, frames: TestGifFrame[]) {
  const output: number[] = [];
  const palette = [0x000000, 0x555555, 0xaaaaaa, 0xffffff];
  const writer = new GifWriter(output, width, height, { palette, loop: 0 });
  for (const { pixels, left = 0, width: frameWidth = width, ...options } of frames) {
    writer.addFrame(left, 0, frameWidth, pixels.length / frameWidth, pixels, options);
  }
  writer.end();
  return new Uint8Array(output);
}

/** Expanding rings, at 100 ms a frame. */
export function createRingGif(frameCount: number, sideLength = 50) {
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const pixels: number[] = [];
    for (let y = 0.5; y < sideLength; y++) {
      for (let x = 0.5; x < sideLength; x++) {
        const radius = Math.hypot(x / sideLength - 0.5, y / sideLength - 0.5);
        pixels.push(Math.round(1.5 + 1.5 * Math.cos(24 * radius - frameIndex / 2)));
      }
    }
    return { pixels, delay: 10 };
  });
  return createGif(sideLength, sideLength, frames);
}
