import { openDrawingPicker, uncheckAllDrawings } from "../helpers/canvas";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

export const scenes: Scene[] = [
  ...createDeviceScenes({
    name: "canvas-chosen",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressRow("Canvas");
      await preview.app.getByRole("radio").nth(1).click();
    },
  }),
  {
    name: "canvas-no-drawings",
    async openScene(preview) {
      await preview.pressRow("Canvas");
      await preview.getText("Make your first drawing").waitFor();
    },
  },
  {
    name: "canvas-none-chosen",
    device: "alwaysOn",
    hasSampleData: true,
    async openScene(preview) {
      await openDrawingPicker(preview);
      await uncheckAllDrawings(preview);
      await preview.pressButton("Done");
    },
  },
  {
    name: "canvas-scrolling",
    hasSampleData: true,
    async openScene(preview) {
      await openDrawingPicker(preview);
      await preview.app.getByRole("checkbox", { checked: false }).first().click();
      await preview.pressButton("Done");
    },
  },
  { name: "canvas-picker", hasSampleData: true, openScene: openDrawingPicker },
];
