import { type Atom, atom, type WritableAtom } from "jotai/vanilla";

import { logError } from "../core/logError";
import type { StorageFormat } from "../core/storage/formats";
import { databaseAtom } from "./databaseAtoms";

/** Must be pure: it runs a second time when the stored value arrives after the update. */
type Updater<Value> = (value: Value) => Value;

export interface CollectionControls {
  key: string;
  /** Reads the key if it is unread, then writes it if it has unsaved changes. True on success. */
  synchronizeAtom: WritableAtom<null, [], Promise<boolean>>;
  /** True from a failed save until the next successful one. */
  hasSaveErrorAtom: Atom<boolean>;
}

export interface StoredCollection<Value> extends CollectionControls {
  /** An update is visible at once. Its promise resolves to false when it could not be saved. */
  valueAtom: WritableAtom<Value, [Updater<Value>], Promise<boolean>>;
  /** Replaces the value in memory with one that the caller has already written to `key`. */
  adoptSavedValueAtom: WritableAtom<null, [Value], void>;
}

export function createStoredCollection<Value>(
  key: string,
  format: StorageFormat<Value>,
): StoredCollection<Value> {
  const currentValueAtom = atom(format.emptyValue);
  const isLoadedAtom = atom(false);
  const updatesBeforeLoadAtom = atom<Updater<Value>[]>([]);
  const isDirtyAtom = atom(false);
  const hasSaveErrorAtom = atom(false);

  const loadAtom = atom(null, async (get, set) => {
    const [storedValue] = await get(databaseAtom).readValues([key], format);
    // A concurrent load has finished first, and the value may have been updated since.
    if (get(isLoadedAtom)) return;

    const updates = get(updatesBeforeLoadAtom);
    set(isLoadedAtom, true);
    set(updatesBeforeLoadAtom, []);
    set(currentValueAtom, () => updates.reduce((value, update) => update(value), storedValue));
  });

  const saveAtom = atom(null, async (get, set) => {
    const value = get(currentValueAtom);
    await get(databaseAtom).writeValues({ [key]: value });
    set(isDirtyAtom, get(currentValueAtom) !== value);
    set(hasSaveErrorAtom, false);
  });

  const synchronizeAtom = atom(null, async (get, set) => {
    try {
      if (!get(isLoadedAtom)) await set(loadAtom);
      if (get(isDirtyAtom)) await set(saveAtom);
      return true;
    } catch (error) {
      logError(`Synchronizing storage key "${key}" failed`, error);
      set(hasSaveErrorAtom, get(isDirtyAtom));
      return false;
    }
  });

  const valueAtom = atom(
    (get) => get(currentValueAtom),
    (get, set, update: Updater<Value>) => {
      const previousValue = get(currentValueAtom);
      set(currentValueAtom, update);
      if (!get(isLoadedAtom)) set(updatesBeforeLoadAtom, (updates) => [...updates, update]);
      if (!get(isLoadedAtom) || get(currentValueAtom) !== previousValue) set(isDirtyAtom, true);
      return set(synchronizeAtom);
    },
  );

  const adoptSavedValueAtom = atom(null, (_get, set, value: Value) => {
    set(currentValueAtom, () => value);
  });

  return { key, valueAtom, synchronizeAtom, hasSaveErrorAtom, adoptSavedValueAtom };
}
