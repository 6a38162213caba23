import fc from "fast-check";

import { DrawingFileError } from "../../../../../src/features/studio/logic/DrawingFileError";
import { decodeGif } from "../../../../../src/features/studio/logic/gif/decodeGif";
import { parseGif } from "../../../../../src/features/studio/logic/gif/parseGif";
import type { ImageFrame } from "../../../../../src/features/studio/logic/image/types";
import { createGif, createRingGif } from "../../../../helpers/importFiles";

const SEED = 89;
const VALID_GIF = createRingGif(3, 12);

const ignoreProgress = async () => undefined;
const decodeBytes = async (bytes: Uint8Array) => decodeGif(parseGif(bytes), ignoreProgress);

/** The grey of each pixel, or null where it is transparent. */
function listGrays({ image: { pixels } }: ImageFrame) {
  return Array.from({ length: pixels.length / 4 }, (_, index) =>
    pixels[index * 4 + 3] === 0 ? null : pixels[index * 4],
  );
}

it("shows the previous frame through transparent pixels", async () => {
  const bytes = createGif(3, 1, [
    { pixels: [3, 0, 0], transparent: 0 },
    { pixels: [0, 1, 0], transparent: 0 },
  ]);

  expect((await decodeBytes(bytes)).map(listGrays)).toEqual([
    [255, null, null],
    [255, 85, null],
  ]);
});

it.each([
  ["retains a frame's rectangle", 1, [170, 255, 85]],
  ["clears a frame's rectangle", 2, [170, null, 85]],
  ["restores the previous content", 3, [170, 85, 85]],
])("%s for disposal method %i", async (_title, disposal, expectedGrays) => {
  const bytes = createGif(3, 1, [
    { pixels: [1, 1, 1] },
    { pixels: [3], left: 1, width: 1, disposal },
    { pixels: [2], width: 1, disposal: 1 },
  ]);

  expect(listGrays((await decodeBytes(bytes))[2])).toEqual(expectedGrays);
});

it.each([
  ["covers part of the canvas", { pixels: [2], width: 1 }, [255, 85]],
  ["has transparent pixels", { pixels: [2, 0], transparent: 0 }, [255, 85]],
  ["restores the previous content", { pixels: [2, 2], disposal: 3 }, [255, 85]],
  ["clears the canvas", { pixels: [2, 2], disposal: 2 }, [255, null]],
  ["is a key frame", { pixels: [2, 2] }, [255, 170]],
])(
  "composes a selected frame after a skipped one that %s",
  async (_title, skippedFrame, expectedGrays) => {
    const gif = parseGif(
      createGif(2, 1, [{ pixels: [1, 1] }, skippedFrame, { pixels: [3], width: 1 }]),
    );

    const frames = await decodeGif({ ...gif, frames: gif.frames.slice(2) }, ignoreProgress);

    expect(frames.map(listGrays)).toEqual([expectedGrays]);
  },
);

it("decodes only the selected frames when every frame is a key frame", async () => {
  const gif = parseGif(createRingGif(6, 4));
  const decodeFrame = jest.spyOn(gif.reader, "decodeAndBlitFrameRGBA");

  await decodeGif({ ...gif, frames: [gif.frames[1], gif.frames[4]] }, ignoreProgress);

  expect(decodeFrame.mock.calls.map(([index]) => index)).toEqual([1, 4]);
});

it("reduces a frame to 100 pixels a side", async () => {
  const [frame] = await decodeBytes(createGif(200, 10, [{ pixels: new Array(2000).fill(3) }]));

  expect(frame.image).toMatchObject({ width: 100, height: 5 });
});

it("decodes noise that overflows the LZW code table", async () => {
  const pixels = fc.sample(fc.noBias(fc.nat(3)), { seed: SEED, numRuns: 30_000 });

  expect(await decodeBytes(createGif(200, 150, [{ pixels }]))).toHaveLength(1);
});

it("reports progress once per 100,000 pixels", async () => {
  const reportProgress = jest.fn();

  await decodeGif(parseGif(createRingGif(4, 230)), reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});

it("rejects LZW data whose code table refers to itself", async () => {
  const bytes = createGif(4, 4, [{ pixels: new Array(16).fill(0) }]);
  const { data_offset } = parseGif(bytes).reader.frameInfo(0);
  // Three-bit codes: clear, then the undefined code 6 four times.
  bytes.set([0b10_110_100, 0b0_110_110_1], data_offset + 2);

  await expect(decodeBytes(bytes)).rejects.toMatchObject({ code: "invalidImage" });
});

it("rejects a GIF that is truncated at any byte", () => {
  fc.assert(
    fc.property(fc.nat(VALID_GIF.length - 1), (byteCount) => {
      expect(() => parseGif(VALID_GIF.subarray(0, byteCount))).toThrow(
        expect.objectContaining({ code: "invalidImage" }),
      );
    }),
    { seed: SEED, numRuns: 500 },
  );
});

it("decodes a corrupted GIF or rejects it with DrawingFileError", async () => {
  // omggif logs a warning for a frame with surplus data.
  jest.spyOn(console, "log").mockImplementation(() => undefined);
  // The canvas size is left intact, because a larger one is valid and only slows the test down.
  const offsetArbitrary = fc.noBias(fc.integer({ min: 10, max: VALID_GIF.length - 1 }));
  const changesArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });

  await fc.assert(
    fc.asyncProperty(changesArbitrary, async (changes) => {
      const bytes = VALID_GIF.slice();
      for (const [offset, value] of changes) bytes[offset] = value;

      const result = await decodeBytes(bytes).catch((error) => error);

      expect([Array, DrawingFileError]).toContain(result.constructor);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});
