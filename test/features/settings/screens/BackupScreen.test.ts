import { screen } from "@testing-library/react-native";

import { PERMISSION_NAMES } from "../../../../src/models/Permission";
import { createBackupText, DRAWING } from "../../../helpers/backups";
import { createDrawing, createSolidFrame, storeDrawings } from "../../../helpers/drawings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { pressButton } from "../../../helpers/renderApp";
import { renderSettingsRow } from "../../../helpers/settings";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";

function renderBackup(options?: TestDeviceOptions) {
  return renderSettingsRow("Backup and restore", options);
}

async function pickFile(text: string, options?: TestDeviceOptions) {
  const device = await renderBackup(options);
  device.phone.files.pickedFile = device.phone.files.createFile("backup.json", text);
  await pressButton("Restore from a file");
  return device;
}

describe("saving", () => {
  it("warns that the file holds phone numbers", async () => {
    await renderBackup();

    expect(screen.getByText(/holds the names and phone numbers/)).toBeOnTheScreen();
  });

  it("confirms a saved file", async () => {
    await renderBackup();

    await pressButton("Save a backup");

    expect(screen.getByText("Backup saved")).toBeOnTheScreen();
  });

  it("shows no result when the user cancels", async () => {
    await renderBackup({ preparePhone: (phone) => (phone.files.isSaveCancelled = true) });

    await pressButton("Save a backup");

    expect(screen.queryByText(/Backup saved|wasn't saved/)).toBeNull();
  });

  it("disables both actions until the file is written", async () => {
    const { phone } = await renderBackup();
    jest.spyOn(phone.files, "saveFile").mockReturnValue(new Promise(() => undefined));

    await pressButton("Save a backup");

    expect(screen.getByLabelText("Save a backup")).toBeDisabled();
    expect(screen.getByLabelText("Restore from a file")).toBeDisabled();
  });

  it("reports a corrupted drawing that was omitted", async () => {
    const { phone } = await renderBackup();
    phone.storage.entries.set(`drawing/${DRAWING.id}`, "{");

    await pressButton("Save a backup");

    expect(screen.getByText(/^1 drawing on this phone is damaged/)).toBeOnTheScreen();
  });

  it("reports a file write error", async () => {
    const { phone } = await renderBackup();
    jest.spyOn(phone.files, "saveFile").mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Save a backup");

    expect(screen.getByText(/^The file could not be written/)).toBeOnTheScreen();
    expect(consumeErrorLogs()).toEqual(['Backup operation "save" failed']);
  });
});

describe("restoring", () => {
  it("shows what the file holds and how much of it is new", async () => {
    await pickFile(createBackupText({ drawings: [DRAWING, createDrawing()], customBadges: [] }), {
      preparePhone: (phone) => storeDrawings(phone, [DRAWING]),
    });

    expect(screen.getByLabelText("Saved: 21 Jun 2026, 10:09")).toBeOnTheScreen();
    expect(screen.getByLabelText("Drawings: 2 (1 new)")).toBeOnTheScreen();
    expect(screen.getByLabelText("Badges: None")).toBeOnTheScreen();
  });

  it("explains that an edited drawing is kept in both versions", async () => {
    await pickFile(createBackupText(), {
      preparePhone: (phone) =>
        storeDrawings(phone, [{ ...DRAWING, frames: [createSolidFrame(1)] }]),
    });

    expect(screen.getByText(/You'll have both versions/)).toBeOnTheScreen();
  });

  it("applies the backup after confirmation", async () => {
    const device = await pickFile(createBackupText());

    await pressButton("Restore");

    expect(device.getSettings("charge").doneLevel).toBe(95);
  });

  it("confirms a completed restore", async () => {
    await pickFile(createBackupText());

    await pressButton("Restore");

    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  });

  it("applies nothing when the confirmation is cancelled", async () => {
    const device = await pickFile(createBackupText());

    await pressButton("Cancel");

    expect(device.getSettings("charge").doneLevel).toBe(80);
  });

  it("shows no dialog when the picker is cancelled", async () => {
    await renderBackup();

    await pressButton("Restore from a file");

    expect(screen.queryByText(/Restore this backup|Nothing was restored/)).toBeNull();
  });

  it("links to Permissions when the restored alerts lack one", async () => {
    await pickFile(createBackupText(), { permissions: ["contacts", "phoneState", "callLog"] });
    await pressButton("Restore");

    await pressButton("Open permissions");

    expect(screen.getByLabelText("Allow Nearby devices")).toBeOnTheScreen();
  });

  it("does not mention permissions that are granted", async () => {
    await pickFile(createBackupText(), { permissions: PERMISSION_NAMES });

    expect(screen.queryByText(/need permissions/)).toBeNull();
  });

  it.each([
    [/^This file is a drawing/, '{"frames":[]}'],
    [/newer version of Dotling/, '{"format":"dotling.backup","version":2}'],
    [/damaged or incomplete/, createBackupText().slice(0, -1)],
  ])("explains an invalid file with %s", async (expectedMessage, text) => {
    await pickFile(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("reports a storage write error", async () => {
    const { phone } = await pickFile(createBackupText());
    phone.storage.shouldFailWrite = (key) => key === "deviceAlerts";

    await pressButton("Restore");

    expect(screen.getByText(/^The phone's storage may be full/)).toBeOnTheScreen();
    expect(consumeErrorLogs()).toEqual(['Backup operation "restore" failed']);
  });
});
