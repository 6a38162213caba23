import { repeatFrames } from "../../../src/core/matrix/clip";

const FRAMES = [100, 300].map((durationMs) => ({ levels: new Uint8Array(169), durationMs }));

it.each([
  [50, [50]],
  [400, [100, 300]],
  [700, [100, 300, 100, 200]],
])("fills %i ms with the frame durations %j", (totalDurationMs, expectedDurationsMs) => {
  const frames = repeatFrames(FRAMES, totalDurationMs);

  expect(frames.map((frame) => frame.durationMs)).toEqual(expectedDurationsMs);
});
