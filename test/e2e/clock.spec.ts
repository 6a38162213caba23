import { expect } from "@playwright/test";

import { denyLocation, getDial, openDayRing, submitCoordinates } from "./helpers/clock";
import { test } from "./helpers/preview";

test("acceptance: manual coordinates draw the ring after location is denied", async ({
  preview,
}) => {
  await preview.openApp();
  await openDayRing(preview);
  await denyLocation(preview);
  await expect(preview.getText(/^Permission needed$/)).toBeVisible();

  await submitCoordinates(preview, "48,85", "2.35");

  await expect(getDial(preview)).toBeVisible();
  await expect(preview.getText(/^Day ring · sun(rise|set) \d\d:\d\d$/)).toBeVisible();
});

test("a long press of the rear button switches the clock's style", async ({ preview }) => {
  await preview.openApp({ hasSampleData: true });

  await preview.pressPanelButton("Long press");

  await expect(preview.getButton("Clock, Analog")).toBeVisible();
});
