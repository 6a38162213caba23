import type { Preview } from "./preview";

export async function openDrawingPicker(preview: Preview) {
  await preview.pressRow("Canvas");
  await preview.pressRow("Choose drawings");
  await preview.waitForHeading("Your drawings");
}

export async function uncheckAllDrawings(preview: Preview) {
  const checkedTiles = preview.app.getByRole("checkbox", { checked: true });
  while ((await checkedTiles.count()) > 0) await checkedTiles.first().click();
}
