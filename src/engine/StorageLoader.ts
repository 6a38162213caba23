import { type Atom, atom } from "jotai/vanilla";

import { loadReferencedDrawingsAtom } from "../atoms/drawingAtoms";
import type { CollectionControls } from "../atoms/storedCollection";
import type { Store } from "./types";

/** Loads the engine's collections and referenced drawings, and retries what has failed. */
export class StorageLoader {
  /** True while any collection has changes that could not be saved. */
  readonly hasSaveErrorAtom: Atom<boolean>;
  private isSynchronized = false;

  constructor(
    private readonly store: Store,
    private readonly collections: CollectionControls[],
  ) {
    this.hasSaveErrorAtom = atom((get) =>
      collections.some((collection) => get(collection.hasSaveErrorAtom)),
    );
  }

  /** True when a read or a write has failed and has not been repeated successfully. */
  needsRetry(): boolean {
    return !this.isSynchronized || this.store.get(this.hasSaveErrorAtom);
  }

  /** Reads what is unread and writes what is unsaved. Resolves to true when all of it succeeds. */
  async synchronizeStorage(): Promise<boolean> {
    const results = await Promise.all(
      this.collections.map((collection) => this.store.set(collection.synchronizeAtom)),
    );
    const hasLoadedDrawings = await this.store.set(loadReferencedDrawingsAtom);
    this.isSynchronized = hasLoadedDrawings && results.every(Boolean);
    return this.isSynchronized;
  }
}
