import { getVisiblePixels } from "../../../../../src/features/studio/logic/editor/editorState";
import { addFrame } from "../../../../../src/features/studio/logic/editor/frameReducers";
import { undoStep } from "../../../../../src/features/studio/logic/editor/history";
import {
  cancelTextEntry,
  cycleMirrorMode,
  insertText,
  selectShade,
  selectTool,
} from "../../../../../src/features/studio/logic/editor/toolReducers";
import {
  applyStroke,
  createFrame,
  createState,
  formatVisibleCells,
} from "../../../../helpers/editorState";
import { formatRows } from "../../../../helpers/frames";

it.each([
  ["off", "horizontal"],
  ["horizontal", "vertical"],
  ["vertical", "off"],
] as const)("cycles the mirror from %s to %s", (mirrorMode, expectedMode) => {
  expect(cycleMirrorMode(createState({ mirrorMode })).brush.mirrorMode).toBe(expectedMode);
});

it.each([
  ["eraser", "pen"],
  ["move", "pen"],
  ["line", "line"],
] as const)("goes from the %s to the %s when a shade is selected", (tool, expectedTool) => {
  expect(selectShade(createState({ tool }), 2).tool).toBe(expectedTool);
});

describe("text", () => {
  it("is inserted in the centre, in the 3x5 font", () => {
    expect(formatRows(getVisiblePixels(insertText(createState(), "HI"))).slice(4, 9)).toEqual([
      "...3.3.333...",
      "...3.3..3....",
      "...333..3....",
      "...3.3..3....",
      "...3.3.333...",
    ]);
  });

  it("moves by the sum of consecutive drags", () => {
    const state = ["2,6 4,6", "9,9 9,6"].reduce(applyStroke, insertText(createState(), "."));

    expect(formatVisibleCells(state)).toBe("8,5");
  });

  it("uncovers the pixels below it when it is dragged away", () => {
    const state = insertText(createState({ shade: 1, frames: [createFrame("6,8")] }), ".");

    expect(formatVisibleCells(applyStroke(state, "6,6 6,2"))).toBe("6,8");
  });

  it("remains draggable after a drag is undone", () => {
    const state = undoStep(applyStroke(insertText(createState(), "."), "6,6 9,6"));

    expect(formatVisibleCells(applyStroke(state, "6,6 5,6"))).toBe("5,8");
  });

  it("takes a shade that is selected after it was inserted invisibly", () => {
    const state = insertText(createState({ shade: 0 }), ".");

    expect(formatVisibleCells(selectShade(state, 2), 2)).toBe("6,8");
  });

  it("retains its shade once another tool is selected", () => {
    const state = selectTool(insertText(createState(), "."), "pen");

    expect(formatVisibleCells(selectShade(state, 1))).toBe("6,8");
  });

  it("is requested by a tap on a frame without draggable text", () => {
    const state = addFrame(insertText(createState(), "."));

    expect(applyStroke(state, "6,6").isEnteringText).toBe(true);
  });

  it("leaves the state unchanged when its entry is cancelled", () => {
    expect(cancelTextEntry(selectTool(createState(), "text"))).toEqual(createState());
  });
});
