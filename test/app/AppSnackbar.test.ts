import { screen } from "@testing-library/react-native";

import { showSnackbarAtom } from "../../src/atoms/snackbarAtoms";
import { consumeErrorLogs } from "../helpers/errorLogs";
import {
  advanceAppTime,
  changeValue,
  closeApp,
  openApp,
  performAction,
  pressButton,
  renderApp,
} from "../helpers/renderApp";

async function failToSaveSetting() {
  const device = await renderApp();
  device.phone.storage.shouldFailWrite = () => true;
  await changeValue("Pet enabled", false);
  consumeErrorLogs();
  return device;
}

it("reports a setting that could not be saved", async () => {
  await failToSaveSetting();

  expect(screen.getByText(/Your change isn't saved yet/)).toBeOnTheScreen();
});

it('saves the setting on "Try again"', async () => {
  const { storage } = (await failToSaveSetting()).phone;
  storage.shouldFailWrite = () => false;

  await pressButton("Try again");

  expect(JSON.parse(storage.entries.get("toyConfigs")).data.pet.enabled).toBe(false);
});

it("hides a result message after a few seconds", async () => {
  const device = await renderApp();
  await performAction(() => device.engine.store.set(showSnackbarAtom, "Saved"));

  await advanceAppTime(5000);

  expect(screen.queryByText("Saved")).toBeNull();
});

it("does not repeat a result message when the app is reopened", async () => {
  const device = await renderApp();
  await performAction(() => device.engine.store.set(showSnackbarAtom, "Saved"));

  await closeApp(device);
  await openApp(device);

  expect(screen.queryByText("Saved")).toBeNull();
});

it("hides a result message on request", async () => {
  const device = await renderApp();
  await performAction(() => device.engine.store.set(showSnackbarAtom, "Saved"));

  await pressButton("Hide message");

  expect(screen.queryByText("Saved")).toBeNull();
});
