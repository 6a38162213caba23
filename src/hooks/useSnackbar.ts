import { useSetAtom } from "jotai";

import { showSnackbarAtom } from "../atoms/snackbarAtoms";

/** Returns `showSnackbar(text, action?)`. */
export function useSnackbar() {
  return useSetAtom(showSnackbarAtom);
}
