import { atom } from "jotai/vanilla";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** `id` increases with each message, so that a repeated text restarts the snackbar's timeout. */
export const snackbarAtom = atom<(SnackbarMessage & { id: number }) | null>(null);

export const showSnackbarAtom = atom(
  null,
  (get, set, text: string, action?: SnackbarMessage["action"]) => {
    set(snackbarAtom, { id: (get(snackbarAtom)?.id ?? 0) + 1, text, action });
  },
);
