import { screen } from "@testing-library/react-native";

import { appSettingsAtom } from "../../../../src/atoms/collectionAtoms";
import { changeValue, performAction, pressByRole } from "../../../helpers/renderApp";
import { renderSettings } from "../../../helpers/settings";

it("applies the dark theme at once", async () => {
  await renderSettings();

  await pressByRole("radio", "Dark");

  expect(screen.getByText("Settings")).toHaveStyle({ color: "#F3EFE9" });
});

it("stores the theme", async () => {
  const device = await renderSettings();

  await pressByRole("radio", "Light");
  screen.unmount();
  await device.restartProcess();

  expect(device.engine.store.get(appSettingsAtom).theme).toBe("light");
});

it("applies the brightness to the bound toy", async () => {
  const { phone } = await renderSettings();
  await performAction(() => phone.toyHost.bindToy("charge"));

  await changeValue("Brightness", 40);

  expect(phone.matrix.brightnessPercent).toBe(40);
});

it("renders toys at the selected preview size on a phone without a matrix", async () => {
  const { engine } = await renderSettings({ model: "other" });

  await pressByRole("radio", "13×13");

  expect(engine.getContext("charge").matrixSize).toBe(13);
});

it.each([
  ["phone3", true, ["Brightness", "Test the back"]],
  ["phone4aPro", true, ["Brightness", "Test the back"]],
  ["phone3", false, ["Test the back"]],
  ["other", false, ["Preview size"]],
] as const)("on %s with isAvailable %s offers %j", async (model, isAvailable, expectedLabels) => {
  await renderSettings({ model, preparePhone: (phone) => phone.matrix.setAvailable(isAvailable) });

  const labels = ["Brightness", "Test the back", "Preview size"];
  expect(labels.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

it("counts the granted permissions", async () => {
  await renderSettings({ permissions: ["location", "bluetooth"] });

  expect(screen.getByText("2 of 7 allowed")).toBeOnTheScreen();
});
