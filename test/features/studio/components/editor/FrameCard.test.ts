import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { openNewDrawing, openSavedDrawing, pressControl } from "../../../../helpers/editorScreen";
import { createFrame, formatCells } from "../../../../helpers/editorState";
import { listDrawings } from "../../../../helpers/gallery";
import { changeValue } from "../../../../helpers/renderApp";
import type { TestDevice } from "../../../../helpers/TestDevice";

const DEFAULT_WINDOW = Dimensions.get("window");

async function openSecondFrame() {
  const frames = [createFrame("1,6", 50), createFrame("2,6", 300), createFrame("3,6", 70)];
  const device = await openSavedDrawing({ frames });
  await pressControl("Frame 2");
  return device;
}

async function saveFrames(device: TestDevice) {
  await pressControl("Save drawing");
  return listDrawings(device)[0].frames;
}

it("shows the position, the total duration and the remaining frame count", async () => {
  await openSecondFrame();

  expect(screen.getByText("Frame 2 of 3")).toBeOnTheScreen();
  expect(screen.getByText("0.4 s · 21 more fit")).toBeOnTheScreen();
});

it.each([
  ["Move earlier", ["2,6", "1,6", "3,6"]],
  ["Move later", ["1,6", "3,6", "2,6"]],
  ["Clear frame", ["1,6", "", "3,6"]],
])("applies %p from the options sheet", async (label, expectedFrames) => {
  const device = await openSecondFrame();
  await pressControl("Frame options");

  await pressControl(label);

  expect((await saveFrames(device)).map(({ pixels }) => formatCells(pixels))).toEqual(
    expectedFrames,
  );
});

it("disables deleting the only frame", async () => {
  await openNewDrawing();

  expect(screen.getByLabelText("Delete frame")).toBeDisabled();
});

it("disables duplicating at 24 frames", async () => {
  await openSavedDrawing({ frames: new Array(24).fill(createFrame()) });

  expect(screen.getByLabelText("Duplicate frame")).toBeDisabled();
});

it.each([
  ["Longer frame", "350 ms"],
  ["Shorter frame", "250 ms"],
])("steps the duration with %p", async (label, expectedText) => {
  await openSecondFrame();

  await pressControl(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("applies the slider's duration to all frames", async () => {
  const device = await openSecondFrame();
  await pressControl("Frame options");
  await changeValue("Duration", 36);
  fireEvent(screen.getByLabelText("Duration"), "slidingComplete");

  await pressControl("Use 2000 ms for all frames");

  expect((await saveFrames(device)).map((frame) => frame.durationMs)).toEqual([2000, 2000, 2000]);
});

it("plays the animation in place of the grid", async () => {
  await openSecondFrame();

  await pressControl("Play");

  expect(screen.getByLabelText("Animation playing")).toBeOnTheScreen();
  expect(screen.getByLabelText("Stop")).toBeOnTheScreen();
});

describe("at 360x640", () => {
  beforeEach(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 360, height: 640 } }));
  afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

  it("omits the duplicate button from the card", async () => {
    await openNewDrawing();

    expect(screen.queryByLabelText("Duplicate frame")).toBeNull();
  });

  it("duplicates a frame from the options sheet", async () => {
    await openNewDrawing();

    await pressControl("Frame options");
    await pressControl("Duplicate frame");

    expect(screen.getByLabelText("Frame 2")).toBeChecked();
  });
});
