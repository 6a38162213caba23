import { type ReactNode, useContext } from "react";
import { Portal } from "react-native-paper";

import { ScreenFocusContext } from "../hooks/useIsScreenActive";

/**
 * A portal that is unmounted while another screen covers its own, as when another app sends a file.
 * Content that holds typed text must therefore take its initial value from its owner's state.
 */
export function ScreenPortal({ children }: { children: ReactNode }) {
  const isScreenFocused = useContext(ScreenFocusContext);
  return isScreenFocused ? <Portal>{children}</Portal> : null;
}
