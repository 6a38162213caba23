import {
  getSelectedFrame,
  getVisiblePixels,
} from "../../../../../src/features/studio/logic/editor/editorState";
import { insertText } from "../../../../../src/features/studio/logic/editor/toolReducers";
import {
  applyStroke,
  createFrame,
  createState,
  formatVisibleCells,
  movePointer,
} from "../../../../helpers/editorState";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../../helpers/frames";

describe("pen", () => {
  it.each([
    ["paints one cell for a tap", "6,6", "6,6"],
    ["joins distant samples in a row", "2,6 6,6", "2,6 3,6 4,6 5,6 6,6"],
    ["joins distant samples on a diagonal", "7,7 4,4", "4,4 5,5 6,6 7,7"],
    ["follows a corner", "4,4 6,4 6,6", "4,4 5,4 6,4 6,5 6,6"],
    ["paints up to the edge when it leaves the grid", "6,2 6,-5", "6,0 6,1 6,2"],
    ["paints from the edge when it enters the grid", "-3,6 1,6", "0,6 1,6"],
    ["draws no joining line after leaving and returning", "6,0 6,-1 -1,6 0,6", "6,0 0,6"],
    ["skips a cell without an LED", "0,0", ""],
    ["does not wrap into the next row", "12,6 14,6", "12,6"],
  ])("%s", (_title, cells, expectedCells) => {
    expect(formatVisibleCells(applyStroke(createState(), cells))).toBe(expectedCells);
  });

  it.each([1, 2] as const)("paints in shade %i", (shade) => {
    expect(formatVisibleCells(applyStroke(createState({ shade }), "6,6"), shade)).toBe("6,6");
  });

  it("paints no cell that is outside the zoomed canvas", () => {
    const state = createState({ viewport: { scale: 4, offset: { x: 0, y: 0 } } });

    expect(formatVisibleCells(applyStroke(state, "6,6 6,26"))).toBe("6,6 6,7 6,8");
  });
});

it("erases whatever the selected shade", () => {
  const state = createState({ tool: "eraser", frames: [createFrame("4,6 5,6 6,6")] });

  expect(getVisiblePixels(applyStroke(state, "5,6 9,6"))).toBe(createFrame("4,6").pixels);
});

describe("line", () => {
  it("previews only the line to the latest sample", () => {
    const state = movePointer(createState({ tool: "line" }), "4,4 4,9 6,4");

    expect(formatVisibleCells(state)).toBe("4,4 5,4 6,4");
  });

  it("leaves the frame unchanged until the pointer is released", () => {
    const state = movePointer(createState({ tool: "line" }), "4,4 6,4");

    expect(listLitPixels(getSelectedFrame(state).pixels)).toEqual([]);
  });
});

describe("circle", () => {
  it("previews an outline from the first cell to the latest sample", () => {
    const state = movePointer(createState({ tool: "circle" }), "6,6 6,1 9,6");

    expect(formatRows(getVisiblePixels(state)).slice(2, 11)).toEqual([
      ".............",
      ".....333.....",
      "....3...3....",
      "...3.....3...",
      "...3.....3...",
      "...3.....3...",
      "....3...3....",
      ".....333.....",
      ".............",
    ]);
  });

  it("paints one cell for a tap", () => {
    expect(formatVisibleCells(applyStroke(createState({ tool: "circle" }), "6,6"))).toBe("6,6");
  });

  it("follows the rim of the matrix at the largest radius", () => {
    const state = applyStroke(createState({ tool: "circle" }), "6,6 12,6");

    expect(formatRows(getVisiblePixels(state)).slice(0, 5)).toEqual([
      "....33333....",
      "..33.....33..",
      ".3.........3.",
      ".3.........3.",
      "3...........3",
    ]);
  });

  it.each([1, 2, 3, 4, 5])("contains a fill at radius %i", (radius) => {
    const state = applyStroke(createState({ tool: "circle" }), `6,6 ${6 + radius},6`);

    expect(formatRows(getVisiblePixels(applyStroke({ ...state, tool: "fill" }, "6,6")))[0]).toBe(
      ".............",
    );
  });
});

describe("fill", () => {
  it("lights all 137 LEDs of a blank frame", () => {
    const pixels = getVisiblePixels(applyStroke(createState({ tool: "fill" }), "6,6"));

    expect(listLitPixels(pixels)).toHaveLength(137);
    expect(countPixelsOutsideMask(pixels)).toBe(0);
  });

  it("does not pass between diagonal neighbours", () => {
    const state = createState({ tool: "fill", shade: 1, frames: [createFrame("6,5 5,6 7,6 6,7")] });

    expect(formatVisibleCells(applyStroke(state, "6,6"), 1)).toBe("6,6");
  });

  it.each(["0,0", "6,-2"])("ignores a tap at %s, which has no LED", (cell) => {
    expect(formatVisibleCells(applyStroke(createState({ tool: "fill" }), cell))).toBe("");
  });

  it("retains asymmetric pixels when it is mirrored", () => {
    const frames = [createFrame("3,6")];
    const state = createState({ tool: "fill", shade: 1, mirrorMode: "horizontal", frames });

    expect(formatVisibleCells(applyStroke(state, "5,5"))).toBe("3,6");
  });
});

describe("move", () => {
  const state = createState({ tool: "move", frames: [createFrame("6,6 12,6")] });

  it.each([
    ["translates the frame by the drag", "3,3 1,4", "4,7 10,7"],
    ["drops a pixel that leaves the grid instead of wrapping it", "3,3 5,3", "8,6"],
  ])("%s", (_title, cells, expectedCells) => {
    expect(formatVisibleCells(applyStroke(state, cells))).toBe(expectedCells);
  });

  it("restores a dropped pixel when the next drag moves it back", () => {
    expect(formatVisibleCells(["3,3 5,3", "5,3 3,3"].reduce(applyStroke, state))).toBe("6,6 12,6");
  });

  it("includes a pixel that was painted between two drags", () => {
    const paintedState = applyStroke({ ...applyStroke(state, "3,3 5,3"), tool: "pen" }, "4,4");

    expect(formatVisibleCells(applyStroke({ ...paintedState, tool: "move" }, "3,3 3,4"))).toBe(
      "4,5 8,7",
    );
  });
});

describe("mirror", () => {
  it.each([
    ["pen", "horizontal", "1,2", "1,2 11,2"],
    ["pen", "vertical", "1,2", "1,2 1,10"],
    ["line", "horizontal", "2,3 3,3", "2,3 3,3 9,3 10,3"],
    ["line", "vertical", "2,3 3,3", "2,3 3,3 2,9 3,9"],
    ["circle", "horizontal", "3,3 4,3", "3,2 9,2 2,3 4,3 8,3 10,3 3,4 9,4"],
    ["circle", "vertical", "3,3 4,3", "3,2 2,3 4,3 3,4 3,8 2,9 4,9 3,10"],
  ] as const)("reflects the %s in %s mode", (tool, mirrorMode, cells, expectedCells) => {
    expect(formatVisibleCells(applyStroke(createState({ tool, mirrorMode }), cells))).toBe(
      expectedCells,
    );
  });

  it.each([
    ["eraser", "horizontal", "3,9 9,9"],
    ["eraser", "vertical", "9,3 9,9"],
    ["fill", "horizontal", "3,9 9,9"],
    ["fill", "vertical", "9,3 9,9"],
  ] as const)(
    "overwrites the reflection with the %s in %s mode",
    (tool, mirrorMode, remainingCells) => {
      const state = createState({
        tool,
        mirrorMode,
        shade: 1,
        frames: [createFrame("3,3 9,3 3,9 9,9")],
      });

      expect(formatVisibleCells(applyStroke(state, "3,3"))).toBe(remainingCells);
    },
  );

  it.each([
    ["horizontal", "4,8 8,8"],
    ["vertical", "4,4 4,8"],
  ] as const)("reflects text in %s mode", (mirrorMode, expectedCells) => {
    const state = insertText(createState({ mirrorMode }), ".");

    expect(formatVisibleCells(applyStroke(state, "6,6 4,6"))).toBe(expectedCells);
  });
});
