import { openEditor, saveNewDrawing } from "../helpers/editor";
import type { Preview } from "../helpers/preview";
import type { Scene } from "../helpers/scenes";

const LONGEST_NAME = "Wonderful midsummer meadow with mushroom";

async function typeText(preview: Preview, text: string) {
  await openEditor(preview);
  await preview.selectOption("Text");
  await preview.app.getByLabel("Your text").fill(text);
}

export const scenes: Scene[] = [
  { name: "editor-new", openScene: (preview) => openEditor(preview) },
  { name: "editor-new-preview", device: "preview", openScene: (preview) => openEditor(preview) },
  {
    name: "editor-alwaysOn",
    device: "alwaysOn",
    async openScene(preview) {
      const editor = await openEditor(preview, { size: 13 });
      await preview.selectOption("Circle");
      await editor.drawStroke("6,6 10,6");
      await preview.selectOption("Fill");
      await preview.selectOption("Dim");
      await editor.drawStroke("6,6");
      await preview.pressButton("Mirror: off");
      await preview.pressButton("Mirror: horizontal");
    },
  },
  {
    name: "editor-animation",
    hasSampleData: true,
    async openScene(preview) {
      await openEditor(preview, { name: "Lift-off" });
      await preview.selectOption("Frame 3");
      await preview.pressButton("Mirror: off");
    },
  },
  {
    name: "editor-playing",
    hasSampleData: true,
    async openScene(preview) {
      await openEditor(preview, { name: "Lift-off" });
      await preview.pressButton("Play");
    },
  },
  {
    name: "editor-zoomed",
    hasSampleData: true,
    async openScene(preview) {
      const editor = await openEditor(preview, { name: "Lift-off" });
      await editor.pinchOpen();
      await preview.getButton("Fit to screen").waitFor();
    },
  },
  {
    name: "editor-frame-options",
    hasSampleData: true,
    async openScene(preview) {
      await openEditor(preview, { name: "Lift-off" });
      await preview.pressButton("Frame options");
    },
  },
  {
    name: "editor-frame-limit",
    async openScene(preview) {
      await typeText(preview, "hi!");
      await preview.pressButton("Add");
      for (let count = 1; count < 24; count++) await preview.pressButton("Duplicate frame");
      await saveNewDrawing(preview, LONGEST_NAME);
    },
  },
  { name: "editor-text-unsupported", openScene: (preview) => typeText(preview, "me@5") },
  {
    name: "editor-text-draggable",
    async openScene(preview) {
      await typeText(preview, "hello");
      await preview.pressButton("Add");
    },
  },
  {
    name: "editor-name-dialog",
    async openScene(preview) {
      await openEditor(preview);
      await preview.pressButton("Save drawing");
    },
  },
  {
    name: "editor-discard-dialog",
    async openScene(preview) {
      await openEditor(preview);
      await preview.pressButton("Add frame");
      await preview.pressButton("Close editor");
    },
  },
  {
    name: "editor-draft-notice",
    hasSampleData: true,
    async openScene(preview) {
      const editor = await openEditor(preview, { name: "Lift-off" });
      await editor.drawStroke("5,20 19,20");
      await preview.reloadApp();
      await preview.pressRow("Studio");
      await preview.getButton("Continue").waitFor();
    },
  },
];
