import { openDevicesTab, pressSectionButton } from "../helpers/alerts";
import type { Preview } from "../helpers/preview";
import type { Scene } from "../helpers/scenes";

function createStateScene(name: string, preparePhone: (preview: Preview) => Promise<void>): Scene {
  return {
    name: `alerts-devices-${name}`,
    async openScene(preview) {
      await preview.setPanelSwitch("Nearby devices", true);
      await preparePhone(preview);
      await openDevicesTab(preview);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: "alerts-devices-denied",
    async openScene(preview) {
      await openDevicesTab(preview);
      await preview.pressButton("Allow");
      await preview.pressSystemButton("Deny");
      await preview.getButton("Open settings").waitFor();
    },
  },
  createStateScene("off", (preview) => preview.setPanelSwitch("Bluetooth on", false)),
  createStateScene("empty", (preview) => preview.setPanelSwitch("Devices paired", false)),
  createStateScene("loading", (preview) => pressSectionButton(preview, "Bluetooth", "Slow")),
  createStateScene("error", (preview) => pressSectionButton(preview, "Bluetooth", "Failing")),
  {
    name: "alerts-devices-filled",
    hasSampleData: true,
    async openScene(preview) {
      await openDevicesTab(preview);
      await preview.getButton("Test Earbuds").waitFor();
    },
  },
  {
    name: "alerts-devices-picker",
    hasSampleData: true,
    async openScene(preview) {
      await openDevicesTab(preview);
      await preview.pressRow("Family car");
      await preview.waitForHeading("Built in");
    },
  },
];
