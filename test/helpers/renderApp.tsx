import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { App } from "../../src/app/App";
import { startDevice, type TestDevice, type TestDeviceOptions } from "./TestDevice";
import { advanceTime } from "./time";

const NATIVE_COMPONENTS = { Gradient: View };

export async function advanceAppTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
}

/** Performs an action on the fake phone or the store, and lets the app react to it. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await advanceAppTime();
}

/** Mounts the real app on `device`, at Home, starting its process if necessary. */
export async function openApp(device: TestDevice) {
  device.phone.lockScreen.setLocked(false);
  device.phone.appVisibility.setVisible(true);
  device.startProcess();
  await advanceTime();
  render(<App engine={device.engine} nativeComponents={NATIVE_COMPONENTS} />);
  await advanceAppTime();
}

/** Unmounts the app and locks the phone. The process keeps running. */
export async function closeApp(device: TestDevice) {
  await performAction(() => device.phone.appVisibility.setVisible(false));
  screen.unmount();
  device.phone.lockScreen.setLocked(true);
}

export async function renderApp(options: TestDeviceOptions = {}) {
  const device = await startDevice(options);
  await openApp(device);
  return device;
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceAppTime();
}

export async function pressButton(name: string | RegExp) {
  await pressByRole("button", name);
}

/** Presses the list row with this title, whatever its subtitle. */
export async function pressRow(title: string) {
  await pressButton(new RegExp(`^${title}\\b`));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceAppTime();
}

/** Sets a switch or a slider. */
export async function changeValue(label: string, value: boolean | number) {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceAppTime();
}
