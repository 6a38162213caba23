import {
  grantContactPermissions,
  openContactPicker,
  pressSectionButton,
  searchContacts,
} from "../helpers/alerts";
import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

const LONGEST_NAME = "Maximilian Featherstonehaugh-Cholmondeley";

async function addLongestName(preview: Preview) {
  await openContactPicker(preview);
  await preview.pressRow(LONGEST_NAME);
  await preview.waitForHeading(LONGEST_NAME);
  await preview.getText("Alert added").waitFor({ state: "hidden" });
}

function createPickerScene(name: string, addressBookOption: string): Scene {
  return {
    name: `alerts-picker-${name}`,
    hasSampleData: true,
    async openScene(preview) {
      await pressSectionButton(preview, "Address book", addressBookOption);
      await openContactPicker(preview);
      await preview.waitForHeading("Add contact");
    },
  };
}

export const scenes: Scene[] = [
  {
    name: "alerts-contacts-permission",
    device: "preview",
    async openScene(preview) {
      await preview.pressRow("Alerts");
      await preview.waitForHeading("Permission needed");
    },
  },
  {
    name: "alerts-contacts-denied",
    hasSampleData: true,
    async openScene(preview) {
      await preview.setPanelSwitch("Call logs", false);
      await preview.pressRow("Alerts");
      await preview.pressButton("Allow");
      await preview.pressSystemButton("Deny");
      await preview.getButton("Open settings").waitFor();
    },
  },
  {
    name: "alerts-contacts-loading",
    async openScene(preview) {
      await grantContactPermissions(preview);
      await pressSectionButton(preview, "Address book", "Slow");
      await preview.pressRow("Alerts");
      await preview.app.getByLabel("Loading").waitFor();
    },
  },
  {
    name: "alerts-contacts-empty",
    async openScene(preview) {
      await grantContactPermissions(preview);
      await preview.pressRow("Alerts");
      await preview.waitForHeading("See who's calling");
    },
  },
  {
    name: "alerts-contacts-missed-call",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressRow("Alerts");
      await preview.pressPanelButton("Ring");
      await preview.pressPanelButton("Miss");
      await preview.getButton("Dismiss missed call from Home").waitFor();
    },
  },
  {
    name: "alerts-contacts-longest",
    device: "alwaysOn",
    hasSampleData: true,
    async openScene(preview) {
      await addLongestName(preview);
      await preview.pressButton("Back");
      await preview.panel.getByLabel("Caller").selectOption(LONGEST_NAME);
      await preview.pressPanelButton("Ring");
      await preview.pressPanelButton("Miss");
      await preview.getButton(/^Dismiss missed call/).waitFor();
    },
  },
  {
    name: "alerts-home-missed-call",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressPanelButton("Ring");
      await preview.pressPanelButton("Miss");
      await preview.getButton("Dismiss missed call from Home").waitFor();
    },
  },
  createPickerScene("filled", "Sample"),
  createPickerScene("empty", "Empty"),
  createPickerScene("loading", "Slow"),
  createPickerScene("error", "Failing"),
  {
    name: "alerts-picker-no-match",
    hasSampleData: true,
    async openScene(preview) {
      await openContactPicker(preview);
      await searchContacts(preview, "Quentin");
      await preview.waitForHeading("Nobody found");
    },
  },
  ...createDeviceScenes({
    name: "alerts-edit-test",
    hasSampleData: true,
    async openScene(preview) {
      await preview.pressRow("Alerts");
      await preview.pressRow("School");
      await preview.pressButton(/^Test on/);
    },
  }),
  {
    name: "alerts-edit-longest",
    async openScene(preview) {
      await grantContactPermissions(preview);
      await addLongestName(preview);
    },
  },
  {
    name: "alerts-edit-remove",
    hasSampleData: true,
    async openScene(preview) {
      await addLongestName(preview);
      await preview.pressButton("Remove alert");
    },
  },
];
