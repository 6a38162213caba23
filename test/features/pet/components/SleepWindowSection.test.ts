import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressRow, typeText } from "../../../helpers/renderApp";
import { openPetScreen } from "../openPetScreen";

async function typeTime(rowTitle: string, text: string) {
  await pressRow(rowTitle);
  await pressButton("Type the time");
  await typeText("Time", text);
}

it.each([
  ["Bedtime", "21:30", { sleepStart: "21:30", sleepEnd: "07:00" }],
  ["Wake-up time", "6.05", { sleepStart: "23:00", sleepEnd: "06:05" }],
])("saves %s typed as %p", async (rowTitle, text, expectedSettings) => {
  const device = await openPetScreen();

  await typeTime(rowTitle, text);
  await pressButton("Save");

  expect(device.getSettings("pet")).toMatchObject(expectedSettings);
});

it("refuses an invalid time with an inline message", async () => {
  await openPetScreen();

  await typeTime("Bedtime", "25:00");
  await pressButton("Save");

  expect(screen.getByText("Type a time like 21:30")).toBeOnTheScreen();
});

it("shows no error for an unfinished time while typing", async () => {
  await openPetScreen();

  await typeTime("Bedtime", "21:3");

  expect(screen.getByText("For example 21:30")).toBeOnTheScreen();
});

it("copies a typed time to the dial", async () => {
  await openPetScreen();

  await typeTime("Bedtime", "21:45");
  await pressButton("Use the dial");

  expect(screen.getByDisplayValue("45")).toBeOnTheScreen();
});

it("saves hour 24 from the dial's field as midnight", async () => {
  const device = await openPetScreen();
  await pressRow("Bedtime");

  fireEvent.changeText(screen.getByDisplayValue("23"), "24");
  await pressButton("Save");

  expect(device.getSettings("pet").sleepStart).toBe("00:00");
});

it("keeps the time when the picker is cancelled", async () => {
  await openPetScreen();

  await typeTime("Bedtime", "21:30");
  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: "Bedtime, 23:00" })).toBeOnTheScreen();
});

it("explains that equal times mean no sleep", async () => {
  await openPetScreen();

  await typeTime("Bedtime", "7");
  await pressButton("Save");

  expect(screen.getByText("Both times are the same, so your pet never sleeps.")).toBeOnTheScreen();
  expect(screen.getByText("Stays up all night")).toBeOnTheScreen();
});

it("offers AM and PM on a 12-hour phone", async () => {
  await openPetScreen({ preparePhone: (phone) => (phone.systemInfo.is24HourClock = false) });

  await pressRow("Bedtime");
  await pressButton("AM");
  await pressButton("Save");

  expect(screen.getByText("Sleeps at 11:00 AM")).toBeOnTheScreen();
});
