import { expect } from "@playwright/test";
import { GifReader } from "omggif";

import { SAMPLE_DRAWINGS } from "../../dev/sampleData/drawings";
import { createDrawingJson, createLandscapePng, createRingGif } from "../helpers/importFiles";
import { getMenuButtons, importFile, receiveFile, shareDrawing } from "./helpers/gallery";
import { type Preview, type PreviewOptions, test } from "./helpers/preview";

const COMET_FILE = {
  name: "Comet_animation_data.json",
  content: createDrawingJson(3, { meta: { author: "Ada" } }),
};

async function openGallery(preview: Preview, options?: PreviewOptions) {
  await preview.openApp(options);
  await preview.pressRow("Studio");
}

test("acceptance: a fresh install has an empty gallery", async ({ preview }) => {
  await openGallery(preview);

  await expect(preview.getText("No drawings yet. Tap + to create one.")).toBeVisible();
  await expect(getMenuButtons(preview)).toHaveCount(0);
});

test("acceptance: a bad import shows an error and adds no drawing", async ({ preview }) => {
  await openGallery(preview, { hasSampleData: true });

  await importFile(preview, { name: "notes.txt", content: "Buy milk" });

  await expect(preview.getText("This file could not be read")).toBeVisible();
  await expect(getMenuButtons(preview)).toHaveCount(SAMPLE_DRAWINGS.length);
});

test("imports a file that Dotling has shared, with its author", async ({ preview }) => {
  await openGallery(preview);
  await importFile(preview, COMET_FILE);
  const sharedFile = await shareDrawing(preview, "Comet", "Share file");

  await importFile(preview, sharedFile);

  await expect(preview.getButton("Comet, 3 frames, by Ada")).toHaveCount(2);
});

test("adds a file from another app after asking", async ({ preview }) => {
  await preview.openApp();

  await receiveFile(preview, COMET_FILE);
  await preview.pressButton("Add to Studio");

  await expect(preview.getButton("Comet, 3 frames, by Ada")).toBeVisible();
});

test("imports an animated GIF", async ({ preview }) => {
  await openGallery(preview);

  await importFile(preview, { name: "Rings.gif", content: createRingGif(12, 200) });
  await preview.pressButton("Add to Studio");
  await preview.pressButton("Save");

  await expect(preview.getButton("Rings, 12 frames")).toBeVisible();
});

test("imports a photo", async ({ preview }) => {
  await openGallery(preview);

  await importFile(preview, { name: "Hills.png", content: createLandscapePng() });
  await preview.pressButton("Add to Studio");
  await preview.pressButton("Save");

  await expect(preview.getButton("Hills, Still")).toBeVisible();
});

test("shares a drawing as an animated GIF", async ({ preview }) => {
  await openGallery(preview);
  await importFile(preview, COMET_FILE);

  const { name, content } = await shareDrawing(preview, "Comet", "Share as GIF");

  expect([name, new GifReader(content).numFrames()]).toEqual(["Comet.gif", 3]);
});
