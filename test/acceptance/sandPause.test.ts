import { screen } from "@testing-library/react-native";

import { ATTITUDES } from "../../dev/fakes/FakeSensors";
import {
  advanceAppTime,
  performAction,
  pressButton,
  pressRow,
  renderApp,
} from "../helpers/renderApp";

async function startTimerOnSide() {
  const { phone } = await renderApp();
  await pressRow("Sand");
  await pressButton("Start");
  phone.sensors.rotatePhone(ATTITUDES.side);
  await advanceAppTime(2000);
  await performAction(() => phone.scheduler.skipTime(60_000));
  return phone;
}

it("pauses and stops the time after 2 s on its side", async () => {
  await startTimerOnSide();

  await advanceAppTime(500);

  expect(screen.getByText("Paused")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("4:59");
});

it("resumes when the phone stands upright again", async () => {
  const phone = await startTimerOnSide();

  phone.sensors.rotatePhone(ATTITUDES.up);
  await advanceAppTime(2000);

  expect(screen.getByText("Running")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("4:58");
});
