import { readFile } from "node:fs/promises";

import type { Preview } from "./preview";

interface UploadedFile {
  name: string;
  content: string | Uint8Array;
}

async function uploadFile({ page }: Preview, file: UploadedFile, openChooser: () => Promise<void>) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openChooser()]);
  await chooser.setFiles({
    name: file.name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(file.content),
  });
}

/** Uses the gallery's Import button. */
export function importFile(preview: Preview, file: UploadedFile) {
  return uploadFile(preview, file, () => preview.pressButton("Import"));
}

/** "Share to Dotling" in another app. */
export function receiveFile(preview: Preview, file: UploadedFile) {
  return uploadFile(preview, file, () => preview.pressPanelButton("Share a file to Dotling"));
}

export async function selectMenuItem(preview: Preview, drawingName: string, itemLabel: string) {
  await preview.pressButton(`Options for ${drawingName}`);
  await preview.pressButton(itemLabel);
}

/** Selects a share item, and returns the file that the preview downloads in place of a share sheet. */
export async function shareDrawing(preview: Preview, drawingName: string, itemLabel: string) {
  const [download] = await Promise.all([
    preview.page.waitForEvent("download"),
    selectMenuItem(preview, drawingName, itemLabel),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Each card has one. */
export function getMenuButtons(preview: Preview) {
  return preview.getButton(/^Options for /);
}
