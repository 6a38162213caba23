import {
  applyDurationToAllFrames,
  decreaseDuration,
  dragDuration,
  endDurationDrag,
  increaseDuration,
} from "../../../../../src/features/studio/logic/editor/durationReducers";
import { undoStep } from "../../../../../src/features/studio/logic/editor/history";
import type { EditorState } from "../../../../../src/features/studio/logic/editor/types";
import {
  applyStroke,
  createFrame,
  createState,
  formatVisibleCells,
} from "../../../../helpers/editorState";

function createTimedState(...durationsMs: number[]) {
  return createState({ frames: durationsMs.map((durationMs) => createFrame("", durationMs)) });
}

function listDurations(state: EditorState) {
  return state.document.frames.map((frame) => frame.durationMs);
}

it.each([
  [50, 60],
  [67, 70],
  [200, 250],
  [500, 600],
  [2000, 2000],
])("increases %i ms to %i ms", (durationMs, expectedMs) => {
  expect(listDurations(increaseDuration(createTimedState(durationMs, 90)))).toEqual([
    expectedMs,
    90,
  ]);
});

it.each([
  [50, 50],
  [67, 60],
  [250, 200],
  [2000, 1900],
])("decreases %i ms to %i ms", (durationMs, expectedMs) => {
  expect(listDurations(decreaseDuration(createTimedState(durationMs, 90)))).toEqual([
    expectedMs,
    90,
  ]);
});

it("applies the selected frame's duration to all frames", () => {
  expect(listDurations(applyDurationToAllFrames(createTimedState(300, 50, 70)))).toEqual([
    300, 300, 300,
  ]);
});

describe("slider", () => {
  const draggedState = [110, 120, 130].reduce(dragDuration, createTimedState(100));

  it("undoes a whole drag at once", () => {
    expect(listDurations(undoStep(draggedState))).toEqual([100]);
  });

  it("undoes two drags separately", () => {
    expect(listDurations(undoStep(dragDuration(endDurationDrag(draggedState), 500)))).toEqual([
      130,
    ]);
  });

  it("records no step for a drag that returns to its start", () => {
    expect(dragDuration(draggedState, 100)).toMatchObject({ undoSteps: [], redoSteps: [] });
  });

  it("retains a stroke that follows a drag without an end event", () => {
    expect(formatVisibleCells(dragDuration(applyStroke(draggedState, "6,6"), 500))).toBe("6,6");
  });
});
