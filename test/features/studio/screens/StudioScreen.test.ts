import { fireEvent, screen } from "@testing-library/react-native";

import { createDrawing, createSolidFrame } from "../../../helpers/drawings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { listCardNames, openGallery } from "../../../helpers/gallery";
import { advanceAppTime, pressButton, pressRow, renderApp } from "../../../helpers/renderApp";

it("lists the newest drawing first", async () => {
  await openGallery([
    createDrawing({ name: "Old", updatedAt: "2026-01-01T00:00:00.000Z" }),
    createDrawing({ name: "Recent", updatedAt: "2026-02-01T00:00:00.000Z" }),
  ]);

  expect(listCardNames()).toEqual(["Recent", "Old"]);
});

it("renders only the first rows of 500 drawings", async () => {
  await openGallery(Array.from({ length: 500 }, () => createDrawing({ size: 13 })));

  expect(listCardNames()).toHaveLength(8);
});

it("labels a card with its name, frame count, other size and author", async () => {
  const frames = [createSolidFrame(1, 13), createSolidFrame(2, 13)];

  await openGallery([createDrawing({ size: 13, frames, meta: { author: "<b>Ada</b>" } })]);

  expect(
    screen.getByRole("button", { name: "Sun, 2 frames · 13×13, by <b>Ada</b>" }),
  ).toBeOnTheScreen();
});

it.each([
  ["phone3", "New drawing", 25],
  ["phone4aPro", "New drawing", 13],
  ["phone3", "New 13×13 drawing", 13],
] as const)("on %s, %j opens the editor at size %i", async (model, label, size) => {
  await openGallery([], { model });

  await pressButton(label);

  expect(screen.getByLabelText(`Drawing grid, ${size} by ${size} dots`)).toBeOnTheScreen();
});

it("opens a card's drawing in the editor", async () => {
  await openGallery([createDrawing({ size: 13 })]);

  await pressRow("Sun");

  expect(screen.getByLabelText("Drawing grid, 13 by 13 dots")).toBeOnTheScreen();
});

it("opens the menu on a long press", async () => {
  await openGallery([createDrawing()]);

  fireEvent(screen.getByRole("button", { name: "Sun, Still" }), "longPress");
  await advanceAppTime();

  expect(screen.getByText("Drawing options")).toBeOnTheScreen();
});

it("shows a loading state until storage answers", async () => {
  const { phone } = await renderApp();
  phone.storage.getAllKeys = () => new Promise(() => undefined);

  await pressRow("Studio");

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("loads the drawings on a retry after a read error", async () => {
  const device = await openGallery([createDrawing()], {
    preparePhone: ({ storage }) => (storage.shouldFailRead = (key) => key.startsWith("drawing/")),
  });
  consumeErrorLogs();
  device.phone.storage.shouldFailRead = () => false;

  await pressButton("Try again");

  expect(listCardNames()).toEqual(["Sun"]);
});
