import { screen } from "@testing-library/react-native";
import { GifReader } from "omggif";

import {
  contactAlertsAtom,
  customBadgesAtom,
  deviceAlertsAtom,
} from "../../../../../src/atoms/collectionAtoms";
import { drawingReferencesAtom } from "../../../../../src/atoms/drawingReferenceAtoms";
import { createDrawing, createSolidFrame } from "../../../../helpers/drawings";
import { consumeErrorLogs } from "../../../../helpers/errorLogs";
import { listCardNames, openGallery, selectMenuItem } from "../../../../helpers/gallery";
import {
  advanceAppTime,
  performAction,
  pressButton,
  typeText,
} from "../../../../helpers/renderApp";
import type { TestDevice } from "../../../../helpers/TestDevice";

const SUN = createDrawing({ frames: [createSolidFrame(1), createSolidFrame(3)] });

function referenceSunEverywhere(device: TestDevice) {
  const { store } = device.engine;
  return performAction(async () => {
    await device.updateSettings("canvas", { drawingIds: [SUN.id] });
    await device.updateSettings("charge", { plugInAnimationId: SUN.id });
    await store.set(customBadgesAtom, () => [{ id: "badge", text: "HELLO", iconId: SUN.id }]);
    await store.set(contactAlertsAtom, () => [
      {
        id: "contact",
        contactKey: "ada",
        displayLabel: "Ada",
        phoneNumbers: ["5550100"],
        animationId: SUN.id,
        reminderMin: 0,
      },
    ]);
    await store.set(deviceAlertsAtom, () => [
      { id: "device", bluetoothAddress: "00:11:22:33:44:55", label: "Car", animationId: SUN.id },
    ]);
  });
}

describe("rename", () => {
  it("shows the new name on the card", async () => {
    await openGallery([SUN]);
    await selectMenuItem("Sun", "Rename");

    await typeText("Name", " Sunrise ");
    await pressButton("Save");

    expect(listCardNames()).toEqual(["Sunrise"]);
  });

  it.each([
    ["only spaces", "  "],
    ["41 characters", "A".repeat(41)],
  ])("rejects a name of %s", async (_title, name) => {
    await openGallery([SUN]);
    await selectMenuItem("Sun", "Rename");

    await typeText("Name", name);
    await pressButton("Save");

    expect(screen.getByText("Use 1 to 40 characters")).toBeOnTheScreen();
  });

  it("retains the card order when the name is unchanged", async () => {
    await openGallery([
      createDrawing({ name: "Old", updatedAt: "2026-01-01T00:00:00.000Z" }),
      createDrawing({ name: "Recent", updatedAt: "2026-02-01T00:00:00.000Z" }),
    ]);
    await selectMenuItem("Old", "Rename");

    await pressButton("Save");

    expect(listCardNames()).toEqual(["Recent", "Old"]);
  });

  it("retains the typed name on screen after a write error", async () => {
    const device = await openGallery([SUN]);
    device.phone.storage.shouldFailWrite = () => true;
    await selectMenuItem("Sun", "Rename");

    await typeText("Name", "Sunrise");
    await pressButton("Save");

    consumeErrorLogs();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Sunrise")).toBeOnTheScreen();
  });
});

describe("duplicate", () => {
  it.each([
    ["Sun", "Sun copy"],
    ["A".repeat(40), `${"A".repeat(35)} copy`],
  ])("adds a copy of %j named %j", async (name, expectedName) => {
    await openGallery([createDrawing({ name })]);

    await selectMenuItem(name, "Duplicate");

    expect(listCardNames()).toEqual([expectedName, name]);
  });
});

describe("share", () => {
  it("shares a JSON file for a name with a slash and an emoji", async () => {
    const device = await openGallery([createDrawing({ name: "Day/night 🌗" })]);

    await selectMenuItem("Day/night 🌗", "Share file");

    expect(device.phone.files.sharedFiles).toMatchObject([
      { name: "Day_night 🌗_data.json", mimeType: "application/json" },
    ]);
  });

  it("writes the attribution back", async () => {
    const device = await openGallery([{ ...SUN, meta: { author: "Ada", postId: 7 } }]);

    await selectMenuItem("Sun", "Share file");

    const [{ content }] = device.phone.files.sharedFiles;
    expect(JSON.parse(content as string).meta).toEqual({ author: "Ada", postId: 7 });
  });

  it("shares a GIF with every frame", async () => {
    const device = await openGallery([SUN]);

    await selectMenuItem("Sun", "Share as GIF");
    await advanceAppTime(10);

    const [{ content }] = device.phone.files.sharedFiles;
    expect(new GifReader(content as Uint8Array).numFrames()).toBe(2);
  });

  it("shows the progress of a GIF", async () => {
    await openGallery([SUN]);

    await selectMenuItem("Sun", "Share as GIF");
    await advanceAppTime(1);

    expect(screen.getByText("50%")).toBeOnTheScreen();
  });

  it("shares nothing when a GIF is cancelled", async () => {
    const device = await openGallery([SUN]);
    await selectMenuItem("Sun", "Share as GIF");

    await pressButton("Cancel");
    await advanceAppTime(10);

    expect(device.phone.files.sharedFiles).toEqual([]);
  });

  it("reports a failure of the share sheet", async () => {
    const device = await openGallery([SUN]);
    device.phone.files.shareFile = () => Promise.reject(new Error("Injected share error"));

    await selectMenuItem("Sun", "Share file");

    consumeErrorLogs();
    expect(screen.getByText("The drawing could not be shared. Try again.")).toBeOnTheScreen();
  });
});

describe("Canvas", () => {
  it("appends the drawing to those already chosen", async () => {
    const moon = createDrawing({ name: "Moon" });
    const device = await openGallery([SUN, moon]);
    await performAction(() => device.updateSettings("canvas", { drawingIds: [moon.id] }));

    await selectMenuItem("Sun", "Show on Canvas");

    expect(device.getSettings("canvas").drawingIds).toEqual([moon.id, SUN.id]);
  });

  it("leads to the Canvas screen from the snackbar", async () => {
    await openGallery([SUN]);
    await selectMenuItem("Sun", "Show on Canvas");

    await pressButton("Open Canvas");

    expect(screen.getByRole("heading", { name: "Canvas" })).toBeOnTheScreen();
  });

  it("removes a drawing that is already chosen", async () => {
    const device = await openGallery([SUN]);
    await selectMenuItem("Sun", "Show on Canvas");

    await selectMenuItem("Sun", "Remove from Canvas");

    expect(device.getSettings("canvas").drawingIds).toEqual([]);
  });

  it("warns that a 25x25 drawing is scaled down on a 13x13 phone", async () => {
    await openGallery([SUN], { model: "phone4aPro" });

    await pressButton("Options for Sun");

    expect(screen.getByText(/scaled down to 13×13/)).toBeOnTheScreen();
  });
});

describe("delete", () => {
  it.each([
    ["Delete", []],
    ["Cancel", ["Sun"]],
  ])("answering %j leaves the cards %j", async (answer, expectedNames) => {
    await openGallery([SUN]);
    await selectMenuItem("Sun", "Delete");

    await pressButton(answer);

    expect(listCardNames()).toEqual(expectedNames);
  });

  it("names each toy, badge and alert that uses the drawing", async () => {
    await referenceSunEverywhere(await openGallery([SUN]));

    await selectMenuItem("Sun", "Delete");

    expect(
      screen.getByText(
        /• The Canvas toy • The Charge toy • The badge “HELLO” • The call alert for Ada • The Bluetooth alert for Car/,
      ),
    ).toBeOnTheScreen();
  });

  it("clears every reference to the drawing", async () => {
    const device = await openGallery([SUN]);
    await referenceSunEverywhere(device);
    await selectMenuItem("Sun", "Delete");

    await pressButton("Delete");

    expect(device.engine.store.get(drawingReferencesAtom)).toEqual([]);
  });

  it("reports a write error", async () => {
    const device = await openGallery([SUN]);
    device.phone.storage.shouldFailWrite = (key) => key.startsWith("drawing/");
    await selectMenuItem("Sun", "Delete");

    await pressButton("Delete");

    consumeErrorLogs();
    expect(screen.getByText("“Sun” could not be deleted. Try again.")).toBeOnTheScreen();
  });
});
