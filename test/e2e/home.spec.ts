import { expect } from "@playwright/test";

import { test } from "./helpers/preview";

test("shows the toy that is selected in the toy picker on the back", async ({ preview }) => {
  await preview.openApp();

  await preview.pressButton("Open toy picker");
  await preview.pressSystemButton("Charge");

  await expect.poll(() => preview.readMatrixFrame()).toContain("f");
});

test("toggles a toy once per click on its switch", async ({ preview }) => {
  await preview.openApp();

  await preview.app.getByRole("switch", { name: "Clock enabled" }).click();

  await expect(preview.getText("Toys · 6 of 7 on")).toBeVisible();
});

test("opens the device panel from the edge tab at phone width", async ({ page, preview }) => {
  await page.setViewportSize({ width: 390, height: 800 });
  await preview.openApp();

  await page.getByRole("button", { name: "Device panel" }).click();

  await expect(preview.panel).toBeVisible();
});
