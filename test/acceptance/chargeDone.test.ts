import { screen } from "@testing-library/react-native";

import {
  advanceAppTime,
  changeValue,
  performAction,
  pressRow,
  renderApp,
} from "../helpers/renderApp";

it("plays the done animation once when the battery goes from 79% to a done level of 80%", async () => {
  const device = await renderApp({
    preparePhone: (phone) => phone.power.updateStatus({ level: 79, isPlugged: true }),
  });
  await pressRow("Charge");
  await changeValue("Done at", 80);

  for (const level of [80, 80, 81]) {
    await performAction(() => device.phone.power.updateStatus({ level }));
    await advanceAppTime(5000);
  }

  expect(device.overlays).toHaveLength(1);
  expect(screen.getByText("81% · Done")).toBeOnTheScreen();
});
