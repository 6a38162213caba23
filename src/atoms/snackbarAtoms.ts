import { atom } from "jotai/vanilla";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** `id` increases with each message, so that a repeated text restarts the snackbar's timeout. */
export const snackbarAtom = atom<(SnackbarMessage & { id: number }) | null>(null);

const messageCountAtom = atom(0);

export const showSnackbarAtom = atom(
  null,
  (get, set, text: string, action?: SnackbarMessage["action"]) => {
    set(messageCountAtom, (count) => count + 1);
    set(snackbarAtom, { id: get(messageCountAtom), text, action });
  },
);
