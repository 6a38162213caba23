import { SAMPLE_DRAWINGS } from "../../../dev/sampleData/drawings";
import { createJsonFile } from "../../../src/features/studio/logic/exportFiles";
import { createDrawingJson, createLandscapePng, createRingGif } from "../../helpers/importFiles";
import { importFile, receiveFile, selectMenuItem } from "../helpers/gallery";
import type { Preview } from "../helpers/preview";
import type { Scene } from "../helpers/scenes";

const [SAMPLE_DRAWING] = SAMPLE_DRAWINGS;
const LONGEST_NAME = "Wonderful Wombats Wandering Homewards WW";
const LONGEST_TEXT_FILE = createJsonFile({
  ...SAMPLE_DRAWING,
  name: LONGEST_NAME,
  meta: { author: "Maximiliana Wolkenstein-Montgomery" },
});

/** A scene whose steps start in the gallery, by default with sample data. */
function createGalleryScene({ openScene, ...scene }: Partial<Scene> & { name: string }): Scene {
  return {
    hasSampleData: true,
    ...scene,
    async openScene(preview) {
      await preview.pressRow("Studio");
      await openScene?.(preview);
    },
  };
}

function createImportScene(
  name: string,
  fileName: string,
  createContent: () => string | Uint8Array,
  heading: string,
) {
  return createGalleryScene({
    name,
    async openScene(preview) {
      await importFile(preview, { name: fileName, content: createContent() });
      await preview.waitForHeading(heading);
    },
  });
}

/** Drops the 1 ms timers on which a long task resumes, after the first few. */
function suspendLongTasks(preview: Preview) {
  return preview.app.locator("body").evaluate(() => {
    const startTimer = window.setTimeout;
    let remainingCount = 4;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        delayMs === 1 && remainingCount-- <= 0 ? 0 : startTimer(handler, delayMs),
    });
  });
}

function failStorageReads(preview: Preview) {
  return preview.app.locator("body").evaluate(() => {
    // The app logs the injected error, which would otherwise fail the scene.
    console.error = () => undefined;
    IDBDatabase.prototype.transaction = () => {
      throw new Error("Injected read error");
    };
  });
}

function suspendKeyListing(preview: Preview) {
  return preview.app.locator("body").evaluate(() => {
    IDBObjectStore.prototype.getAllKeys = () => new Promise(() => undefined) as never;
  });
}

export const scenes: Scene[] = [
  createGalleryScene({ name: "gallery-empty", hasSampleData: false }),
  createGalleryScene({ name: "gallery-filled" }),
  {
    name: "gallery-loading",
    async openScene(preview) {
      await suspendKeyListing(preview);
      await preview.pressRow("Studio");
      await preview.app.getByLabel("Loading").waitFor();
    },
  },
  {
    name: "gallery-read-error",
    async openScene(preview) {
      await failStorageReads(preview);
      await preview.pressRow("Studio");
      await preview.waitForHeading("Your drawings could not be loaded");
    },
  },
  createGalleryScene({
    name: "gallery-longest-text",
    device: "alwaysOn",
    openScene: (preview) => importFile(preview, LONGEST_TEXT_FILE),
  }),
  createGalleryScene({
    name: "gallery-menu",
    openScene: (preview) => preview.pressButton(`Options for ${SAMPLE_DRAWING.name}`),
  }),
  createGalleryScene({
    name: "gallery-menu-longest-text",
    device: "alwaysOn",
    async openScene(preview) {
      await importFile(preview, LONGEST_TEXT_FILE);
      await preview.pressButton(`Options for ${LONGEST_NAME}`);
    },
  }),
  createGalleryScene({
    name: "gallery-rename",
    openScene: (preview) => selectMenuItem(preview, SAMPLE_DRAWING.name, "Rename"),
  }),
  createGalleryScene({
    name: "gallery-delete",
    openScene: (preview) => selectMenuItem(preview, SAMPLE_DRAWING.name, "Delete"),
  }),
  createGalleryScene({
    name: "gallery-gif-progress",
    async openScene(preview) {
      await suspendLongTasks(preview);
      await selectMenuItem(preview, SAMPLE_DRAWING.name, "Share as GIF");
      await preview.waitForHeading("Making your GIF");
    },
  }),
  createImportScene("import-error", "notes.txt", () => "Buy milk", "This file could not be read"),
  createImportScene(
    "import-frame-limit",
    "Long.json",
    () => createDrawingJson(120),
    "This animation has 120 frames",
  ),
  createImportScene("import-photo", "Hills.png", createLandscapePng, "Import"),
  createGalleryScene({
    name: "import-photo-scaled-down",
    device: "alwaysOn",
    async openScene(preview) {
      await importFile(preview, { name: "Hills.png", content: createLandscapePng() });
      await preview.selectOption("25×25");
    },
  }),
  createGalleryScene({
    name: "import-gif-progress",
    async openScene(preview) {
      await suspendLongTasks(preview);
      await importFile(preview, { name: "Rings.gif", content: createRingGif(12, 320) });
      await preview.waitForHeading("Turning the GIF into dots");
    },
  }),
  createImportScene("import-gif", "Rings.gif", () => createRingGif(12, 200), "Import"),
  {
    name: "import-from-other-app",
    async openScene(preview) {
      await receiveFile(preview, LONGEST_TEXT_FILE);
      await preview.waitForHeading("Add this drawing?");
    },
  },
];
