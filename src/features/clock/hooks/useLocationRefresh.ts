import { useEffect } from "react";

import { isShallowEqual } from "../../../core/isShallowEqual";
import { logError } from "../../../core/logError";
import { useServices } from "../../../hooks/useEngine";
import { useIsScreenActive } from "../../../hooks/useIsScreenActive";
import { usePermissions } from "../../../hooks/usePermissions";
import { useToySettings } from "../../../hooks/useToySettings";

const REFRESH_INTERVAL_MS = 15_000;

/**
 * Stores the phone's last known location while the screen is active, because Android gives none to
 * a closed app. The stored location stays when the phone has none or the read fails.
 */
export function useLocationRefresh(): void {
  const { location } = useServices();
  const [{ locationSource, lastKnownLocation }, updateSettings] = useToySettings("clock");
  const { status } = usePermissions(["location"]);
  const shouldRefresh =
    useIsScreenActive() && locationSource === "lastKnown" && status === "granted";

  useEffect(() => {
    if (!shouldRefresh) return undefined;

    async function refreshLocation() {
      try {
        const coordinates = await location.getLastKnownLocation();
        if (coordinates && !isShallowEqual(coordinates, lastKnownLocation)) {
          updateSettings({ lastKnownLocation: coordinates });
        }
      } catch (error) {
        logError("Reading the last known location failed", error);
      }
    }

    refreshLocation();
    const intervalId = setInterval(refreshLocation, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [lastKnownLocation, location, shouldRefresh, updateSettings]);
}
