import { limitFrames } from "../../../../src/features/studio/logic/frameLimit";

function createFrames(frameCount: number, durationMs = 100) {
  return Array.from({ length: frameCount }, (_, index) => ({ index, durationMs }));
}

it("truncates to the first 24 frames", () => {
  expect(limitFrames(createFrames(30), "truncate")).toEqual(createFrames(24));
});

it("samples every third of 72 frames", () => {
  expect(limitFrames(createFrames(72), "sample").map(({ index }) => index)).toEqual([
    0, 3, 6, 9, 12, 15, 18, 21, 24, 27, 30, 33, 36, 39, 42, 45, 48, 51, 54, 57, 60, 63, 66, 69,
  ]);
});

it("retains the total duration when sampling", () => {
  const frames = limitFrames(createFrames(31), "sample");

  expect(frames.reduce((total, frame) => total + frame.durationMs, 0)).toBe(3100);
});

it("samples a held frame in preference to its neighbours", () => {
  const frames = [...createFrames(47), { index: 47, durationMs: 900 }];

  expect(limitFrames(frames, "sample")[23]).toEqual({ index: 47, durationMs: 1000 });
});

it.each([
  [2, 20, 50],
  [72, 1000, 2000],
])(
  "clamps the duration when sampling %i frames of %i ms to %i ms",
  (frameCount, durationMs, expectedMs) => {
    expect(limitFrames(createFrames(frameCount, durationMs), "sample")[0].durationMs).toBe(
      expectedMs,
    );
  },
);
