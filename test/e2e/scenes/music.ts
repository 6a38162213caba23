import { createDeviceScenes, type Scene } from "../helpers/scenes";

export const scenes: Scene[] = [
  ...createDeviceScenes({ name: "music", openScene: (preview) => preview.pressRow("Music") }),
  {
    name: "music-sound",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressRow("Music");
      await preview.getText("Moving to your music").waitFor();
    },
  },
  {
    name: "music-silence",
    hasSampleData: true,
    async openScene(preview) {
      await preview.panel.getByText("Silence").click();
      await preview.pressRow("Music");
      await preview.getText("All quiet").waitFor();
    },
  },
  {
    name: "music-denied",
    async openScene(preview) {
      await preview.pressRow("Music");
      await preview.pressButton("Allow");
      await preview.pressSystemButton("Deny");
      await preview.getButton("Open settings").waitFor();
    },
  },
];
