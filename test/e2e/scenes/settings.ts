import { SAMPLE_DRAWINGS } from "../../../dev/sampleData/drawings";
import { createBackupText, DRAWING } from "../../helpers/backups";
import type { Preview } from "../helpers/preview";
import { createDeviceScenes, type Scene } from "../helpers/scenes";
import { openSettingsRow, pickBackupFile } from "../helpers/settings";

async function openLicenses(preview: Preview) {
  await openSettingsRow(preview, "About and privacy");
  await preview.pressRow("Licences");
  await preview.waitForHeading("Licences");
}

export const scenes: Scene[] = [
  ...createDeviceScenes({
    name: "settings",
    openScene: (preview) => preview.pressButton("Settings"),
  }),
  {
    name: "permissions",
    async openScene(preview) {
      await openSettingsRow(preview, "Permissions");
      await preview.pressButton("Allow Location");
      await preview.pressSystemButton("Allow");
      await preview.pressButton("Allow Microphone");
      await preview.pressSystemButton("Never ask again");
      await preview.getText("Allow it in system settings").waitFor();
    },
  },
  { name: "about", openScene: (preview) => openSettingsRow(preview, "About and privacy") },
  { name: "licenses", openScene: openLicenses },
  {
    name: "licenses-text",
    async openScene(preview) {
      await openLicenses(preview);
      await preview.pressRow("Doto font");
      await preview.waitForHeading("Doto font");
    },
  },
  { name: "backup", openScene: (preview) => openSettingsRow(preview, "Backup and restore") },
  {
    name: "backup-confirm",
    hasSampleData: true,
    async openScene(preview) {
      const [firstDrawing, ...otherDrawings] = SAMPLE_DRAWINGS;
      const drawings = [DRAWING, { ...DRAWING, id: firstDrawing.id }, ...otherDrawings];
      await preview.setPanelSwitch("Nearby devices", false);
      await pickBackupFile(preview, createBackupText({ drawings }));
      await preview.getText("Restore this backup?").waitFor();
    },
  },
  {
    name: "backup-restored",
    async openScene(preview) {
      await pickBackupFile(preview, createBackupText());
      await preview.pressButton("Restore");
      await preview.getText("Backup restored").waitFor();
    },
  },
  {
    name: "backup-error",
    async openScene(preview) {
      await pickBackupFile(preview, createBackupText().slice(0, 500));
      await preview.getText("Nothing was restored").waitFor();
    },
  },
  {
    name: "matrix-test",
    hasSampleData: true,
    async openScene(preview) {
      await openSettingsRow(preview, "Test the back");
      await preview.pressButton("Send to back: Shades");
    },
  },
  {
    name: "matrix-test-unavailable",
    device: "alwaysOn",
    async openScene(preview) {
      await preview.setPanelSwitch("Matrix service answers", false);
      await openSettingsRow(preview, "Test the back");
      await preview.getText("No answer").waitFor();
    },
  },
];
