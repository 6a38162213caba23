import { fireEvent, screen, within } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { ONION_SKIN_COLOR } from "../../../../../src/features/studio/components/editor/canvasStyle";
import { createSolidFrame } from "../../../../helpers/drawings";
import {
  drawStroke,
  fireTouches,
  getCanvas,
  openNewDrawing,
  openSavedDrawing,
  pressControl,
  readCanvasCells,
} from "../../../../helpers/editorScreen";
import { createFrame } from "../../../../helpers/editorState";
import { listLitPixels } from "../../../../helpers/frames";
import { pressRow, renderApp } from "../../../../helpers/renderApp";

it("previews a line while it is dragged", async () => {
  await openNewDrawing();
  await pressControl("Line");

  await fireTouches("down", "4,4");
  await fireTouches("move", "4,9");
  await fireTouches("move", "6,4");

  expect(readCanvasCells()).toBe("4,4 5,4 6,4");
});

it("paints the touched cell after the canvas is resized", async () => {
  await openNewDrawing();
  fireEvent(getCanvas(), "layout", { nativeEvent: { layout: { height: 300 } } });

  await drawStroke("2,9");

  expect(readCanvasCells()).toBe("2,9");
});

it("re-renders no control during a pointer move", async () => {
  await openNewDrawing();
  const getControlProps = () =>
    ["Pen", "Full", "Frame 1", "Frames", "Add frame", "Undo", "Mirror: off"].map(
      (label) => screen.getByLabelText(label).props,
    );
  const initialProps = getControlProps();

  await fireTouches("down", "4,4");
  await fireTouches("move", "8,8");

  expect(getControlProps().filter((props) => !initialProps.includes(props))).toHaveLength(0);
});

it("leaves no dot when the system cancels the touch", async () => {
  await openNewDrawing();

  await fireTouches("down", "0,6");
  await fireTouches("cancel", "0,6");

  expect(readCanvasCells()).toBe("");
});

it("offers to fit the grid only while it is zoomed", async () => {
  await openNewDrawing();
  await fireTouches("down", "5,6 7,6");
  await fireTouches("move", "4,6 8,6");

  await pressControl("Fit to screen");

  expect(screen.queryByLabelText("Fit to screen")).toBeNull();
});

it.each([
  ["vertical", 1, "M6 -1v14"],
  ["horizontal", 2, "M-1 6h14"],
])("shows a %s axis after %i presses of the mirror button", async (_axis, pressCount, pathData) => {
  await openNewDrawing();

  for (let count = 0; count < pressCount; count++) await pressControl(/^Mirror/);

  const paths = within(getCanvas()).UNSAFE_getAllByType(Path);
  expect(paths.find((path) => path.props.strokeDasharray).props.d).toBe(pathData);
});

describe("onion skin", () => {
  beforeEach(async () => {
    await openSavedDrawing({ frames: [createFrame("3,3"), createFrame("6,6")] });
    await pressControl("Frame 2");
  });

  it("shows the previous frame", () => {
    expect(readCanvasCells(ONION_SKIN_COLOR)).toBe("3,3");
  });

  it("can be switched off", async () => {
    await pressControl("Onion skin");

    expect(readCanvasCells(ONION_SKIN_COLOR)).toBe("");
  });
});

it("sends the unsaved frames to the matrix", async () => {
  const device = await openNewDrawing();
  await drawStroke("3,4");
  await pressControl("Add frame");

  await pressControl("Send to back");

  expect(device.overlays[0].clip.frames.map(listLitPixels)).toEqual([
    [{ x: 3, y: 4, level: 15 }],
    [],
  ]);
});

it("warns when a 25x25 drawing is sent to a 13x13 matrix", async () => {
  await openSavedDrawing({ size: 25, frames: [createSolidFrame(3)] });

  await pressControl("Send to back");

  expect(screen.getByText(/scaled down to 13×13/)).toBeOnTheScreen();
});

it("hides Send to back in preview mode", async () => {
  await renderApp({ model: "other" });
  await pressRow("Studio");

  await pressControl("New drawing");

  expect(getCanvas()).toHaveAccessibleName("Drawing grid, 25 by 25 dots");
  expect(screen.queryByLabelText("Send to back")).toBeNull();
});
