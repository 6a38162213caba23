import { useAtomValue } from "jotai";
import { createContext, useContext } from "react";

import { isAppVisibleAtom } from "../atoms/deviceAtoms";

/** The navigators provide this per screen. Dialogs and sheets are outside any, and count as focused. */
export const ScreenFocusContext = createContext(true);

/** True while the screen has the focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useContext(ScreenFocusContext);
  const isAppVisible = useAtomValue(isAppVisibleAtom);
  return isFocused && isAppVisible;
}
