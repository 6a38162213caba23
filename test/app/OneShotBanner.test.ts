import { screen } from "@testing-library/react-native";

import { advanceAppTime, performAction, pressRow, renderApp } from "../helpers/renderApp";

async function connectCharger(device) {
  await performAction(() => device.phone.power.updateStatus({ isPlugged: true }));
}

it("plays a one-shot on the screen in preview mode", async () => {
  const device = await renderApp({ model: "other" });

  await connectCharger(device);

  expect(screen.getByText("Charger plugged in")).toBeOnTheScreen();
});

it("stays hidden when the toy's own preview shows the one-shot", async () => {
  const device = await renderApp({ model: "other" });
  await pressRow("Charge");

  await connectCharger(device);

  expect(screen.queryByText("Charger plugged in")).toBeNull();
});

it("stays hidden when the matrix shows the one-shot", async () => {
  const device = await renderApp();

  await connectCharger(device);
  await advanceAppTime(3000);

  expect(screen.queryByText("Charger plugged in")).toBeNull();
});
