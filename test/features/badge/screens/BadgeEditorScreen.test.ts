import { screen } from "@testing-library/react-native";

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
  it("returns to the list with the new badge in upper case and selected", async () => {
    await openNewBadge();

    await typeText("Message", " back at 5 ");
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
    ["A".repeat(27), "A badge fits 24 characters. Remove 3."],
  ])("refuses %j with %j", async (text, expectedMessage) => {
    await openNewBadge();

    await typeText("Message", text);
    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("stays open after a write error, and a retry saves one badge", async () => {
    const device = await openNewBadge();
    await typeText("Message", "HELLO");
    device.phone.storage.shouldFailWrite = () => true;
    await pressButton("Save");
    expect(consumeErrorLogs()).toHaveLength(1);

    device.phone.storage.shouldFailWrite = () => false;
    await pressButton("Save");

    expect(getBadges(device)).toMatchObject([{ text: "HELLO" }]);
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
