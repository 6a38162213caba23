import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { test } from "./helpers/preview";
import { openSettingsRow, pickBackupFile } from "./helpers/settings";

test("restores a saved backup into empty storage", async ({ page, preview }) => {
  await preview.openApp({ hasSampleData: true });
  await openSettingsRow(preview, "Backup and restore");
  const download = page.waitForEvent("download");
  await preview.pressButton("Save a backup");
  const backupText = await readFile(await (await download).path(), "utf8");
  await preview.pressPanelButton("Fresh install");
  await preview.getText("None yet").waitFor();

  await pickBackupFile(preview, backupText);
  await preview.pressButton("Restore");
  await preview.getText("Backup restored").waitFor();
  await preview.reloadApp();

  await expect(preview.getButton(/^Studio/)).toContainText("6 drawings");
  await expect(preview.getButton(/^Alerts/)).toContainText("4 active");
  await expect(preview.getButton(/^Canvas/)).toContainText("3 drawings");
});
