import { fireEvent, screen } from "@testing-library/react-native";

import { typeText } from "../../../helpers/renderApp";
import { openPetScreen } from "../openPetScreen";

it("saves the name without surrounding spaces", async () => {
  const device = await openPetScreen();

  await typeText("Name", " Sir Hops ");

  expect(device.getSettings("pet").name).toBe("Sir Hops");
});

it.each(["Sir ", "A".repeat(21)])("keeps the typed text %p in the field", async (text) => {
  await openPetScreen();

  await typeText("Name", text);

  expect(screen.getByLabelText("Name")).toHaveProp("value", text);
});

it.each(["<b>&{{name}}", "$t(common.save) $&", "🐸".repeat(20)])(
  "shows the name %p literally",
  async (name) => {
    await openPetScreen();

    await typeText("Name", name);

    expect(screen.getByText(`${name} is happy`)).toBeOnTheScreen();
  },
);

it.each([
  ["  ", "Give your pet a name"],
  ["A".repeat(21), "Use 20 characters or fewer"],
])("refuses %p with the message %p", async (text, expectedMessage) => {
  const device = await openPetScreen();

  await typeText("Name", text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(device.getSettings("pet").name).toBe("Mochi");
});

it("restores the name from before the edit when the field is backspaced to empty", async () => {
  const device = await openPetScreen();
  await typeText("Name", "Pip");
  fireEvent(screen.getByLabelText("Name"), "focus");

  for (const text of ["Pi", "P", ""]) await typeText("Name", text);

  expect(device.getSettings("pet").name).toBe("Pip");
});

it("shows the saved name when the empty field loses the focus", async () => {
  await openPetScreen();
  await typeText("Name", "");

  fireEvent(screen.getByLabelText("Name"), "blur");

  expect(screen.getByLabelText("Name")).toHaveProp("value", "Mochi");
});
