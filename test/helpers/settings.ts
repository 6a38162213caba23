import { pressButton, pressRow, renderApp } from "./renderApp";
import type { TestDeviceOptions } from "./TestDevice";

export async function renderSettings(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressButton("Settings");
  return device;
}

/** Renders the screen that the Settings row with this title opens. */
export async function renderSettingsRow(title: string, options?: TestDeviceOptions) {
  const device = await renderSettings(options);
  await pressRow(title);
  return device;
}
