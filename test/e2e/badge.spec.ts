import { expect } from "@playwright/test";

import { type Preview, test } from "./helpers/preview";

async function submitBadge(preview: Preview, text: string) {
  await preview.openApp();
  await preview.pressRow("Badge");
  await preview.pressRow("New badge");
  await preview.app.getByRole("textbox", { name: "Message" }).fill(text);
  await preview.pressButton("Save");
}

test('acceptance: saving "BACK @ 5" is refused with an invalid-character message', async ({
  preview,
}) => {
  await submitBadge(preview, "BACK @ 5");

  await expect(preview.getText("“@” isn't allowed. Use A–Z, 0–9 and spaces.")).toBeVisible();
  await preview.pressButton("Back");
  await preview.pressButton("Discard");
  await preview.waitForHeading("Your badges");
  await expect(preview.getButton(/^Edit /)).toHaveCount(0);
});

test("a saved badge is still selected after a restart", async ({ preview }) => {
  await submitBadge(preview, "out to lunch");
  await expect(preview.getText("Badge saved")).toBeVisible();

  await preview.reloadApp();

  await expect(preview.getButton("Badge, OUT TO LUNCH")).toBeVisible();
});
