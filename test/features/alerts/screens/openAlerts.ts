import { startAlertDevice } from "../../../helpers/alerts";
import { openApp, pressRow } from "../../../helpers/renderApp";

export async function openAlerts(options?: Parameters<typeof startAlertDevice>[0]) {
  const device = await startAlertDevice(options);
  await openApp(device);
  await pressRow("Alerts");
  return device;
}
