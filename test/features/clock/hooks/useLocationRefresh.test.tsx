import { renderHook } from "@testing-library/react-native";
import { Provider } from "jotai";

import { useLocationRefresh } from "../../../../src/features/clock/hooks/useLocationRefresh";
import { EngineContext } from "../../../../src/hooks/useEngine";
import type { ClockSettings } from "../../../../src/models/toys/ClockSettings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { advanceAppTime, performAction } from "../../../helpers/renderApp";
import { startDevice } from "../../../helpers/TestDevice";

const LONDON = { lat: 51.51, lon: -0.13 };
const KYIV = { lat: 50.45, lon: 30.52 };

async function mountHook(locationSource: ClockSettings["locationSource"] = "lastKnown") {
  const device = await startDevice({
    permissions: ["location"],
    preparePhone: (phone) => phone.appVisibility.setVisible(true),
  });
  device.phone.location.coordinates = LONDON;
  await device.updateSettings("clock", { locationSource });
  renderHook(useLocationRefresh, {
    wrapper: ({ children }) => (
      <EngineContext value={device.engine}>
        <Provider store={device.engine.store}>{children}</Provider>
      </EngineContext>
    ),
  });
  await advanceAppTime();
  return device;
}

it("stores a new location within 15 seconds", async () => {
  const device = await mountHook();

  device.phone.location.coordinates = KYIV;
  await advanceAppTime(15_000);

  expect(device.getSettings("clock").lastKnownLocation).toEqual(KYIV);
});

it("does not write an unchanged location again", async () => {
  const device = await mountHook();
  const settings = device.getSettings("clock");

  device.phone.location.coordinates = { ...LONDON };
  await advanceAppTime(15_000);

  expect(device.getSettings("clock")).toBe(settings);
});

it("keeps the stored location when the phone no longer has one", async () => {
  const device = await mountHook();

  device.phone.location.coordinates = null;
  await advanceAppTime(15_000);

  expect(device.getSettings("clock").lastKnownLocation).toEqual(LONDON);
});

it("logs a failed read", async () => {
  const device = await mountHook();

  jest.spyOn(device.phone.location, "getLastKnownLocation").mockRejectedValue(new Error("Refused"));
  await advanceAppTime(15_000);

  expect(consumeErrorLogs()).toEqual(["Reading the last known location failed"]);
});

it("reads no location in the background", async () => {
  const device = await mountHook();
  await performAction(() => device.phone.appVisibility.setVisible(false));

  device.phone.location.coordinates = KYIV;
  await advanceAppTime(15_000);

  expect(device.getSettings("clock").lastKnownLocation).toEqual(LONDON);
});

it("reads no location while the source is manual", async () => {
  const device = await mountHook("manual");

  expect(device.getSettings("clock").lastKnownLocation).toBeNull();
});
