import { atom } from "jotai/vanilla";

import { createListFormat } from "../core/storage/formats";
import { type StoredDrawing, storedDrawingSchema } from "../models/Drawing";
import { createStoredCollection } from "./storedCollection";

// A draft is a complete drawing under the id that it is saved with, so it outlives the saved one.
const collection = createStoredCollection("drafts", createListFormat(storedDrawingSchema));

/** At most one draft per drawing, most recently changed first. */
export const draftsAtom = atom((get) => get(collection.valueAtom));
export const loadDraftsAtom = collection.synchronizeAtom;
export const hasDraftSaveErrorAtom = collection.hasSaveErrorAtom;

/** The ids of the drawings that are open in an editor. */
export const openDrawingIdsAtom = atom<string[]>([]);

export const unclaimedDraftsAtom = atom((get) =>
  get(draftsAtom).filter(({ id }) => !get(openDrawingIdsAtom).includes(id)),
);

export const saveDraftAtom = atom(null, async (_get, set, draft: StoredDrawing) => {
  await set(collection.valueAtom, (drafts) => [
    draft,
    ...drafts.filter(({ id }) => id !== draft.id),
  ]);
});

export const deleteDraftAtom = atom(null, async (get, set, drawingId: string) => {
  // After a read error the update would be deferred, and delete a draft that was never offered.
  if (!get(draftsAtom).some(({ id }) => id === drawingId)) return;
  await set(collection.valueAtom, (drafts) => drafts.filter(({ id }) => id !== drawingId));
});
