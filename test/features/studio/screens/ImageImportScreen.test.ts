import { screen } from "@testing-library/react-native";

import type { FakePhone } from "../../../../dev/fakes/createFakePhone";
import { createDrawing } from "../../../helpers/drawings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { formatRows } from "../../../helpers/frames";
import {
  importFile,
  listCardNames,
  listDrawings,
  openGallery,
  selectMenuItem,
} from "../../../helpers/gallery";
import { createGif, createGrayImage, createRingGif } from "../../../helpers/importFiles";
import {
  advanceAppTime,
  changeValue,
  performAction,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from "../../../helpers/renderApp";

/** Two black columns, two white ones, then light grey. */
function createPhotoFile({ files, imageDecoder }: FakePhone) {
  const file = files.createFile("Stripes.jpg", Uint8Array.of(0xff, 0xd8, 0xff));
  imageDecoder.imagesByUri.set(
    file.uri,
    createGrayImage(13, 13, (x) => [0, 0, 255, 255][x] ?? 207),
  );
  return file;
}

async function openPhoto() {
  const device = await openGallery([], { model: "phone4aPro" });
  device.phone.files.pickedFile = createPhotoFile(device.phone);
  await pressButton("Import");
  return device;
}

async function saveConversion() {
  await pressButton("Add to Studio");
  await pressButton("Save");
}

it("returns to the gallery with a drawing named after the photo", async () => {
  await openPhoto();

  await saveConversion();

  expect(listCardNames()).toEqual(["Stripes"]);
});

it.each([
  ["the defaults", async () => undefined, "..33222222222"],
  ["Invert", () => changeValue("Invert", true), "33..111111111"],
  ["Dither", () => changeValue("Dither", true), "..33232223222"],
  ["Contrast", () => changeValue("Contrast", 100), "..33333333333"],
  ["Fit inside", () => pressByRole("radio", "Fit inside"), "...33222222.."],
])("saves the result of %s", async (_title, changeOption, expectedRow) => {
  const device = await openPhoto();

  await changeOption();
  await saveConversion();

  expect(formatRows(listDrawings(device)[0].frames[0].pixels)[6]).toBe(expectedRow);
});

it("saves at the other size when that is selected", async () => {
  const device = await openPhoto();

  await pressByRole("radio", "25×25");
  await saveConversion();

  expect(listDrawings(device)[0].size).toBe(25);
});

it("warns when the selected size exceeds the matrix size", async () => {
  await openPhoto();

  await pressByRole("radio", "25×25");

  expect(screen.getByText(/scaled down to 13×13/)).toBeOnTheScreen();
});

it("saves nothing when the name dialog is cancelled", async () => {
  const device = await openPhoto();

  await pressButton("Add to Studio");
  await pressButton("Cancel");

  expect(listDrawings(device)).toEqual([]);
});

it("saves on a retry after a write error", async () => {
  const device = await openPhoto();
  device.phone.storage.shouldFailWrite = () => true;
  await saveConversion();
  consumeErrorLogs();
  device.phone.storage.shouldFailWrite = () => false;

  await pressButton("Save");

  expect(listCardNames()).toEqual(["Stripes"]);
});

it("saves a GIF with its delays, clamped to 50-2000 ms", async () => {
  const device = await openGallery();
  await importFile(
    device,
    "Blink.gif",
    createGif(
      1,
      1,
      [2, 30, 500].map((delay) => ({ pixels: [3], delay })),
    ),
  );

  await saveConversion();

  expect(listDrawings(device)[0].frames.map((frame) => frame.durationMs)).toEqual([50, 300, 2000]);
});

it("fits a GIF of 30 frames into 24 after asking", async () => {
  await importFile(await openGallery(), "Rings.gif", createRingGif(30, 10));

  await pressButton("Fit whole animation");

  expect(screen.getByText("24 frames")).toBeOnTheScreen();
});

it("stays in the gallery when decoding a GIF is cancelled", async () => {
  await importFile(await openGallery(), "Rings.gif", createRingGif(2, 320));

  await pressButton("Cancel");
  await advanceAppTime(10);

  expect(screen.getByRole("heading", { name: "Studio" })).toBeOnTheScreen();
});

it("ends in the gallery for a photo that started the app", async () => {
  await renderApp({ preparePhone: (phone) => phone.files.receiveFile(createPhotoFile(phone)) });

  await saveConversion();

  expect(listCardNames()).toEqual(["Stripes"]);
});

it("returns to an editor with unsaved changes after a photo from another app", async () => {
  const { phone } = await openGallery();
  await pressButton("New drawing");
  await pressButton("Add frame");

  await performAction(() => phone.files.receiveFile(createPhotoFile(phone)));
  await saveConversion();

  expect(screen.getByText("Frame 2 of 2")).toBeOnTheScreen();
});

it("hides an open sheet while a photo from another app is converted", async () => {
  const { phone } = await openGallery([createDrawing()]);
  await pressButton("Options for Sun");

  await performAction(() => phone.files.receiveFile(createPhotoFile(phone)));

  expect(screen.queryByText("Drawing options")).toBeNull();
});

it("retains the text of an open dialog after a photo from another app", async () => {
  const { phone } = await openGallery([createDrawing()]);
  await selectMenuItem("Sun", "Rename");
  await typeText("Name", "Sunrise");

  await performAction(() => phone.files.receiveFile(createPhotoFile(phone)));
  await saveConversion();

  expect(screen.getByDisplayValue("Sunrise")).toBeOnTheScreen();
});
