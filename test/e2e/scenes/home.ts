import { createDeviceScenes, type Scene } from "../helpers/scenes";

export const scenes: Scene[] = [
  ...createDeviceScenes({
    name: "home-fresh",
    openScene: (preview) => preview.getText("Pixel art").waitFor(),
  }),
  ...createDeviceScenes({
    name: "home-filled",
    hasSampleData: true,
    openScene: (preview) => preview.getText("4 active").waitFor(),
  }),
  {
    name: "home-all-off",
    async openScene(preview) {
      for (const toySwitch of await preview.app.getByRole("switch").all()) {
        await toySwitch.uncheck();
      }
      await preview.getText("Every toy is off").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "home-demo",
    async openScene(preview) {
      await preview.pressButton("Next toy");
      await preview.getText(/^Demo$/).waitFor();
    },
  },
  {
    name: "home-longest-name",
    async openScene(preview) {
      await preview.getButton("Next toy").click({ clickCount: 6, delay: 50 });
      await preview.app.getByLabel("The back of the phone, showing Canvas").waitFor();
    },
  },
  {
    name: "home-picker-directions",
    async openScene(preview) {
      await preview.setPanelSwitch("Has a toy picker", false);
      await preview.pressButton("Open toy picker");
      await preview.waitForHeading("Find the toy picker");
    },
  },
];
