import { screen } from "@testing-library/react-native";

import { ATTITUDES } from "../../dev/fakes/FakeSensors";
import {
  advanceAppTime,
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../helpers/renderApp";

it("leaves 30 s when the phone is flipped 30 s into a 2-minute timer", async () => {
  const { phone } = await renderApp();
  await pressRow("Sand");
  await pressByRole("radio", "2");
  await pressButton("Start");
  await performAction(() => phone.scheduler.skipTime(29_300));

  phone.sensors.rotatePhone(ATTITUDES.down);
  await advanceAppTime(1000);

  expect(screen.getByRole("timer")).toHaveTextContent("0:30");
});
