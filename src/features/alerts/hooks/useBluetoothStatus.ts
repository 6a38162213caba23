import { useCallback, useEffect } from "react";

import { useServices } from "../../../hooks/useEngine";
import { useIsScreenActive } from "../../../hooks/useIsScreenActive";
import { useServiceQuery } from "./useServiceQuery";

const POLL_INTERVAL_MS = 1000;

/** Reads whether Bluetooth is enabled, and the paired devices. */
export function useBluetoothStatus() {
  const { bluetooth, scheduler } = useServices();
  const isScreenActive = useIsScreenActive();
  const readStatus = useCallback(
    async () => ({
      isEnabled: await bluetooth.isBluetoothEnabled(),
      pairedDevices: await bluetooth.getPairedDevices(),
    }),
    [bluetooth],
  );
  const query = useServiceQuery(readStatus);
  const { value: status, refreshQuery } = query;

  // Quick Settings can enable Bluetooth without a change of the app's visibility.
  useEffect(() => {
    if (!isScreenActive || !status || status.isEnabled) return undefined;
    return scheduler.startTimer(POLL_INTERVAL_MS, refreshQuery);
  }, [isScreenActive, refreshQuery, scheduler, status]);

  return query;
}
