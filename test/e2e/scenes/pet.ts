import { getNameField, openPetScreen, skipHours } from "../helpers/pet";
import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

async function openTimePicker(preview: Preview, { uses24HourClock = true } = {}) {
  await openPetScreen(preview);
  await preview.setPanelSwitch("24-hour clock", uses24HourClock);
  await preview.pressRow("Bedtime");
  await preview.getButton("Save").waitFor();
}

export const scenes: Scene[] = [
  ...createDeviceScenes({ name: "pet", openScene: openPetScreen }),
  { name: "pet-asleep", openScene: (preview) => openPetScreen(preview, 2) },
  {
    name: "pet-bored",
    device: "alwaysOn",
    async openScene(preview) {
      await openPetScreen(preview);
      await skipHours(preview, 4);
      await preview.getText("Mochi is bored").waitFor();
    },
  },
  { name: "pet-no-sensor", device: "preview", hasAccelerometer: false, openScene: openPetScreen },
  {
    name: "pet-name-too-long",
    async openScene(preview) {
      await openPetScreen(preview);
      await getNameField(preview).fill("W".repeat(20));
      await getNameField(preview).fill("W".repeat(21));
      await preview.getText("Use 20 characters or fewer").waitFor();
    },
  },
  { name: "pet-time-dial", openScene: openTimePicker },
  {
    name: "pet-time-12-hour",
    openScene: (preview) => openTimePicker(preview, { uses24HourClock: false }),
  },
  {
    name: "pet-time-invalid",
    async openScene(preview) {
      await openTimePicker(preview);
      await preview.pressButton("Type the time");
      await preview.app.getByRole("textbox", { name: "Time" }).fill("25:00");
      await preview.pressButton("Save");
    },
  },
];
