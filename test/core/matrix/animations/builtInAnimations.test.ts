import {
  BUILT_IN_ANIMATION_IDS,
  renderAnimation,
  renderBuiltInAnimation,
} from "../../../../src/core/matrix/animations";
import { encodeLevels } from "../../../../src/core/matrix/encodeClip";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { createDrawing } from "../../../helpers/drawings";
import { countPixelsOutsideMask, listLitPixels } from "../../../helpers/frames";

describe.each(MATRIX_SIZES)("at size %i", (size) => {
  it("starts each of the 12 animations on a different frame", () => {
    const firstFrames = BUILT_IN_ANIMATION_IDS.map((id) =>
      encodeLevels(renderBuiltInAnimation(id, size)[0].levels),
    );

    expect(new Set(firstFrames).size).toBe(12);
  });

  describe.each(BUILT_IN_ANIMATION_IDS)("%s", (id) => {
    const frames = renderBuiltInAnimation(id, size);

    it("has at least two distinct frames", () => {
      expect(new Set(frames.map(({ levels }) => encodeLevels(levels))).size).toBeGreaterThan(1);
    });

    it("has at most 24 frames", () => {
      expect(frames.length).toBeLessThanOrEqual(24);
    });

    it("holds each frame for at least 50 ms", () => {
      expect(Math.min(...frames.map((frame) => frame.durationMs))).toBeGreaterThanOrEqual(50);
    });

    it("starts on a frame with at least half as many lit pixels as its fullest", () => {
      const litCounts = frames.map(({ levels }) => listLitPixels(levels).length);

      expect(litCounts[0] / Math.max(...litCounts)).toBeGreaterThanOrEqual(0.5);
    });

    it("lights no pixel outside the mask", () => {
      expect(frames.filter(({ levels }) => countPixelsOutsideMask(levels) > 0)).toEqual([]);
    });
  });
});

describe("renderAnimation", () => {
  const drawing = createDrawing();
  const drawings = new Map([[drawing.id, drawing]]);

  it("renders a built-in animation by its id", () => {
    expect(renderAnimation("heart", drawings, 25)).toHaveLength(4);
  });

  it("renders a drawing by its id", () => {
    expect(listLitPixels(renderAnimation(drawing.id, drawings, 25)[0].levels)).toHaveLength(489);
  });

  it.each([null, "unknown", "toString"])("returns null for the id %p", (animationId) => {
    expect(renderAnimation(animationId, drawings, 25)).toBeNull();
  });
});
