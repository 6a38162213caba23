import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

async function startTimer(preview: Preview) {
  await preview.pressRow("Sand");
  await preview.pressButton("Start");
  await preview.pressPanelButton("+1 min");
  await preview.pressPanelButton("+1 min");
}

async function submitDuration(preview: Preview, text: string) {
  await preview.pressRow("Sand");
  await preview.pressRow("Exact time");
  await preview.app.getByRole("textbox", { name: "Minutes" }).fill(text);
  await preview.pressButton("Set");
}

export const scenes: Scene[] = [
  ...createDeviceScenes({ name: "sand-running", openScene: startTimer }),
  {
    name: "sand-no-sensor",
    device: "preview",
    hasAccelerometer: false,
    openScene: (preview) => preview.pressRow("Sand"),
  },
  { name: "sand-ready", openScene: (preview) => preview.pressRow("Sand") },
  {
    name: "sand-on-side",
    async openScene(preview) {
      await startTimer(preview);
      await preview.pressPanelButton("On its side");
      await preview.getText("Stand the phone upright").waitFor();
    },
  },
  {
    name: "sand-paused",
    device: "alwaysOn",
    async openScene(preview) {
      await startTimer(preview);
      await preview.pressButton("Pause");
    },
  },
  {
    name: "sand-done",
    async openScene(preview) {
      await startTimer(preview);
      await preview.pressPanelButton("+5 min");
      await preview.getText("Flip to go again").waitFor();
    },
  },
  {
    name: "sand-longest",
    async openScene(preview) {
      await preview.setPanelSwitch("Alarms and reminders", true);
      await submitDuration(preview, "120");
    },
  },
  { name: "sand-duration-error", openScene: (preview) => submitDuration(preview, "200") },
  {
    name: "sand-restart-dialog",
    async openScene(preview) {
      await startTimer(preview);
      await preview.selectOption("10");
    },
  },
];
