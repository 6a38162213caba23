import { atom, useAtomValue } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { refreshProfile } from "../../../engine/deviceState";
import { useEngine } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";

type ServiceStatus = "checking" | "available" | "unavailable";

const availabilityAtom = atom((get) =>
  get(deviceProfileAtom).mode === "preview" ? "unavailable" : "available",
);

/** Probes the matrix service on mount, because at launch it is only presumed available. */
export function useMatrixServiceCheck(): { serviceStatus: ServiceStatus; repeatCheck: () => void } {
  const { t } = useTranslation();
  const { store, services } = useEngine();
  const showSnackbar = useSnackbar();
  const availability = useAtomValue(availabilityAtom);
  const [isChecking, setIsChecking] = useState(true);

  const checkService = useCallback(async () => {
    setIsChecking(true);
    await refreshProfile(store, services);
    setIsChecking(false);
  }, [services, store]);

  useEffect(() => {
    checkService();
  }, [checkService]);

  async function repeatCheck() {
    await checkService();
    showSnackbar(t(`settings.matrixTest.checkResults.${store.get(availabilityAtom)}`));
  }

  return { serviceStatus: isChecking ? "checking" : availability, repeatCheck };
}
