import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ScreenFocusContext } from "../hooks/useIsScreenActive";

interface ScreenFocusProviderProps {
  children: ReactNode;
}

function ScreenFocusProvider({ children }: ScreenFocusProviderProps) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenFocusProvider({ children }: ScreenFocusProviderProps) {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
