import type { Preview } from "./preview";

/** Opens Pet at a fixed local hour, since the mood depends on the time of day. */
export async function openPetScreen(preview: Preview, hour = 10) {
  await preview.page.clock.setSystemTime(Date.UTC(2026, 0, 5, hour));
  await preview.reloadApp();
  await preview.pressRow("Pet");
  await preview.waitForHeading("Species");
}

export async function skipHours(preview: Preview, hourCount: number) {
  for (let index = 0; index < hourCount; index++) await preview.pressPanelButton("+1 h");
}

export function getNameField(preview: Preview) {
  return preview.app.getByRole("textbox", { name: "Name" });
}
