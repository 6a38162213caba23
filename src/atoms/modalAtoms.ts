import { atom } from "jotai/vanilla";

/** The number of dialogs and sheets that are open. */
export const openModalCountAtom = atom(0);
