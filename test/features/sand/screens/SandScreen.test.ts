import { screen } from "@testing-library/react-native";

import { ATTITUDES } from "../../../../dev/fakes/FakeSensors";
import {
  advanceAppTime,
  changeValue,
  openApp,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
  typeText,
} from "../../../helpers/renderApp";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";
import { startRunningTimer } from "../sandDevice";

async function openSand(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressRow("Sand");
  return device;
}

async function openRunningSand() {
  await openApp(await startRunningTimer(1));
  await pressRow("Sand");
}

async function submitDuration(text: string) {
  await pressRow("Exact time");
  await typeText("Minutes", text);
  await pressButton("Set");
}

it.each([
  [["Flip"], "Running", "1:00"],
  [["Pause"], "Paused", "4:00"],
  [["Pause", "Flip"], "Paused", "1:00"],
  [["Pause", "Resume"], "Running", "4:00"],
  [["Reset"], "Ready", "5:00"],
])("after the chips %j with 4:00 left, shows %s and %s", async (chips, status, time) => {
  await openRunningSand();

  for (const chip of chips) await pressButton(chip);

  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent(time);
});

describe("duration", () => {
  it("applies an exact value", async () => {
    await openSand();

    await submitDuration(" 90 min");

    expect(screen.getByRole("timer")).toHaveTextContent("1:30:00");
  });

  it("names the range for a value outside it", async () => {
    await openSand();

    await submitDuration("121");

    expect(screen.getByText("Choose from 1 to 120 minutes")).toBeOnTheScreen();
  });

  it.each([
    ["Restart", "10:00"],
    ["Cancel", "4:00"],
  ])("asks before changing a running timer, and %s leaves %s", async (answer, time) => {
    await openRunningSand();
    await pressByRole("radio", "10");

    await pressButton(answer);

    expect(screen.getByRole("timer")).toHaveTextContent(time);
  });

  it("does not ask when the value is unchanged", async () => {
    await openRunningSand();

    await pressByRole("radio", "5");

    expect(screen.queryByText("Restart the timer?")).toBeNull();
  });
});

it("turns the vibration off", async () => {
  const device = await openSand();

  await changeValue("Vibrate when time's up", false);

  expect(device.getSettings("sand").shouldVibrate).toBe(false);
});

it("mirrors the preview, which faces the opposite way to the matrix", async () => {
  await openSand();

  expect(screen.getByLabelText("Sand preview")).toHaveStyle({ transform: [{ scaleX: -1 }] });
});

it("offers exact alarms while they are not allowed", async () => {
  await openSand();

  expect(screen.getByText("Keep it on time")).toBeOnTheScreen();
});

it.each(["phone4aPro", "other"] as const)("starts on a flip of the phone on %s", async (model) => {
  const { phone } = await openSand({ model });

  phone.sensors.rotatePhone(ATTITUDES.down);
  await advanceAppTime(1000);

  expect(screen.getByText("Running")).toBeOnTheScreen();
});

describe("without an accelerometer", () => {
  const options: TestDeviceOptions = { preparePhone: ({ sensors }) => (sensors.isPresent = false) };

  it("names the missing sensor", async () => {
    await openSand(options);

    expect(screen.getByText("No motion sensor")).toBeOnTheScreen();
  });

  it("names the missing sensor on Home", async () => {
    await renderApp(options);

    expect(screen.getByText("5 min · no motion sensor")).toBeOnTheScreen();
  });

  it("shows no gesture instructions", async () => {
    await openSand(options);

    expect(screen.queryByText(/Gestures|Flip to start/)).toBeNull();
  });
});

describe("Home", () => {
  it.each([
    [1.8, "Sand, 3:12 left"],
    [6, "Sand, Time's up"],
  ])("after %d minutes reads %j", async (elapsedMin, name) => {
    await openApp(await startRunningTimer(elapsedMin));

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("ignores a flip", async () => {
    const { phone } = await renderApp();

    phone.sensors.rotatePhone(ATTITUDES.down);
    await advanceAppTime(1000);

    expect(screen.getByText("5 min · flip to start")).toBeOnTheScreen();
  });
});
