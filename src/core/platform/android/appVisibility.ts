import { AppState } from "react-native";

import type { AppVisibility } from "../types/system";

export function createAppVisibility(): AppVisibility {
  return {
    isAppVisible: () => AppState.currentState === "active",
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      );
      return () => subscription.remove();
    },
  };
}
