import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useAppNavigation } from "./useAppNavigation";

/**
 * While `isDirty`, blocks every navigation that removes the screen, the back gesture included.
 * Returns the handlers for a confirmation dialog, or null while no navigation is blocked.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return {
    onConfirm: () => navigation.dispatch(blockedAction),
    onCancel: () => setBlockedAction(null),
  };
}
