import { GifReader } from "omggif";

import { encodeGif } from "../../../../../src/features/studio/logic/gif/encodeGif";
import { decodeFrame, type StoredFrame } from "../../../../../src/models/Drawing";
import type { MatrixSize } from "../../../../../src/models/Matrix";
import { createSolidFrame } from "../../../../helpers/drawings";

async function encodeFrames(frames: StoredFrame[], size: MatrixSize = 25) {
  return new GifReader(await encodeGif(frames.map(decodeFrame), size, async () => undefined));
}

/** The grey of each pixel in the middle row of the first frame. */
function readMiddleRow(reader: GifReader) {
  const { width, height } = reader;
  const pixels = new Uint8Array(width * height * 4);
  reader.decodeAndBlitFrameRGBA(0, pixels);
  return Array.from({ length: width }, (_, x) => pixels[((height / 2) * width + x) * 4]);
}

it.each([
  [0, 0x1a],
  [1, 0x66],
  [2, 0xb3],
  [3, 0xff],
])("draws shade %i in grey %i", async (shade, expectedGray) => {
  const row = readMiddleRow(await encodeFrames([createSolidFrame(shade)]));

  expect(row[row.length / 2]).toBe(expectedGray);
});

it.each([25, 13] as const)("draws %i separate LEDs across the middle", async (size) => {
  const row = readMiddleRow(await encodeFrames([createSolidFrame(3, size)], size));

  expect(row.filter((gray, x) => gray === 255 && row[x - 1] === 0)).toHaveLength(size);
});

it("writes each duration in hundredths of a second", async () => {
  const reader = await encodeFrames([createSolidFrame(1, 25, 50), createSolidFrame(2, 25, 2000)]);

  expect([reader.frameInfo(0).delay, reader.frameInfo(1).delay]).toEqual([5, 200]);
});

it("loops without end", async () => {
  expect((await encodeFrames([createSolidFrame(1), createSolidFrame(2)])).loopCount()).toBe(0);
});
