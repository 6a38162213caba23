import { screen } from "@testing-library/react-native";

import { performAction, pressButton } from "../../../helpers/renderApp";
import { renderSettingsRow } from "../../../helpers/settings";

it("requests nothing at launch or when the screen opens", async () => {
  const { screens } = await renderSettingsRow("Permissions");

  expect(screens.requestedPermissions).toEqual([]);
});

it("offers each of the seven permissions", async () => {
  await renderSettingsRow("Permissions");

  expect(screen.getAllByRole("button", { name: /^Allow / })).toHaveLength(7);
});

it("requests only the permission whose button is pressed", async () => {
  const { screens } = await renderSettingsRow("Permissions");

  await pressButton("Allow Alarms and reminders");

  expect(screens.requestedPermissions).toEqual(["exactAlarm"]);
});

it.each([
  ["granted", "Allowed"],
  ["blocked", "Allow it in system settings"],
] as const)("replaces the button of a %s permission with its status", async (answer, status) => {
  const { screens } = await renderSettingsRow("Permissions");
  screens.permissionAnswers.location = answer;

  await pressButton("Allow Location");

  expect(screen.queryByLabelText("Allow Location")).toBeNull();
  expect(screen.getByText(status)).toBeOnTheScreen();
});

it("requests again after a denial", async () => {
  const { screens } = await renderSettingsRow("Permissions");
  screens.permissionAnswers.location = "denied";

  await pressButton("Allow Location");
  await pressButton("Allow Location");

  expect(screens.requestedPermissions).toEqual(["location", "location"]);
});

it("opens the app's page in the system settings", async () => {
  const { screens } = await renderSettingsRow("Permissions");

  await pressButton("Open system settings");

  expect(screens.openedSettings).toEqual(["app"]);
});

it("refreshes the statuses on return to the app", async () => {
  const { phone } = await renderSettingsRow("Permissions");

  phone.permissions.setGranted("callLog", true);
  await performAction(() => phone.appVisibility.reopenApp());

  expect(screen.getByText("Allowed")).toBeOnTheScreen();
});
