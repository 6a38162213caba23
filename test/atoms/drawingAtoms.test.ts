import {
  contactAlertsAtom,
  customBadgesAtom,
  deviceAlertsAtom,
} from "../../src/atoms/collectionAtoms";
import {
  deleteDrawingAtom,
  loadAllDrawingsAtom,
  saveDrawingAtom,
  sortedDrawingsAtom,
} from "../../src/atoms/drawingAtoms";
import { drawingReferencesAtom } from "../../src/atoms/drawingReferenceAtoms";
import { createDrawing, storeDrawings } from "../helpers/drawings";
import { consumeErrorLogs } from "../helpers/errorLogs";
import { startDevice } from "../helpers/TestDevice";

const SUN = createDrawing({ name: "Sun", updatedAt: "2026-01-01T00:00:00.000Z" });
const MOON = createDrawing({ name: "Moon", updatedAt: "2026-02-01T00:00:00.000Z" });

function startWithDrawings(drawings) {
  return startDevice({ preparePhone: (phone) => storeDrawings(phone, drawings) });
}

function listLoadedNames(device) {
  return device.engine.store.get(sortedDrawingsAtom).map((drawing) => drawing.name);
}

async function listStoredNames(device) {
  await device.restartProcess();
  await device.engine.store.set(loadAllDrawingsAtom);
  return listLoadedNames(device);
}

async function addEveryReference(device, drawingId) {
  const { store } = device.engine;
  await device.updateSettings("canvas", { drawingIds: [drawingId] });
  await device.updateSettings("charge", { plugInAnimationId: drawingId });
  await store.set(customBadgesAtom, () => [{ id: "1", text: "HI", iconId: drawingId }]);
  await store.set(contactAlertsAtom, () => [
    {
      id: "2",
      contactKey: "ana",
      displayLabel: "Ana",
      phoneNumbers: [],
      animationId: drawingId,
      reminderMin: 0,
    },
  ]);
  await store.set(deviceAlertsAtom, () => [
    { id: "3", bluetoothAddress: "02:00:00:00:00:01", label: "Car", animationId: drawingId },
  ]);
}

it("reads only the referenced drawings at start", async () => {
  const device = await startWithDrawings([SUN, MOON]);
  await device.updateSettings("canvas", { drawingIds: [SUN.id] });

  await device.restartProcess();

  expect(listLoadedNames(device)).toEqual(["Sun"]);
});

it("sorts the most recently changed drawing first", async () => {
  const device = await startWithDrawings([SUN, MOON]);

  expect(await listStoredNames(device)).toEqual(["Moon", "Sun"]);
});

it("loads the other drawings when one is invalid", async () => {
  const device = await startWithDrawings([
    { ...SUN, frames: [{ pixels: "9".repeat(625), durationMs: 100 }] },
    MOON,
  ]);

  expect(await listStoredNames(device)).toEqual(["Moon"]);
});

it("retains the reference to a drawing that fails to load", async () => {
  const device = await startWithDrawings([{ ...SUN, frames: [] }]);
  await device.updateSettings("canvas", { drawingIds: [SUN.id] });

  await device.restartProcess();

  expect(device.getSettings("canvas").drawingIds).toEqual([SUN.id]);
});

it("refuses to overwrite a drawing with one that could not be loaded again", async () => {
  const device = await startWithDrawings([SUN]);

  await device.engine.store.set(saveDrawingAtom, { ...SUN, frames: [] });
  consumeErrorLogs();

  expect(await listStoredNames(device)).toEqual(["Sun"]);
});

it("refuses a drawing that is too large for Android to read back", async () => {
  const device = await startWithDrawings([]);

  await device.engine.store.set(saveDrawingAtom, { ...SUN, meta: { author: "a".repeat(700_000) } });
  consumeErrorLogs();

  expect(await listStoredNames(device)).toEqual([]);
});

it("finds each kind of reference", async () => {
  const device = await startWithDrawings([SUN]);

  await addEveryReference(device, SUN.id);

  const owners = device.engine.store.get(drawingReferencesAtom).map(({ owner }) => owner);
  expect(owners).toEqual(["canvas", "charge", "badge", "contactAlert", "deviceAlert"]);
});

it("removes a deleted drawing from storage", async () => {
  const device = await startWithDrawings([SUN, MOON]);

  await device.engine.store.set(deleteDrawingAtom, SUN.id);

  expect(await listStoredNames(device)).toEqual(["Moon"]);
});

it("clears every reference to a deleted drawing", async () => {
  const device = await startWithDrawings([SUN]);
  await addEveryReference(device, SUN.id);

  await device.engine.store.set(deleteDrawingAtom, SUN.id);
  await device.restartProcess();

  expect(device.engine.store.get(drawingReferencesAtom)).toEqual([]);
});

it("retains a drawing when its deletion cannot clear a reference", async () => {
  const device = await startWithDrawings([SUN]);
  await addEveryReference(device, SUN.id);
  device.phone.storage.shouldFailWrite = (key) => key === "deviceAlerts";

  await device.engine.store.set(deleteDrawingAtom, SUN.id);
  consumeErrorLogs();

  expect(await listStoredNames(device)).toEqual(["Sun"]);
});

it("deletes an unreferenced drawing while the storage is full", async () => {
  const device = await startWithDrawings([SUN, MOON]);
  device.phone.storage.setMany = () => Promise.reject(new Error("Injected write error"));

  await device.engine.store.set(deleteDrawingAtom, SUN.id);

  expect(await listStoredNames(device)).toEqual(["Moon"]);
});
