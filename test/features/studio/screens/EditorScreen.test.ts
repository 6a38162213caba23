import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { deleteDrawingAtom } from "../../../../src/atoms/drawingAtoms";
import {
  drawStroke,
  openNewDrawing,
  openSavedDrawing,
  pressControl,
  readCanvasCells,
  restartInStudio,
  saveWithName,
} from "../../../helpers/editorScreen";
import { createFrame } from "../../../helpers/editorState";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { listDrawings } from "../../../helpers/gallery";
import { performAction } from "../../../helpers/renderApp";

const SAVE_ERROR_TEXT = "The drawing could not be saved. The phone's storage may be full.";

it("redoes an undone stroke", async () => {
  await openNewDrawing();
  await drawStroke("3,4 4,4");
  await pressControl("Undo");

  await pressControl("Redo");

  expect(readCanvasCells()).toBe("3,4 4,4");
});

it("returns to the gallery when the drawing is deleted as it opens", async () => {
  const device = await openSavedDrawing();
  await pressControl("Close editor");

  await performAction(async () => {
    await device.engine.store.set(deleteDrawingAtom, listDrawings(device)[0].id);
    fireEvent.press(screen.getByLabelText(/^Sun/));
  });

  expect(screen.getByText("This drawing could not be opened")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Studio" })).toBeOnTheScreen();
});

describe("saving", () => {
  it("stores nothing when the name dialog is cancelled", async () => {
    const device = await openNewDrawing();
    await pressControl("Save drawing");

    await pressControl("Cancel");

    expect(screen.queryByText("Name your drawing")).toBeNull();
    expect(listDrawings(device)).toEqual([]);
  });

  it("stores a new drawing under the typed name", async () => {
    const device = await openNewDrawing();
    await drawStroke("3,4");

    await saveWithName(" Speck ");

    await restartInStudio(device);
    expect(listDrawings(device)).toMatchObject([
      { name: "Speck", size: 13, frames: [createFrame("3,4")] },
    ]);
  });

  it("asks for a name only the first time", async () => {
    const device = await openNewDrawing();
    await saveWithName("Speck");
    await drawStroke("3,4");

    await pressControl("Save drawing");

    expect(listDrawings(device)).toMatchObject([{ name: "Speck", frames: [createFrame("3,4")] }]);
  });

  it("changes only the frames and updatedAt of an imported drawing", async () => {
    const device = await openSavedDrawing({ meta: { author: "Ada", postId: 7, licence: "CC0" } });
    const [drawing] = listDrawings(device);
    await drawStroke("3,4");

    await pressControl("Save drawing");

    expect(listDrawings(device)).toEqual([
      { ...drawing, frames: [createFrame("3,4 6,6")], updatedAt: "2026-06-21T10:09:00.000Z" },
    ]);
  });

  describe("after a write error", () => {
    beforeEach(async () => {
      const device = await openSavedDrawing();
      await drawStroke("3,4");
      device.phone.storage.shouldFailWrite = () => true;
      await pressControl("Save drawing");
      consumeErrorLogs();
    });

    it("shows the error", () => {
      expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    });

    it("retains the unsaved pixels", () => {
      expect(readCanvasCells()).toBe("3,4 6,6");
    });

    it("leaves Save enabled", () => {
      expect(screen.getByLabelText("Save drawing")).toBeEnabled();
    });
  });

  it("reports a draft that could not be written", async () => {
    const device = await openNewDrawing();
    device.phone.storage.shouldFailWrite = () => true;

    await drawStroke("3,4");

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    expect(consumeErrorLogs()).toHaveLength(1);
  });
});

describe("leaving", () => {
  it("does not ask without unsaved changes", async () => {
    await openNewDrawing();

    await pressControl("Close editor");

    expect(screen.getByRole("heading", { name: "Studio" })).toBeOnTheScreen();
  });

  it("asks on the system back gesture", async () => {
    await openNewDrawing();
    await drawStroke("3,4");

    await performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  it("retains the changes on Keep editing", async () => {
    await openNewDrawing();
    await drawStroke("3,4");
    await pressControl("Close editor");

    await pressControl("Keep editing");

    expect(readCanvasCells()).toBe("3,4");
  });

  it("returns to the unchanged gallery on Discard", async () => {
    const device = await openSavedDrawing();
    await drawStroke("3,4");
    await pressControl("Close editor");

    await pressControl("Discard");

    expect(screen.getByRole("heading", { name: "Studio" })).toBeOnTheScreen();
    expect(listDrawings(device)[0].frames).toEqual([createFrame("6,6")]);
  });
});
