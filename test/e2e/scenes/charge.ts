import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

async function openAnimationPicker(preview: Preview) {
  await preview.pressRow("Charge");
  await preview.pressRow("Plug-in animation");
  await preview.waitForHeading("Built in");
}

export const scenes: Scene[] = [
  ...createDeviceScenes({
    name: "charge",
    async openScene(preview) {
      await preview.pressRow("Charge");
      await preview.getText("72% · On battery").waitFor();
    },
  }),
  {
    name: "charge-sent",
    async openScene(preview) {
      await preview.setPanelSwitch("Plugged in", true);
      await preview.pressRow("Charge");
      await preview.pressButton("Send to back");
    },
  },
  { name: "charge-animation-picker-empty", openScene: openAnimationPicker },
  {
    name: "charge-animation-picker-scaled",
    device: "alwaysOn",
    hasSampleData: true,
    openScene: openAnimationPicker,
  },
  {
    name: "charge-banner",
    device: "preview",
    async openScene(preview) {
      await preview.setPanelSwitch("Plugged in", true);
      await preview.panel.getByLabel("Level").fill("80");
      await preview.getText("Charging is done").waitFor();
    },
  },
];
