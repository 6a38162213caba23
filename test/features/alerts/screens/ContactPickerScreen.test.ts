import { fireEvent, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../../../dev/fakes/createFakePhone";
import { generateContacts } from "../../../../dev/sampleData/contacts";
import { contactAlertsAtom } from "../../../../src/atoms/collectionAtoms";
import { HOME_ALERT } from "../../../helpers/alerts";
import { performAction, pressButton, pressRow, typeText } from "../../../helpers/renderApp";
import { openAlerts } from "./openAlerts";

async function openPicker(preparePhone?: (phone: FakePhone) => unknown) {
  const device = await openAlerts({ contactAlerts: [HOME_ALERT], preparePhone });
  await pressButton("Add contact");
  return device;
}

it("adds the contact that is pressed", async () => {
  await openPicker();

  await pressRow("Kenji Watanabe");
  await pressButton("Back");

  expect(
    screen.getByRole("button", { name: "Kenji Watanabe, Heart · reminds every 15 min" }),
  ).toBeOnTheScreen();
});

it("confirms that the alert was added", async () => {
  await openPicker();

  await pressRow("Kenji Watanabe");

  expect(screen.getByText("Alert added")).toBeOnTheScreen();
});

it("adds one alert when a contact is pressed twice before the next render", async () => {
  const device = await openPicker();
  const row = screen.getByRole("button", { name: /^Kenji Watanabe/ });

  await performAction(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  expect(device.engine.store.get(contactAlertsAtom)).toMatchObject([
    { displayLabel: "Home" },
    { displayLabel: "Kenji Watanabe" },
  ]);
});

it("explains a contact that has no number", async () => {
  await openPicker();

  await pressButton("Dentist, No phone number");

  expect(
    screen.getByText("Add a number for Dentist in your Contacts app first."),
  ).toBeOnTheScreen();
});

it("opens the existing alert of a contact that is already added", async () => {
  const device = await openPicker();

  await pressButton("Home, Already added · tap to edit");

  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  expect(device.engine.store.get(contactAlertsAtom)).toHaveLength(1);
});

it("names the alert that already has a contact's number", async () => {
  await openPicker((phone) => {
    phone.contacts.contacts = [
      { contactKey: "dad", displayLabel: "Dad", phoneNumbers: ["+44 20 7946 0103"] },
    ];
  });

  expect(screen.getByText("Already added as Home")).toBeOnTheScreen();
});

it("renders only the first rows of 5,000 contacts", async () => {
  await openPicker((phone) => (phone.contacts.contacts = generateContacts(5000)));

  expect(screen.getAllByText(/^01632/)).toHaveLength(14);
});

it("finds the last of 5,000 contacts", async () => {
  await openPicker((phone) => (phone.contacts.contacts = generateContacts(5000)));

  await typeText("Name or number", " ZOE 5000");

  expect(screen.getByText("Zoë Brown 5000")).toBeOnTheScreen();
});

it("offers to show everyone when nobody matches", async () => {
  await openPicker();
  await typeText("Name or number", "Quentin");

  await pressButton("Show everyone");

  expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
});

it("reads the contacts again after a failure", async () => {
  const device = await openPicker((phone) => (phone.contacts.responseMode = "failing"));
  device.phone.contacts.responseMode = "instant";

  await pressButton("Try again");

  expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
});

it("refreshes the list on return to the app", async () => {
  const { phone } = await openPicker();
  phone.contacts.contacts = [];

  await performAction(() => phone.appVisibility.reopenApp());

  expect(screen.getByText("No contacts on this phone")).toBeOnTheScreen();
});
