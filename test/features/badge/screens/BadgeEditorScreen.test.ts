import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { customBadgesAtom } from "../../../../src/atoms/collectionAtoms";
import { createDrawing, storeDrawings } from "../../../helpers/drawings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import {
  openApp,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
  typeText,
} from "../../../helpers/renderApp";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../../helpers/TestDevice";

const ON_AIR = { id: "air", text: "ON AIR", iconId: "phone" };
const LUNCH = { id: "lunch", text: "LUNCH", iconId: "lunch" };

async function openNewBadge(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressRow("Badge");
  await pressRow("New badge");
  return device;
}

/** Opens one of two saved badges, of which "ON AIR" is selected. */
async function openSavedBadge(text: string) {
  const device = await startDevice();
  await device.engine.store.set(customBadgesAtom, () => [ON_AIR, LUNCH]);
  await device.updateSettings("badge", { selectedBadgeId: ON_AIR.id });
  await openApp(device);
  await pressRow("Badge");
  await pressButton(`Edit ${text}`);
  return device;
}

function getBadges(device: TestDevice) {
  return device.engine.store.get(customBadgesAtom);
}

describe("saving", () => {
  it("stores the normalised text", async () => {
    const device = await openNewBadge();

    await typeText("Message", " back at 5 ");
    await pressButton("Save");

    expect(getBadges(device)).toMatchObject([{ text: "BACK AT 5" }]);
  });

  it("returns to the list with the new badge selected", async () => {
    await openNewBadge();

    await typeText("Message", "BACK AT 5");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "BACK AT 5, Selected" })).toBeOnTheScreen();
  });

  it("replaces an edited badge at its index", async () => {
    const device = await openSavedBadge("ON AIR");

    await pressByRole("radio", "Moon");
    await pressButton("Save");

    expect(getBadges(device)).toEqual([{ id: "air", text: "ON AIR", iconId: "moon" }, LUNCH]);
  });

  it("stores a Studio drawing as the icon", async () => {
    const drawing = createDrawing({ name: "Sun" });
    const device = await openNewBadge({ preparePhone: (phone) => storeDrawings(phone, [drawing]) });
    await typeText("Message", "OUTSIDE");

    await pressRow("Icon from Studio");
    await pressByRole("radio", "Sun");
    await pressButton("Save");

    expect(getBadges(device)).toMatchObject([{ iconId: drawing.id }]);
  });

  it.each([
    ["  ", "Type a message first"],
    ["R&D", "“&” isn't allowed. Use A–Z, 0–9 and spaces."],
    ["A".repeat(27), "A badge fits 24 characters. Remove 3."],
  ])("refuses %j with %j", async (text, expectedMessage) => {
    await openNewBadge();

    await typeText("Message", text);
    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("dismisses the keyboard, which can cover the error, when it refuses the text", async () => {
    await openNewBadge();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressButton("Save");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    dismissKeyboard.mockRestore();
  });

  it("lists one badge after a double tap", async () => {
    await openNewBadge();
    await typeText("Message", "HELLO");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");

    expect(screen.getAllByRole("button", { name: "Edit HELLO" })).toHaveLength(1);
  });
});

describe("after a write error", () => {
  async function saveWithWriteError() {
    const device = await openNewBadge();
    await typeText("Message", "HELLO");
    device.phone.storage.shouldFailWrite = () => true;
    await pressButton("Save");
    consumeErrorLogs();
    device.phone.storage.shouldFailWrite = () => false;
    return device;
  }

  it("keeps the typed text on screen", async () => {
    await saveWithWriteError();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("HELLO");
  });

  it("stores one badge on a second save", async () => {
    const device = await saveWithWriteError();

    await pressButton("Save");

    expect(getBadges(device)).toMatchObject([{ text: "HELLO" }]);
  });

  it("does not offer to discard the badge, which is already in the list", async () => {
    await saveWithWriteError();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Edit HELLO" })).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("does not ask when nothing changed", async () => {
    await openSavedBadge("LUNCH");

    await pressButton("Back");

    expect(screen.getByText("Your badges")).toBeOnTheScreen();
  });

  it('keeps the typed text after "Keep editing"', async () => {
    await openNewBadge();
    await typeText("Message", "hello");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("hello");
  });

  it('keeps the saved text after "Discard"', async () => {
    await openSavedBadge("LUNCH");
    await typeText("Message", "DINNER");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.getByRole("button", { name: "Edit LUNCH" })).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  it.each([
    ["Delete", ["air"]],
    ["Cancel", ["air", "lunch"]],
  ])("asks first, and %s leaves %j", async (answer, expectedIds) => {
    const device = await openSavedBadge("LUNCH");

    await pressButton("Delete badge");
    await pressButton(answer);

    expect(getBadges(device).map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ["ON AIR", "meeting"],
    ["LUNCH", "air"],
  ])("%s leaves selectedBadgeId as %s", async (text, expectedId) => {
    const device = await openSavedBadge(text);

    await pressButton("Delete badge");
    await pressButton("Delete");

    expect(device.getSettings("badge").selectedBadgeId).toBe(expectedId);
  });
});
