import { readUserDataAtom } from "../../../../src/atoms/backupAtoms";
import { customBadgesAtom } from "../../../../src/atoms/collectionAtoms";
import { deleteDrawingAtom, saveDrawingAtom } from "../../../../src/atoms/drawingAtoms";
import { parseBackup } from "../../../../src/features/settings/logic/backupFile";
import {
  exportBackup,
  pickBackup,
  restoreBackup,
} from "../../../../src/features/settings/services/backupService";
import {
  BADGE,
  createBackupText,
  DRAWING,
  EMPTY_USER_DATA,
  FILLED_USER_DATA,
} from "../../../helpers/backups";
import { createSolidFrame, storeDrawings } from "../../../helpers/drawings";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { startDevice, type TestDevice } from "../../../helpers/TestDevice";

const BACKUP = parseBackup(createBackupText());
const STORAGE_KEYS = [
  "toyConfigs",
  "customBadges",
  "contactAlerts",
  "deviceAlerts",
  `drawing/${DRAWING.id}`,
];

async function startFilledDevice() {
  const device = await startDevice();
  await restoreBackup(device.engine.store, BACKUP);
  await device.restartProcess();
  return device;
}

function startDeviceWithReadError(failingKey: string) {
  return startDevice({
    preparePhone(phone) {
      storeDrawings(phone, [DRAWING]);
      phone.storage.shouldFailRead = (key) => key === failingKey;
    },
  });
}

async function readDataAfterRestart(device: TestDevice) {
  await device.restartProcess();
  return device.engine.store.set(readUserDataAtom);
}

describe("exportBackup", () => {
  it("saves every record in a JSON file that is named after the date", async () => {
    const { engine, phone } = await startFilledDevice();

    await exportBackup(engine.store);

    expect(phone.files.savedFiles).toEqual([
      {
        name: "dotling-backup-2026-06-21.json",
        mimeType: "application/json",
        content: createBackupText(),
      },
    ]);
  });

  it("includes a drawing that the engine has not loaded", async () => {
    const device = await startDevice({ preparePhone: (phone) => storeDrawings(phone, [DRAWING]) });

    await exportBackup(device.engine.store);

    const [{ content }] = device.phone.files.savedFiles;
    expect(parseBackup(String(content)).data.drawings).toEqual([DRAWING]);
  });

  it.each(STORAGE_KEYS)("saves no file when %s cannot be read", async (key) => {
    const { engine, phone } = await startDeviceWithReadError(key);

    await expect(exportBackup(engine.store)).rejects.toMatchObject({ code: "storageReadFailed" });

    expect(phone.files.savedFiles).toEqual([]);
    consumeErrorLogs();
  });
});

describe("pickBackup", () => {
  it("rejects a file over 32 MiB without reading it", async () => {
    const { engine, phone } = await startDevice();
    phone.files.pickedFile = { uri: "unreadable", name: "video.mp4", byteCount: 33_554_433 };

    await expect(pickBackup(engine.store)).rejects.toMatchObject({ code: "fileTooLarge" });
  });

  it("accepts a file of exactly 32 MiB", async () => {
    const { engine, phone } = await startDevice();
    const text = createBackupText().padEnd(33_554_432);
    phone.files.pickedFile = phone.files.createFile("backup.json", text);

    expect((await pickBackup(engine.store)).backup).toEqual(BACKUP);
  });
});

describe("restoreBackup", () => {
  it("stores every record on an empty phone", async () => {
    const device = await startDevice();

    await restoreBackup(device.engine.store, BACKUP);

    expect(await readDataAfterRestart(device)).toEqual(FILLED_USER_DATA);
  });

  it("makes every record visible without a restart", async () => {
    const { engine } = await startDevice();

    await restoreBackup(engine.store, BACKUP);

    expect(await engine.store.set(readUserDataAtom)).toEqual(FILLED_USER_DATA);
  });

  it("changes only the toy configs when the backup has no records", async () => {
    const device = await startFilledDevice();

    await restoreBackup(device.engine.store, { ...BACKUP, data: EMPTY_USER_DATA });

    expect(await readDataAfterRestart(device)).toEqual({
      ...FILLED_USER_DATA,
      toyConfigs: EMPTY_USER_DATA.toyConfigs,
    });
  });

  it("leaves one of each version of an edited drawing after two restores", async () => {
    const device = await startFilledDevice();
    const editedDrawing = { ...DRAWING, frames: [createSolidFrame(1)] };
    await device.engine.store.set(saveDrawingAtom, editedDrawing);

    await restoreBackup(device.engine.store, BACKUP);
    await restoreBackup(device.engine.store, BACKUP);

    expect((await readDataAfterRestart(device)).drawings).toMatchObject([
      editedDrawing,
      { name: "Sun (backup)", frames: DRAWING.frames },
    ]);
  });

  it("restores a drawing that was deleted in the same process", async () => {
    const { engine } = await startFilledDevice();
    await engine.store.set(deleteDrawingAtom, DRAWING.id);

    await restoreBackup(engine.store, BACKUP);

    expect((await engine.store.set(readUserDataAtom)).drawings).toEqual([DRAWING]);
  });

  it("replaces a drawing whose stored value is corrupted", async () => {
    const device = await startDevice();
    device.phone.storage.entries.set(`drawing/${DRAWING.id}`, "{");

    await restoreBackup(device.engine.store, BACKUP);

    expect((await readDataAfterRestart(device)).drawings).toEqual([DRAWING]);
  });

  it("retains a badge that is saved while the restore is being written", async () => {
    const device = await startDevice();
    const { storage } = device.phone;
    const concurrentBadge = { id: "concurrent", text: "BUSY", iconId: "chat" };
    const setMany = storage.setMany.bind(storage);
    jest.spyOn(storage, "setMany").mockImplementationOnce((entries) => {
      device.engine.store.set(customBadgesAtom, (badges) => [...badges, concurrentBadge]);
      return setMany(entries);
    });

    await restoreBackup(device.engine.store, BACKUP);

    expect((await readDataAfterRestart(device)).customBadges).toEqual([concurrentBadge, BADGE]);
  });

  it.each(STORAGE_KEYS)("changes nothing when %s cannot be written", async (failingKey) => {
    const device = await startDevice();
    device.phone.storage.shouldFailWrite = (key) => key === failingKey;

    await expect(restoreBackup(device.engine.store, BACKUP)).rejects.toThrow("write error");

    expect(await device.engine.store.set(readUserDataAtom)).toEqual(EMPTY_USER_DATA);
    expect(await readDataAfterRestart(device)).toEqual(EMPTY_USER_DATA);
  });

  it.each(STORAGE_KEYS)("writes nothing when %s cannot be read", async (key) => {
    const { engine, phone } = await startDeviceWithReadError(key);
    const previousEntries = new Map(phone.storage.entries);

    await expect(restoreBackup(engine.store, BACKUP)).rejects.toThrow("storageReadFailed");

    expect(phone.storage.entries).toEqual(previousEntries);
    consumeErrorLogs();
  });
});
