import { addFrame } from "../../../../../src/features/studio/logic/editor/frameReducers";
import { cancelGesture, resetZoom } from "../../../../../src/features/studio/logic/editor/gesture";
import {
  applyStroke,
  createFrame,
  createState,
  formatVisibleCells,
  movePointer,
  setPointers,
} from "../../../../helpers/editorState";

it.each(["pen", "eraser", "line", "circle", "fill", "move"] as const)(
  "records one undo step for a gesture with the %s",
  (tool) => {
    const state = createState({ tool, frames: [createFrame("4,4")] });

    expect(applyStroke(state, "4,4 5,5 8,5 8,8").undoSteps).toHaveLength(1);
  },
);

it.each([
  ["pen", "4,4"],
  ["pen", "0,0"],
  ["eraser", "6,6 8,8"],
  ["line", "4,4 8,8 4,4"],
  ["fill", "4,4"],
  ["move", "6,6 8,8 6,6"],
] as const)("records no undo step when the %s changes nothing at %s", (tool, cells) => {
  const state = createState({ tool, frames: [createFrame("4,4")] });

  expect(applyStroke(state, cells).undoSteps).toEqual([]);
});

it("returns the same state for a move within one cell", () => {
  const state = setPointers(createState(), "6,6");

  expect(setPointers(state, "6.3,5.8")).toBe(state);
});

it.each([
  ["both pointers are released together", ["5,6", "5,6 7,6", ""]],
  ["the first pointer has moved", ["3,6", "5,6", "5,6 7,6", ""]],
  ["the remaining pointer moves", ["5,6", "5,6 7,6", "5,6", "4,4", "3,3", ""]],
  ["the second pointer returns", ["5,6", "5,6 7,6", "5,6", "5,6 8,6", ""]],
])("paints nothing after a second pointer when %s", (_title, events) => {
  expect(formatVisibleCells(events.reduce(setPointers, createState()))).toBe("");
});

it("paints again after every pointer of a pinch is released", () => {
  const state = ["5,6 7,6", "5,6", "", "6,6", ""].reduce(setPointers, createState());

  expect(formatVisibleCells(state)).toBe("6,6");
});

it("discards a cancelled stroke", () => {
  expect(formatVisibleCells(cancelGesture(movePointer(createState(), "0,6 3,6")))).toBe("");
});

it("discards a stroke when the selected frame changes under it", () => {
  const state = addFrame(movePointer(createState(), "3,6 5,6"));

  expect(formatVisibleCells(applyStroke(state, "7,6"))).toBe("");
});

it("stops playback on a touch instead of painting", () => {
  const state = applyStroke(createState({ isPlaying: true }), "4,6 6,6");

  expect(state).toMatchObject({ isPlaying: false, undoSteps: [] });
});

describe("pinch", () => {
  it.each([
    ["zooms by the ratio of the pointer distances", ["5,6 7,6", "4,6 8,6"], 2, 0, 0],
    ["zooms around the point between the pointers", ["7,6 9,6", "6,6 10,6"], 2, 1, 0],
    ["pans with the pointers", ["5,6 7,6", "4,6 8,6", "4,10 8,10"], 2, 0, -2],
    ["stops panning at the edge of the grid", ["5,6 7,6", "4,6 8,6", "44,6 48,6"], 2, -3.25, 0],
    ["stops zooming in at scale 4", ["6,6 6,6", "0,6 12,6"], 4, 0, 0],
    ["stops zooming out at scale 1", ["2,2 8,8", "7,7 8,8"], 1, 0, 0],
    ["does not jump when one of three pointers is released", ["5,6 7,6 12,6", "7,6 12,6"], 1, 0, 0],
  ])("%s", (_title, events, scale, x, y) => {
    expect(events.reduce(setPointers, createState()).viewport).toEqual({
      scale: expect.closeTo(scale),
      offset: { x: expect.closeTo(x), y: expect.closeTo(y) },
    });
  });

  const zoomedState = createState({ viewport: { scale: 2, offset: { x: 1, y: 0 } } });

  it("paints the cell under the pointer when zoomed", () => {
    expect(formatVisibleCells(applyStroke(zoomedState, "10,2"))).toBe("9,4");
  });

  it("resets to the whole grid", () => {
    expect(resetZoom(zoomedState).viewport).toEqual({ scale: 1, offset: { x: 0, y: 0 } });
  });
});
