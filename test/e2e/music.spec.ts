import { expect } from "@playwright/test";

import { test } from "./helpers/preview";

const RESTING_FRAME = /^0+(660){8}0+$/;

test("acceptance: Music is unavailable and skipped on the 13x13 model", async ({ preview }) => {
  await preview.openApp({ device: "alwaysOn" });
  await expect(preview.getButton("Music, Not available on this phone")).toBeVisible();

  await preview.pressButton("Next toy");

  await expect(preview.app.getByLabel("The back of the phone, showing Charge")).toBeVisible();
});

test("the bars on the matrix settle to a line when the audio stops", async ({ preview }) => {
  await preview.openApp({ hasSampleData: true });
  await preview.pressPanelButton("Press");
  await expect(preview.matrixStatus).toHaveText("Music");
  await expect.poll(() => preview.readMatrixFrame()).toContain("ff0ff");

  await preview.panel.getByText("Silence").click();

  await expect.poll(() => preview.readMatrixFrame()).toMatch(RESTING_FRAME);
});
