import { screen } from "@testing-library/react-native";

import { deleteDrawingAtom } from "../../../../../src/atoms/drawingAtoms";
import {
  drawStroke,
  openNewDrawing,
  openSavedDrawing,
  pressControl,
  readCanvasCells,
  restartInStudio,
  saveWithName,
} from "../../../../helpers/editorScreen";
import { createFrame } from "../../../../helpers/editorState";
import { consumeErrorLogs } from "../../../../helpers/errorLogs";
import { listDrawings } from "../../../../helpers/gallery";
import { performAction, pressRow } from "../../../../helpers/renderApp";
import type { TestDevice } from "../../../../helpers/TestDevice";

it("continues a new drawing after process death", async () => {
  const device = await openNewDrawing();
  await drawStroke("3,4");
  await restartInStudio(device);

  await pressControl("Continue");

  expect(readCanvasCells()).toBe("3,4");
});

it.each([
  ["saved", ["Save drawing"]],
  ["undone", ["Undo"]],
  ["discarded", ["Close editor", "Discard"]],
])("offers no draft of changes that were %s", async (_title, labels) => {
  const device = await openSavedDrawing();
  await drawStroke("3,4");
  for (const label of labels) await pressControl(label);

  await restartInStudio(device);

  expect(screen.queryByText("Unsaved drawing")).toBeNull();
});

it("retains a draft that could not be read when its drawing is opened", async () => {
  const device = await openSavedDrawing();
  await drawStroke("3,4");
  device.phone.storage.shouldFailRead = (key) => key === "drafts";
  await restartInStudio(device);
  await pressRow("Sun");
  await pressControl("Close editor");
  consumeErrorLogs();
  device.phone.storage.shouldFailRead = () => false;

  await pressRow("Sun");

  expect(readCanvasCells()).toBe("3,4 6,6");
});

describe("a draft of a saved drawing", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await openSavedDrawing({ meta: { author: "Ada" } });
    await drawStroke("3,4");
    await restartInStudio(device);
  });

  it("is saved over that drawing", async () => {
    await pressControl("Continue");

    await pressControl("Save drawing");

    expect(listDrawings(device)).toMatchObject([{ frames: [createFrame("3,4 6,6")] }]);
  });

  it("is discarded after a confirmation", async () => {
    await pressControl("Discard unsaved drawing");
    await pressControl("Discard");

    await pressRow("Sun");

    expect(readCanvasCells()).toBe("6,6");
  });

  it("is restored when that drawing is opened", async () => {
    await pressRow("Sun");

    expect(readCanvasCells()).toBe("3,4 6,6");
  });

  it("is one undo step after that drawing", async () => {
    await pressRow("Sun");

    await pressControl("Undo");

    expect(readCanvasCells()).toBe("6,6");
  });

  it("survives discarding the changes to another drawing", async () => {
    await pressControl("New drawing");
    await drawStroke("8,8");
    await pressControl("Close editor");
    await pressControl("Discard");

    await pressControl("Continue");

    expect(readCanvasCells()).toBe("3,4 6,6");
  });

  it("survives beside the draft of another drawing", async () => {
    await pressControl("New drawing");
    await drawStroke("8,8");

    await restartInStudio(device);

    expect(screen.getByText("1 of 2 unsaved drawings")).toBeOnTheScreen();
  });

  it("can be saved after that drawing is deleted", async () => {
    const [{ id }] = listDrawings(device);
    await performAction(() => device.engine.store.set(deleteDrawingAtom, id));
    await pressControl("Continue");

    await saveWithName("Sun again");

    expect(listDrawings(device)).toMatchObject([
      { name: "Sun again", frames: [createFrame("3,4 6,6")], meta: { author: "Ada" } },
    ]);
  });
});
