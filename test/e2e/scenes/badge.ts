import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

async function typeNewBadge(preview: Preview, text: string) {
  await preview.pressRow("Badge");
  await preview.pressRow("New badge");
  await preview.app.getByRole("textbox", { name: "Message" }).fill(text);
}

async function openDrawingPicker(preview: Preview) {
  await typeNewBadge(preview, "lift off");
  await preview.pressRow("Icon from Studio");
  await preview.waitForHeading("Your drawings");
}

export const scenes: Scene[] = [
  ...createDeviceScenes({ name: "badge", openScene: (preview) => preview.pressRow("Badge") }),
  {
    name: "badge-longest",
    hasSampleData: true,
    async openScene(preview) {
      await typeNewBadge(preview, "W".repeat(24));
      await preview.selectOption("Focus");
      await preview.pressButton("Save");
      await preview.waitForHeading("Presets");
    },
  },
  { name: "badge-editor-empty", openScene: (preview) => typeNewBadge(preview, "") },
  {
    name: "badge-editor-invalid",
    device: "alwaysOn",
    openScene: (preview) => typeNewBadge(preview, "BACK @ 5"),
  },
  { name: "badge-editor-no-drawings", openScene: openDrawingPicker },
  {
    name: "badge-editor-drawing",
    hasSampleData: true,
    async openScene(preview) {
      await openDrawingPicker(preview);
      await preview.app.getByRole("radio").last().click();
    },
  },
  {
    name: "badge-editor-discard",
    async openScene(preview) {
      await typeNewBadge(preview, "lunch");
      await preview.pressButton("Back");
    },
  },
  {
    name: "badge-editor-delete",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressRow("Badge");
      await preview.pressButton("Edit SAY HELLO");
      await preview.pressButton("Delete badge");
    },
  },
];
