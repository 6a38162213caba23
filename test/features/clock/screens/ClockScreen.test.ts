import { screen } from "@testing-library/react-native";

import type { ClockSettings } from "../../../../src/models/toys/ClockSettings";
import { openApp, pressButton, pressByRole, pressRow, typeText } from "../../../helpers/renderApp";
import { startDevice, type TestDeviceOptions } from "../../../helpers/TestDevice";

const KYIV = { lat: 50.45, lon: 30.52 };
const LAST_KNOWN = { locationSource: "lastKnown" } as const;

async function openClock(settings: Partial<ClockSettings> = {}, options?: TestDeviceOptions) {
  const device = await startDevice(options);
  await device.updateSettings("clock", { style: "dayRing", ...settings });
  await openApp(device);
  await pressRow("Clock");
  return device;
}

it("saves the selected style", async () => {
  const device = await openClock();

  await pressByRole("radio", "Analog");

  expect(device.getSettings("clock").style).toBe("analog");
});

describe("sky", () => {
  it("shows today's sunrise, sunset and day length", async () => {
    await openClock({ manualLocation: KYIV });

    expect(screen.getByLabelText("Sunrise, 01:46")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunset, 18:13")).toBeOnTheScreen();
    expect(screen.getByLabelText("24-hour dial: 16 h 27 min, of daylight")).toBeOnTheScreen();
  });

  it("uses 12-hour times when the phone does", async () => {
    await openClock(
      { manualLocation: KYIV },
      { preparePhone: (phone) => (phone.systemInfo.is24HourClock = false) },
    );

    expect(screen.getByLabelText("Sunset, 6:13 PM")).toBeOnTheScreen();
  });

  it.each([
    [80, "Midnight sun, Up all day"],
    [-80, "Polar night, No sun today"],
  ])("at lat %d in June reads %j", async (lat, expectedText) => {
    await openClock({ manualLocation: { lat, lon: 0 } });

    expect(screen.getByLabelText(`24-hour dial: ${expectedText}`)).toBeOnTheScreen();
  });
});

describe("last known location", () => {
  it("is shown after the permission is requested and granted", async () => {
    await openClock();

    await pressByRole("radio", "Last known");

    expect(screen.getByText("51.51° N, 0.13° W")).toBeOnTheScreen();
  });

  it("offers the app's settings after a denial", async () => {
    const device = await openClock();
    device.screens.permissionAnswers.location = "denied";
    await pressByRole("radio", "Last known");

    await pressButton("Open settings");

    expect(device.screens.openedSettings).toEqual(["app"]);
  });

  it('reads "Set location" when the phone has none', async () => {
    await openClock(LAST_KNOWN, {
      permissions: ["location"],
      preparePhone: (phone) => (phone.location.coordinates = null),
    });

    expect(screen.getByText("Set location")).toBeOnTheScreen();
  });
});

describe("manual location", () => {
  it("accepts 0 for both values", async () => {
    const device = await openClock();
    await pressRow("Set location");
    await typeText("Latitude", "0");
    await typeText("Longitude", "0");

    await pressButton("Save");

    expect(device.getSettings("clock").manualLocation).toEqual({ lat: 0, lon: 0 });
  });

  it("shows a range error while typing", async () => {
    await openClock();
    await pressRow("Set location");

    await typeText("Latitude", "95");

    expect(screen.getByText("Latitude goes from -90 to 90")).toBeOnTheScreen();
  });

  it("shows no error for a lone minus while typing", async () => {
    await openClock();
    await pressRow("Set location");

    await typeText("Latitude", "-");

    expect(screen.getByText("Use a minus for south")).toBeOnTheScreen();
  });

  it("names an empty field on save", async () => {
    await openClock();
    await pressRow("Set location");
    await typeText("Latitude", "48");

    await pressButton("Save");

    expect(screen.getByText("Enter a longitude, like 2.35")).toBeOnTheScreen();
  });

  it("is unchanged after a cancelled edit", async () => {
    const device = await openClock({ manualLocation: KYIV });
    await pressRow("50.45° N");
    await typeText("Latitude", "10");

    await pressButton("Cancel");

    expect(device.getSettings("clock").manualLocation).toEqual(KYIV);
  });

  it("survives a switch to the last known location and back", async () => {
    await openClock({ manualLocation: KYIV });
    await pressByRole("radio", "Last known");

    await pressByRole("radio", "Manual");

    expect(screen.getByText("50.45° N, 30.52° E")).toBeOnTheScreen();
  });
});
