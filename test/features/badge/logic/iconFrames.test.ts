import { getTotalDurationMs } from "../../../../src/core/matrix/clip";
import { encodeLevels } from "../../../../src/core/matrix/encodeClip";
import {
  BADGE_ICON_IDS,
  LARGE_ICONS,
  SMALL_ICONS,
} from "../../../../src/features/badge/logic/art/iconSprites";
import { renderIconFrames, renderIconStill } from "../../../../src/features/badge/logic/iconFrames";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { createDrawing, createSolidFrame } from "../../../helpers/drawings";
import { listLitPixels } from "../../../helpers/frames";
import { createContext } from "../renderContext";

describe("built-in icons", () => {
  it.each(MATRIX_SIZES)("are 12 distinct pictures at size %d", (size) => {
    const frames = BADGE_ICON_IDS.map((id) => renderIconStill(id, createContext(size)));

    expect(new Set(frames.map(({ levels }) => encodeLevels(levels))).size).toBe(12);
  });

  it.each([
    [25, LARGE_ICONS],
    [13, SMALL_ICONS],
  ] as const)("lose no pixel to the mask at size %d", (size, sprites) => {
    const frames = BADGE_ICON_IDS.map((id) => renderIconStill(id, createContext(size)));

    expect(frames.map(({ levels }) => listLitPixels(levels).length)).toEqual(
      sprites.map(({ rows }) => rows.join("").match(/[1-3]/g).length),
    );
  });
});

describe("a Studio icon", () => {
  it.each([
    [2, 100, 1200],
    [4, 500, 2000],
    [20, 2000, 4000],
  ])("of %d frames of %d ms plays for %d ms", (frameCount, durationMs, expectedDurationMs) => {
    const drawing = createDrawing({
      frames: new Array(frameCount).fill(createSolidFrame(1, 25, durationMs)),
    });

    const frames = renderIconFrames(drawing.id, createContext(25, drawing));

    expect(getTotalDurationMs(frames)).toBe(expectedDurationMs);
  });

  it("falls back to the default icon when the drawing is missing", () => {
    const context = createContext(13);

    expect(renderIconStill(createDrawing().id, context)).toEqual(renderIconStill("chat", context));
  });
});
