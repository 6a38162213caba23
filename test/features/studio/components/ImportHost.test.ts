import { screen } from "@testing-library/react-native";

import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { listLitPixels } from "../../../helpers/frames";
import {
  importFile,
  listCardNames,
  listDrawings,
  openGallery,
  receiveFile,
} from "../../../helpers/gallery";
import { createDrawingJson, createRingGif } from "../../../helpers/importFiles";
import { advanceAppTime, pressButton, renderApp } from "../../../helpers/renderApp";

describe("from the picker", () => {
  it("adds a drawing with the file's name and author", async () => {
    const device = await openGallery();

    await importFile(
      device,
      "Comet_animation_data.json",
      createDrawingJson(24, { meta: { author: "Ada" } }),
    );

    expect(screen.getByRole("button", { name: "Comet, 24 frames, by Ada" })).toBeOnTheScreen();
  });

  it("adds a separate drawing for each import of one file", async () => {
    const device = await openGallery();

    await importFile(device, "Comet.json", createDrawingJson());
    await pressButton("Import");

    expect(listCardNames()).toEqual(["Comet", "Comet"]);
  });

  it("uses a default name for a file without one", async () => {
    await importFile(await openGallery(), "_data.json", createDrawingJson());

    expect(listCardNames()).toEqual(["Imported drawing"]);
  });

  it("shows no error when the picker is cancelled", async () => {
    await openGallery();

    await pressButton("Import");

    expect(screen.queryByText(/could not/)).toBeNull();
  });

  it("saves on a retry after a write error", async () => {
    const device = await openGallery();
    device.phone.storage.shouldFailWrite = () => true;
    await importFile(device, "Comet.json", createDrawingJson());
    consumeErrorLogs();
    device.phone.storage.shouldFailWrite = () => false;

    await pressButton("Add to Studio");

    expect(listCardNames()).toEqual(["Comet"]);
  });

  it("saves nothing when a slow read is cancelled", async () => {
    const device = await openGallery();
    device.phone.files.readText = () =>
      new Promise((resolve) => setTimeout(resolve, 300, createDrawingJson()));
    await importFile(device, "Comet.json", createDrawingJson());
    await advanceAppTime(200);

    await pressButton("Cancel");
    await advanceAppTime(100);

    expect(listDrawings(device)).toEqual([]);
  });
});

describe("errors", () => {
  it.each([
    ["a backup", '{"format":"dotling.backup"}', /^It is a Dotling backup/],
    ["a Lottie file", '{"v":"5.7.4"}', /^It is a Lottie animation/],
    [
      "a short frame",
      '{"frames":[{"p":[0,0]}]}',
      /^Frame 1 has the wrong number of dots: 2 instead of 489/,
    ],
    [
      "a 9 MiB GIF",
      Buffer.alloc(9 * 1024 * 1024, "GIF89a"),
      "It is 9 MB, and the limit for this kind of file is 8 MB.",
    ],
    ["a truncated GIF", createRingGif(2).subarray(0, -1), /^The picture is damaged or cut short/],
    [
      "an undecodable PNG",
      Buffer.from("\x89PNG", "latin1"),
      /^The picture is damaged or cut short/,
    ],
  ])("names the cause for %s", async (_title, content, expectedCause) => {
    await importFile(await openGallery(), "file", content);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it.each(["pickFile", "readBytes"] as const)("reports a failure of %s", async (methodName) => {
    const device = await openGallery();
    device.phone.files[methodName] = () => Promise.reject(new Error("Injected file error"));

    await importFile(device, "Comet.json", createDrawingJson());

    consumeErrorLogs();
    expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
  });
});

describe("more than 24 frames", () => {
  it.each([
    ["Keep the first 24", 24],
    ["Fit whole animation", 47],
  ])("%j ends on frame %i of 48", async (answer, expectedFrameNumber) => {
    const device = await openGallery();
    await importFile(device, "Long.json", createDrawingJson(48));

    await pressButton(answer);

    expect(listLitPixels(listDrawings(device)[0].frames[23].pixels)).toHaveLength(
      expectedFrameNumber,
    );
  });

  it("saves nothing when the question is cancelled", async () => {
    const device = await openGallery();
    await importFile(device, "Long.json", createDrawingJson(25));

    await pressButton("Cancel");

    expect(listDrawings(device)).toEqual([]);
  });
});

describe("from another app", () => {
  it("asks about a file that arrived before the app started", async () => {
    await renderApp({
      preparePhone: ({ files }) =>
        files.receiveFile(files.createFile("Comet.json", createDrawingJson())),
    });

    expect(screen.getByText("Add this drawing?")).toBeOnTheScreen();
  });

  it("opens the gallery with the drawing once it is confirmed", async () => {
    await receiveFile(await renderApp(), "Comet.json", createDrawingJson());

    await pressButton("Add to Studio");

    expect(listCardNames()).toEqual(["Comet"]);
  });

  it("saves nothing when it is declined", async () => {
    const device = await renderApp();
    await receiveFile(device, "Comet.json", createDrawingJson());

    await pressButton("Cancel");

    expect(listDrawings(device)).toEqual([]);
  });

  it("replaces an unanswered file with a newer one", async () => {
    const device = await renderApp();
    await receiveFile(device, "Comet.json", createDrawingJson());

    await receiveFile(device, "Moon.json", createDrawingJson());
    await pressButton("Add to Studio");

    expect(listCardNames()).toEqual(["Moon"]);
  });

  it("leaves an editor with unsaved changes open", async () => {
    const device = await openGallery();
    await pressButton("New drawing");
    await pressButton("Add frame");

    await receiveFile(device, "Comet.json", createDrawingJson());
    await pressButton("Add to Studio");

    expect(screen.getByText("Frame 2 of 2")).toBeOnTheScreen();
  });
});
