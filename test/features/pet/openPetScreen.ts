import { pressRow, renderApp } from "../../helpers/renderApp";
import type { TestDeviceOptions } from "../../helpers/TestDevice";

export async function openPetScreen(options: TestDeviceOptions = {}) {
  const device = await renderApp(options);
  await pressRow("Pet");
  return device;
}
