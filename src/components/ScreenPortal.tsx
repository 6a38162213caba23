import { useSetAtom } from "jotai";
import { type ReactNode, useContext, useEffect } from "react";
import { Portal } from "react-native-paper";

import { openModalCountAtom } from "../atoms/modalAtoms";
import { ScreenFocusContext } from "../hooks/useIsScreenActive";

/**
 * A portal that is unmounted while another screen covers its own, as when another app sends a file.
 * Content that holds typed text must therefore take its initial value from its owner's state.
 */
export function ScreenPortal({ children }: { children: ReactNode }) {
  const isScreenFocused = useContext(ScreenFocusContext);
  const setOpenModalCount = useSetAtom(openModalCountAtom);

  useEffect(() => {
    if (!isScreenFocused) return undefined;

    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [isScreenFocused, setOpenModalCount]);

  return isScreenFocused ? <Portal>{children}</Portal> : null;
}
