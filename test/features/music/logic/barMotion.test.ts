import {
  advanceKeyframes,
  sampleBar,
  SETTLE_DURATION_MS,
} from "../../../../src/features/music/logic/barMotion";

const RISING = { height: 0, targetHeight: 1, peakHeight: 1, peakAgeMs: 0 };
const FALLING = { height: 1, targetHeight: 0, peakHeight: 1, peakAgeMs: 0 };

describe("sampleBar", () => {
  it.each([
    ["is halfway to a higher target after one frame", RISING, 25, 0.5],
    ["reaches a higher target in 50 ms", RISING, 50, 1],
    ["falls by a tenth in 50 ms", FALLING, 50, 0.9],
    ["stops falling at a lower target", { ...FALLING, targetHeight: 0.95 }, 50, 0.95],
    ["holds its target while a capture is late", RISING, 150, 1],
    ["falls once the captures have stopped", RISING, 400, 0.5],
  ])("%s", (_description, keyframe, elapsedMs, expectedHeight) => {
    expect(sampleBar(keyframe, elapsedMs).height).toBeCloseTo(expectedHeight);
  });

  it("holds the peak for 250 ms, then drops it at a growing speed", () => {
    const peakHeights = [250, 450, 650, 850].map(
      (elapsedMs) => sampleBar(FALLING, elapsedMs).peakHeight,
    );

    expect(peakHeights).toEqual([1, 0.9375, 0.75, 0.4375]);
  });

  it("is at rest after SETTLE_DURATION_MS", () => {
    expect(sampleBar(RISING, SETTLE_DURATION_MS)).toEqual({ height: 0, peakHeight: 0 });
  });
});

describe("advanceKeyframes", () => {
  it("starts a new bar from rest", () => {
    expect(advanceKeyframes([], Infinity, [1])).toEqual([RISING]);
  });

  it("keeps the peak above a lower target", () => {
    expect(advanceKeyframes([RISING], 50, [0.2])).toEqual([
      { height: 1, targetHeight: 0.2, peakHeight: 1, peakAgeMs: 50 },
    ]);
  });

  it("restarts a falling peak that the target passes", () => {
    expect(advanceKeyframes([FALLING], 850, [0.6])).toMatchObject([
      { peakHeight: 0.6, peakAgeMs: 0 },
    ]);
  });
});
