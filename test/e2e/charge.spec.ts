import { expect } from "@playwright/test";

import { test } from "./helpers/preview";

test("acceptance: the done animation plays once when the battery reaches 80%", async ({
  preview,
}) => {
  await preview.openApp({ device: "preview" });
  const doneBanner = preview.getText("Charging is done");
  await preview.panel.getByLabel("Level").fill("79");
  await preview.setPanelSwitch("Plugged in", true);

  await preview.pressPanelButton("Charge 1%");
  await expect(doneBanner).toBeVisible();
  await expect(doneBanner).toBeHidden();
  await preview.pressPanelButton("Charge 1%");

  expect(await doneBanner.count()).toBe(0);
});
