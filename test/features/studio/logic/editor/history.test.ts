import fc from "fast-check";

import { increaseDuration } from "../../../../../src/features/studio/logic/editor/durationReducers";
import {
  addFrame,
  clearFrame,
  deleteFrame,
  duplicateFrame,
  moveFrame,
  selectFrame,
} from "../../../../../src/features/studio/logic/editor/frameReducers";
import { redoStep, undoStep } from "../../../../../src/features/studio/logic/editor/history";
import {
  cycleMirrorMode,
  insertText,
} from "../../../../../src/features/studio/logic/editor/toolReducers";
import {
  type EditorReducer,
  type EditorState,
  TOOLS,
} from "../../../../../src/features/studio/logic/editor/types";
import {
  applyStroke,
  createFrame,
  createState,
  formatVisibleCells,
} from "../../../../helpers/editorState";
import { countPixelsOutsideMask } from "../../../../helpers/frames";

const paintedState = ["4,6", "5,6"].reduce(applyStroke, createState());

function undoAllSteps(state: EditorState) {
  return state.undoSteps.reduce(undoStep, state);
}

it("undoes the latest step", () => {
  expect(formatVisibleCells(undoStep(paintedState))).toBe("4,6");
});

it("redoes an undone step", () => {
  expect(formatVisibleCells(redoStep(undoStep(paintedState)))).toBe("4,6 5,6");
});

it("drops the redo steps on a new edit", () => {
  expect(applyStroke(undoStep(paintedState), "8,8").redoSteps).toEqual([]);
});

it("retains the redo steps after a gesture that changes nothing", () => {
  expect(applyStroke(undoStep(paintedState), "4,6").redoSteps).toHaveLength(1);
});

it.each([undoStep, redoStep])("ignores %p without a step", (reducer) => {
  const state = createState();

  expect(reducer(state)).toBe(state);
});

it("retains only the latest 50 steps", () => {
  const cells = Array.from(
    { length: 52 },
    (_, index) => `${index % 13},${4 + Math.floor(index / 13)}`,
  );

  expect(formatVisibleCells(undoAllSteps(cells.reduce(applyStroke, createState())))).toBe(
    "0,4 1,4",
  );
});

it("selects the frame that an undone step changed", () => {
  const state = applyStroke(createState({ frames: [createFrame(), createFrame()] }), "6,6");

  expect(undoStep(selectFrame(state, 1)).document.frameIndex).toBe(0);
});

describe("after up to 50 random edits", () => {
  const coordinate = fc.integer({ min: -3, max: 15 });
  const strokeEdit = fc
    .tuple(fc.constantFrom(...TOOLS), fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }))
    .map(
      ([tool, cells]): EditorReducer =>
        (state) =>
          applyStroke({ ...state, tool }, cells.join(" ")),
    );
  const buttonEdit = fc.constantFrom<EditorReducer>(
    addFrame,
    duplicateFrame,
    deleteFrame,
    clearFrame,
    increaseDuration,
    cycleMirrorMode,
    undoStep,
    redoStep,
    (state) => moveFrame(state, 0, 1),
    (state) => insertText(state, "HI"),
  );
  const editedState = fc
    .array(fc.oneof(strokeEdit, buttonEdit), { maxLength: 50, size: "max" })
    .map((edits) => edits.reduce((state, reducer) => reducer(state), createState()));

  it("returns to the initial frames when every step is undone", () => {
    fc.assert(
      fc.property(editedState, (state) => {
        expect(undoAllSteps(state).document.frames).toEqual(createState().document.frames);
      }),
      { seed: 1 },
    );
  });

  it("has only frames of 169 shades that are off outside the mask", () => {
    fc.assert(
      fc.property(editedState, ({ document }) => {
        for (const { pixels } of document.frames) {
          expect(pixels).toMatch(/^[0-3]{169}$/);
          expect(countPixelsOutsideMask(pixels)).toBe(0);
        }
      }),
      { seed: 1 },
    );
  });
});
