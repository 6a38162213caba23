import { expect } from "@playwright/test";

import { createLandscapePng } from "../helpers/importFiles";
import {
  ERROR_PATTERN,
  MATRIX_CONTROL_PATTERN,
  SCREEN_PATHS,
  TOY_PATHS,
} from "../helpers/previewMode";
import { openDevicesTab } from "./helpers/alerts";
import { importFile } from "./helpers/gallery";
import { type Preview, test } from "./helpers/preview";

async function expectNoHardwareMessage(preview: Preview) {
  await expect(preview.getText(ERROR_PATTERN)).toHaveCount(0);
  await expect(preview.getButton(MATRIX_CONTROL_PATTERN)).toHaveCount(0);
}

/** Waits for two changes, because the first can be from the blank disc to a still. */
async function expectAnimation(preview: Preview, label: string) {
  const image = preview.app.getByRole("img", { name: label });
  for (let changeIndex = 0; changeIndex < 2; changeIndex++) {
    const previousMarkup = await image.innerHTML();
    await expect.poll(() => image.innerHTML(), { intervals: [50] }).not.toBe(previousMarkup);
  }
}

test.beforeEach(({ preview }) => preview.openApp({ device: "preview", hasSampleData: true }));

for (const { heading, rowTitles } of SCREEN_PATHS) {
  test(`acceptance: preview mode opens "${heading}" without an error`, async ({ preview }) => {
    for (const rowTitle of rowTitles) await preview.pressRow(rowTitle);

    await preview.waitForHeading(heading);
    await expectNoHardwareMessage(preview);
  });
}

test("acceptance: preview mode opens the Devices tab without an error", async ({ preview }) => {
  await openDevicesTab(preview);

  await expect(preview.getText("Family car")).toBeVisible();
  await expectNoHardwareMessage(preview);
});

test("acceptance: preview mode opens the picture import without an error", async ({ preview }) => {
  await preview.pressRow("Studio");

  await importFile(preview, { name: "hills.png", content: createLandscapePng() });

  await preview.waitForHeading("Import");
  await expectNoHardwareMessage(preview);
});

test("acceptance: preview mode animates Home and every toy's preview", async ({ preview }) => {
  await preview.pressRow("Clock");
  await preview.selectOption("Analog");
  await preview.pressButton("Back");
  await preview.setPanelSwitch("Plugged in", true);

  await expectAnimation(preview, "The back of the phone");
  for (const { name, rowTitles } of TOY_PATHS) {
    for (const rowTitle of rowTitles) await preview.pressRow(rowTitle);
    await expectAnimation(preview, `${name} preview`);
    await preview.pressButton("Back");
  }
});
