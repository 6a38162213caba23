import { screen } from "@testing-library/react-native";

import { createDrawing } from "../../../helpers/drawings";
import {
  changeValue,
  openApp,
  performAction,
  pressButton,
  pressByRole,
  pressRow,
} from "../../../helpers/renderApp";
import { DIM, FULL, MID, startCanvasDevice } from "../canvasDevice";

async function openCanvas(options?: Parameters<typeof startCanvasDevice>[0]) {
  const device = await startCanvasDevice(options);
  await openApp(device);
  await pressRow("Canvas");
  return device;
}

it("leads to Studio when there are no drawings", async () => {
  await openCanvas({ storedDrawings: [] });

  await pressButton("Open Studio");

  expect(screen.getByRole("heading", { name: "Studio" })).toBeOnTheScreen();
});

it("numbers the drawings in the order in which they are chosen", async () => {
  await openCanvas({ chosenDrawings: [] });
  await pressRow("Choose drawings");

  await pressByRole("checkbox", "Full");
  await pressByRole("checkbox", "Dim");
  await pressButton("Done");

  expect(screen.getByRole("radio", { name: "Full, 1" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Dim, 2" })).toBeOnTheScreen();
});

it("renumbers the later drawings when one is unchecked", async () => {
  await openCanvas();
  await pressRow("Choose drawings");

  await pressByRole("checkbox", "Dim, 1");

  expect(screen.getByRole("checkbox", { name: "Full, 2" })).toBeChecked();
});

it("starts from the first drawing after the selection changes", async () => {
  await openCanvas({ chosenDrawings: [DIM, MID] });
  await pressButton("Next");
  await pressRow("Choose drawings");

  await pressByRole("checkbox", "Full");
  await pressButton("Done");

  expect(screen.getByText("Drawing 1 of 3")).toBeOnTheScreen();
});

it.each([
  ["Earlier", [MID.id, DIM.id, FULL.id]],
  ["Later", [DIM.id, FULL.id, MID.id]],
  ["Remove", [DIM.id, FULL.id]],
])("applies %s to the selected drawing", async (label, expectedIds) => {
  const device = await openCanvas();
  await pressByRole("radio", "Mid, 2");

  await pressButton(label);

  expect(device.getSettings("canvas").drawingIds).toEqual(expectedIds);
});

it.each([
  ["Next", "phone3", "Drawing 2 of 3"],
  ["Previous", "phone4aPro", "Drawing 3 of 3"],
] as const)("skips with %s on %s", async (label, model, expectedText) => {
  await openCanvas({ model });

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("skips from the previewed drawing while Phone (3) has an always-on binding", async () => {
  const device = await openCanvas();
  await performAction(() => device.bindToy("canvas", { isAlwaysOn: true }));
  await performAction(() => device.phone.toyHost.sendEvent("alwaysOnTick"));
  await pressByRole("radio", "Dim, 1");
  await performAction(() => device.phone.scheduler.skipTime(12_000));

  await pressButton("Next");

  expect(screen.getByText("Drawing 3 of 3")).toBeOnTheScreen();
});

it("saves the duration", async () => {
  const device = await openCanvas();

  await changeValue("Show each for", 60);

  expect(device.getSettings("canvas").secondsPerDrawing).toBe(60);
});

it("keeps the current drawing when the duration changes", async () => {
  const device = await openCanvas();
  await performAction(() => device.phone.scheduler.skipTime(12_000));

  await changeValue("Show each for", 60);

  expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen();
});

it("warns that a chosen drawing is scaled down", async () => {
  await openCanvas({ model: "phone4aPro" });

  expect(screen.getByText(/25×25 drawings are scaled down to 13×13/)).toBeOnTheScreen();
});

it("renders only the first tiles of 500 chosen drawings", async () => {
  await openCanvas({ storedDrawings: Array.from({ length: 500 }, () => createDrawing()) });

  expect(screen.getAllByRole("radio")).toHaveLength(4);
});
