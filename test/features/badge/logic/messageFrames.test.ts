import { BADGE_FONT } from "../../../../src/features/badge/logic/art/badgeFont";
import { renderMessageLoop } from "../../../../src/features/badge/logic/messageFrames";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { createDrawing, createSolidFrame } from "../../../helpers/drawings";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../helpers/frames";
import { createContext } from "../renderContext";

describe("text", () => {
  it("has a distinct glyph for each allowed character", () => {
    const characters = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789 "];

    const glyphs = characters.map((character) => BADGE_FONT.get(character).rows.join());

    expect(new Set(glyphs).size).toBe(37);
  });

  it.each([
    ["BUSY", 1],
    ["HELLO", 48],
  ])("shows %j in %d frames at size 25", (text, expectedCount) => {
    expect(renderMessageLoop({ text, iconId: "chat" }, createContext(25))).toHaveLength(
      expectedCount,
    );
  });

  it("centres text that fits", () => {
    const [frame] = renderMessageLoop({ text: "OK", iconId: "chat" }, createContext(13));

    expect(formatRows(frame.levels)[6]).toBe("..f..f.ff....");
  });

  it("scrolls to the left by one column a frame", () => {
    const frames = renderMessageLoop({ text: "HELLO", iconId: "chat" }, createContext(13));

    expect(frames.slice(0, 2).map(({ levels }) => formatRows(levels)[6])).toEqual([
      ".ffff.fff..f.",
      "ffff.fff..f..",
    ]);
  });

  it.each(MATRIX_SIZES)("lights no cell outside the mask at size %d", (size) => {
    const frames = renderMessageLoop({ text: "MEETING", iconId: "heart" }, createContext(size));

    expect(frames.filter(({ levels }) => countPixelsOutsideMask(levels) > 0)).toEqual([]);
  });
});

describe("built-in icons", () => {
  it("stay above the scrolling text at size 25", () => {
    const frames = renderMessageLoop({ text: "HELLO", iconId: "noEntry" }, createContext(25));

    expect(new Set(frames.map(({ levels }) => formatRows(levels)[6]))).toEqual(
      new Set(["........f.......f........"]),
    );
  });

  it("alternate with the text at size 13", () => {
    const frames = renderMessageLoop({ text: "H", iconId: "noEntry" }, createContext(13));

    expect(frames.map(({ levels }) => formatRows(levels)[6])).toEqual([
      "....ffff.....",
      "..f.......f..",
    ]);
  });
});

describe("a Studio icon", () => {
  it("alternates with the text at size 25", () => {
    const drawing = createDrawing({ frames: [createSolidFrame(1)] });

    const frames = renderMessageLoop({ text: "H", iconId: drawing.id }, createContext(25, drawing));

    expect(frames.map(({ levels }) => listLitPixels(levels).length)).toEqual([16, 489]);
  });
});
