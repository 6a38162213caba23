import { atom } from "jotai/vanilla";

import type { UserData } from "../models/Backup";
import { collections } from "./collectionAtoms";
import { databaseAtom } from "./databaseAtoms";
import {
  adoptSavedDrawingsAtom,
  getDrawingKey,
  loadAllDrawingsAtom,
  loadedDrawingsAtom,
} from "./drawingAtoms";

const { toyConfigs, customBadges, contactAlerts, deviceAlerts } = collections;

const synchronizeCollectionsAtom = atom(null, async (_get, set) => {
  const results = await Promise.all(
    [toyConfigs, customBadges, contactAlerts, deviceAlerts].map((collection) =>
      set(collection.synchronizeAtom),
    ),
  );
  return results.every(Boolean);
});

/** Resolves to null, never to partial data, when storage fails. */
export const readUserDataAtom = atom(null, async (get, set): Promise<UserData | null> => {
  if (!(await set(loadAllDrawingsAtom)) || !(await set(synchronizeCollectionsAtom))) return null;

  return {
    toyConfigs: get(toyConfigs.valueAtom),
    customBadges: get(customBadges.valueAtom),
    contactAlerts: get(contactAlerts.valueAtom),
    deviceAlerts: get(deviceAlerts.valueAtom),
    drawings: Array.from(get(loadedDrawingsAtom).values()),
  };
});

/** Counts every drawing key, including those whose value is corrupted and does not load. */
export const countDrawingKeysAtom = atom(null, async (get) => {
  const keys = await get(databaseAtom).listKeys(getDrawingKey(""));
  return keys.length;
});

/**
 * Replaces the toy configs and appends the other records in one atomic write. Rejects with nothing
 * changed when that write fails. `readUserDataAtom` must have succeeded first.
 */
export const addUserDataAtom = atom(null, async (get, set, changes: UserData) => {
  const mergeBadges = () => [...get(customBadges.valueAtom), ...changes.customBadges];
  const mergeContactAlerts = () => [...get(contactAlerts.valueAtom), ...changes.contactAlerts];
  const mergeDeviceAlerts = () => [...get(deviceAlerts.valueAtom), ...changes.deviceAlerts];
  const database = get(databaseAtom);

  await database.writeValues({
    ...Object.fromEntries(changes.drawings.map((drawing) => [getDrawingKey(drawing.id), drawing])),
    [customBadges.key]: mergeBadges(),
    [contactAlerts.key]: mergeContactAlerts(),
    [deviceAlerts.key]: mergeDeviceAlerts(),
    [toyConfigs.key]: changes.toyConfigs,
  });

  // Each record is adopted before the records that refer to it.
  set(adoptSavedDrawingsAtom, changes.drawings);
  set(customBadges.adoptSavedValueAtom, mergeBadges());
  set(contactAlerts.adoptSavedValueAtom, mergeContactAlerts());
  set(deviceAlerts.adoptSavedValueAtom, mergeDeviceAlerts());
  set(toyConfigs.adoptSavedValueAtom, changes.toyConfigs);

  // An edit during the write is included above, but it has queued a value that lacks `changes`.
  await database.waitForWrites();
  await set(synchronizeCollectionsAtom);
});
