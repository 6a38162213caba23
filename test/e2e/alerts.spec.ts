import { expect } from "@playwright/test";

import { renderBuiltInAnimation } from "../../src/core/matrix/animations";
import { encodeLevels } from "../../src/core/matrix/encodeClip";
import {
  grantContactPermissions,
  openContactPicker,
  openDevicesTab,
  pressSectionButton,
  searchContacts,
} from "./helpers/alerts";
import { type Preview, test } from "./helpers/preview";

/** Longer than the panel takes to show a one-shot that has started. */
const PANEL_SETTLE_MS = 1500;

async function expectRocketOnMatrix(preview: Preview) {
  const frames = renderBuiltInAnimation("rocket", 25).map((frame) => encodeLevels(frame.levels));
  await expect.poll(async () => frames.includes(await preview.readMatrixFrame())).toBe(true);
}

test("acceptance: a missed call plays its animation, and again after 5 minutes until acknowledged", async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await grantContactPermissions(preview);
  await openContactPicker(preview);
  await preview.pressRow("Home");
  await preview.pressRow("Animation");
  await preview.selectOption("Rocket");
  await preview.selectOption("5 min");
  await preview.setPanelSwitch("App open", false);
  await preview.setPanelSwitch("Unlocked", false);

  await preview.pressPanelButton("Ring");
  await expectRocketOnMatrix(preview);
  await preview.pressPanelButton("Miss");
  await preview.pressPanelButton("+30 s");
  await expect(preview.matrixStatus).toHaveText("Off");

  await preview.pressPanelButton("+5 min");
  await expectRocketOnMatrix(preview);

  await preview.setPanelSwitch("App open", true);
  await preview.setPanelSwitch("App open", false);
  await preview.pressPanelButton("+5 min");
  await page.waitForTimeout(PANEL_SETTLE_MS);
  expect(await preview.matrixStatus.textContent()).toBe("Off");
});

test("a contact alert survives a reload", async ({ preview }) => {
  await preview.openApp({ hasSampleData: true });
  await openContactPicker(preview);
  await preview.pressRow("Kenji Watanabe");
  await preview.pressButton("Back");

  await preview.reloadApp();
  await preview.pressRow("Alerts");

  await expect(preview.getText("Kenji Watanabe")).toBeVisible();
});

test("finds one of 5,000 contacts without its accent", async ({ preview }) => {
  await preview.openApp({ hasSampleData: true });
  await pressSectionButton(preview, "Address book", "5,000");
  await openContactPicker(preview);

  await searchContacts(preview, "zoe 5000");

  await expect(preview.getText("Zoë Brown 5000")).toBeVisible();
});

test("plays a device's animation on screen in preview mode", async ({ preview }) => {
  await preview.openApp({ device: "preview" });
  await openDevicesTab(preview);
  await preview.pressButton("Allow");
  await preview.pressSystemButton("Allow");
  await preview.pressRow("Earbuds");
  await preview.selectOption("Headphones");

  await pressSectionButton(preview, "Bluetooth", "Connect");

  await expect(preview.getText("Earbuds connected")).toBeVisible();
});
