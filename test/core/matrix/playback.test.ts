import { findPosterFrameIndex, getFrameIndex } from "../../../src/core/matrix/playback";

const CLIP = { frames: ["1", "2"], durationsMs: [100, 50], startsAtMs: 1000 };

it.each([
  [900, 0],
  [1099, 0],
  [1100, 1],
  [1150, 0],
  [1260, 1],
])("shows, in a loop at %i ms, frame %i", (timeMs, expectedIndex) => {
  expect(getFrameIndex({ ...CLIP, shouldLoop: true }, timeMs)).toBe(expectedIndex);
});

it("holds the last frame of a clip that does not loop", () => {
  expect(getFrameIndex({ ...CLIP, shouldLoop: false }, 1150)).toBe(1);
});

it("selects the frame with the most lit pixels as the poster", () => {
  expect(findPosterFrameIndex(["000", "300", "110"])).toBe(2);
});
