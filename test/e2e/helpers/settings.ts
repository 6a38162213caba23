import type { Preview } from "./preview";

export async function openSettingsRow(preview: Preview, title: string) {
  await preview.pressButton("Settings");
  await preview.pressRow(title);
}

/** Opens the Backup screen from Home, and picks a file with this content. */
export async function pickBackupFile(preview: Preview, content: string) {
  await openSettingsRow(preview, "Backup and restore");
  const fileChooser = preview.page.waitForEvent("filechooser");
  await preview.pressButton("Restore from a file");
  await (
    await fileChooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
}
