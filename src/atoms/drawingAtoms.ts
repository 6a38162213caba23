import { atom } from "jotai/vanilla";

import { logError } from "../core/logError";
import { createRecordFormat } from "../core/storage/formats";
import { type StoredDrawing, storedDrawingSchema } from "../models/Drawing";
import { databaseAtom } from "./databaseAtoms";
import { clearDrawingReferencesAtom, drawingReferencesAtom } from "./drawingReferenceAtoms";

// Each drawing has its own key, because Android cannot read back a value over about 2 MB.
const KEY_PREFIX = "drawing/";
const DRAWING_FORMAT = createRecordFormat(storedDrawingSchema);

export function getDrawingKey(drawingId: string): string {
  return KEY_PREFIX + drawingId;
}

const drawingsByIdAtom = atom<ReadonlyMap<string, StoredDrawing>>(new Map());

/** Ids whose key is absent, invalid or deleted. They are not read again. */
const unavailableIdsAtom = atom<ReadonlySet<string>>(new Set<string>());

/** The drawings read so far: those in use, and all others after `loadAllDrawingsAtom`. */
export const loadedDrawingsAtom = atom((get) => get(drawingsByIdAtom));

/** The loaded drawings, most recently changed first. */
export const sortedDrawingsAtom = atom((get) =>
  Array.from(get(drawingsByIdAtom).values()).sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  ),
);

/** Adds drawings that are already in storage to `loadedDrawingsAtom`. */
export const adoptSavedDrawingsAtom = atom(null, (get, set, drawings: StoredDrawing[]) => {
  const drawingsById = new Map(get(drawingsByIdAtom));
  for (const drawing of drawings) drawingsById.set(drawing.id, drawing);
  set(drawingsByIdAtom, drawingsById);
});

const loadDrawingsAtom = atom(null, async (get, set, drawingIds: string[]) => {
  const isUnread = (id: string) =>
    !get(drawingsByIdAtom).has(id) && !get(unavailableIdsAtom).has(id);
  const unreadIds = drawingIds.filter(isUnread);
  if (unreadIds.length === 0) return;

  const results = await get(databaseAtom).readValues(unreadIds.map(getDrawingKey), DRAWING_FORMAT);
  // A drawing that was saved or deleted during the read is newer than the value that was read.
  const drawings = results.filter((drawing) => drawing !== null).filter(({ id }) => isUnread(id));
  set(adoptSavedDrawingsAtom, drawings);
  set(unavailableIdsAtom, (ids) => new Set([...ids, ...unreadIds.filter(isUnread)]));
});

/** Lists the stored drawings without reading them. */
export const listDrawingIdsAtom = atom(null, async (get) => {
  const keys = await get(databaseAtom).listKeys(KEY_PREFIX);
  return keys
    .map((key) => key.slice(KEY_PREFIX.length))
    .filter((id) => get(drawingsByIdAtom).has(id) || !get(unavailableIdsAtom).has(id));
});

async function tryStorageOperation(name: string, operation: () => Promise<void>): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    logError(`${name} failed`, error);
    return false;
  }
}

export const loadReferencedDrawingsAtom = atom(null, (get, set) => {
  const drawingIds = get(drawingReferencesAtom).map((reference) => reference.drawingId);
  return tryStorageOperation("Reading referenced drawings", () =>
    set(loadDrawingsAtom, drawingIds),
  );
});

export const loadAllDrawingsAtom = atom(null, (_get, set) =>
  tryStorageOperation("Reading all drawings", async () => {
    await set(loadDrawingsAtom, await set(listDrawingIdsAtom));
  }),
);

/** Creates or replaces a drawing. Resolves to false, with nothing changed, when the write fails. */
export const saveDrawingAtom = atom(null, (get, set, drawing: StoredDrawing) =>
  tryStorageOperation(`Saving drawing ${drawing.id}`, async () => {
    // A value that violates the schema would be written successfully and then fail to load.
    const validDrawing = storedDrawingSchema.parse(drawing);
    await get(databaseAtom).writeValues({ [getDrawingKey(drawing.id)]: validDrawing });
    set(adoptSavedDrawingsAtom, [validDrawing]);
  }),
);

/** Resolves to false, with the drawing retained, when a write fails. */
export const deleteDrawingAtom = atom(null, async (get, set, drawingId: string) => {
  // References are cleared first, so that an interruption leaves none dangling.
  if (!(await set(clearDrawingReferencesAtom, drawingId))) return false;

  return tryStorageOperation(`Deleting drawing ${drawingId}`, async () => {
    await get(databaseAtom).removeValue(getDrawingKey(drawingId));
    const drawingsById = new Map(get(drawingsByIdAtom));
    drawingsById.delete(drawingId);
    set(unavailableIdsAtom, (ids) => new Set([...ids, drawingId]));
    set(drawingsByIdAtom, drawingsById);
  });
});
