import type { Preview } from "./preview";

export async function openDayRing(preview: Preview) {
  await preview.pressRow("Clock");
  await preview.selectOption("Day ring");
}

export async function denyLocation(preview: Preview) {
  await preview.selectOption("Last known");
  await preview.pressSystemButton("Deny");
  await preview.getButton("Open settings").waitFor();
}

export async function submitCoordinates(preview: Preview, latitude: string, longitude: string) {
  await preview.selectOption("Manual");
  await preview.app.getByRole("textbox", { name: "Latitude" }).fill(latitude);
  await preview.app.getByRole("textbox", { name: "Longitude" }).fill(longitude);
  await preview.pressButton("Save");
}

export function getDial(preview: Preview) {
  return preview.app.getByRole("img", { name: /^24-hour dial/ });
}
