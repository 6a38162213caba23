import { parseGif } from "../../../../../src/features/studio/logic/gif/parseGif";
import { createGif } from "../../../../helpers/importFiles";

/** A GIF that declares full-size frames, but has one pixel of data for each. */
function createDeclaredGif(width: number, height: number, frameCount: number) {
  const bytes = Buffer.from(createGif(width, height, [{ pixels: [0] }]));
  const descriptorOffset = bytes.lastIndexOf(0x2c);
  bytes.writeUInt16LE(width, descriptorOffset + 5);
  bytes.writeUInt16LE(height, descriptorOffset + 7);
  const frames = new Array(frameCount).fill(bytes.subarray(descriptorOffset, -1));
  return Buffer.concat([bytes.subarray(0, descriptorOffset), ...frames, bytes.subarray(-1)]);
}

it.each([
  [0, 100],
  [1, 100],
  [2, 20],
  [35, 350],
])("reads a delay of %i as %i ms", (delay, durationMs) => {
  expect(parseGif(createGif(1, 1, [{ pixels: [0], delay }])).frames).toEqual([
    { index: 0, durationMs },
  ]);
});

it("accepts padding after the trailer", () => {
  const bytes = Uint8Array.of(...createGif(1, 1, [{ pixels: [0] }]), 0, 0);

  expect(parseGif(bytes).frames).toHaveLength(1);
});

it("accepts 24 frames of 1920x1080", () => {
  expect(parseGif(createDeclaredGif(1920, 1080, 24)).frames).toHaveLength(24);
});

it.each([
  ["a GIF without frames", createGif(1, 1, []), "invalidImage"],
  ["a frame outside the canvas", createGif(1, 1, [{ pixels: [0], left: 1 }]), "invalidImage"],
  ["a 65535x65535 canvas", createDeclaredGif(65_535, 65_535, 1), "gifFrameTooLarge"],
  ["2001 frames", createDeclaredGif(1, 1, 2001), "gifTooManyFrames"],
  ["51 megapixels in total", createDeclaredGif(1000, 1000, 51), "gifTooManyPixels"],
])("rejects %s without decoding it", (_title, bytes, code) => {
  expect(() => parseGif(bytes)).toThrow(expect.objectContaining({ code }));
});
