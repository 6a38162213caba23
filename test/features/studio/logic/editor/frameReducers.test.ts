import {
  addFrame,
  clearFrame,
  deleteFrame,
  duplicateFrame,
  moveFrame,
  selectFrame,
} from "../../../../../src/features/studio/logic/editor/frameReducers";
import { undoStep } from "../../../../../src/features/studio/logic/editor/history";
import type { EditorReducer } from "../../../../../src/features/studio/logic/editor/types";
import { createFrame, createState, formatCells } from "../../../../helpers/editorState";

const FRAMES = [createFrame("1,6", 50), createFrame("2,6", 300), createFrame("3,6", 70)];
const state = selectFrame(createState({ frames: FRAMES }), 1);

describe.each<[string, EditorReducer, string[], number]>([
  ["adding", addFrame, ["1,6", "2,6", "", "3,6"], 2],
  ["duplicating", duplicateFrame, ["1,6", "2,6", "2,6", "3,6"], 2],
  ["clearing", clearFrame, ["1,6", "", "3,6"], 1],
  ["deleting", deleteFrame, ["1,6", "3,6"], 1],
  ["moving", (current) => moveFrame(current, 0, 2), ["2,6", "3,6", "1,6"], 2],
])("%s a frame", (_title, reducer, expectedFrames, expectedIndex) => {
  it("yields the expected frames", () => {
    expect(reducer(state).document.frames.map(({ pixels }) => formatCells(pixels))).toEqual(
      expectedFrames,
    );
  });

  it(`selects index ${expectedIndex}`, () => {
    expect(reducer(state).document.frameIndex).toBe(expectedIndex);
  });

  it("is one undo step", () => {
    expect(undoStep(reducer(state)).document).toBe(state.document);
  });
});

it("gives an added frame the duration of the selected one", () => {
  expect(addFrame(state).document.frames[2].durationMs).toBe(300);
});

it("gives an added frame an unused id", () => {
  expect(addFrame(deleteFrame(state)).document.frames.map(({ id }) => id)).toEqual([0, 2, 3]);
});

it("selects the previous frame after deleting the final one", () => {
  expect(deleteFrame(selectFrame(state, 2)).document.frameIndex).toBe(1);
});

it.each<[string, number, EditorReducer]>([
  ["adding a 25th frame", 24, addFrame],
  ["duplicating into a 25th frame", 24, duplicateFrame],
  ["deleting the only frame", 1, deleteFrame],
  ["clearing a blank frame", 1, clearFrame],
  ["moving a frame to its own index", 2, (current) => moveFrame(current, 1, 1)],
  ["moving a frame out of range", 2, (current) => moveFrame(current, 0, -1)],
  ["selecting an unknown id", 2, (current) => selectFrame(current, 9)],
])("ignores %s", (_title, frameCount, reducer) => {
  const blankState = createState({ frames: new Array(frameCount).fill(createFrame()) });

  expect(reducer(blankState)).toBe(blankState);
});
