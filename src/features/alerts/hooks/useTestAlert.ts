import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { MAX_ONE_SHOT_DURATION_MS, type PlayOneShotEffect } from "../../../engine/effects";
import type { EngineModule, SharedContext } from "../../../engine/types";
import { useEngine } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";

/** Returns a function that plays an alert as its real event would, without changing any state. */
export function useTestAlert<Alert>(
  module: EngineModule,
  createEffect: (alert: Alert, context: SharedContext) => PlayOneShotEffect,
): (alert: Alert) => void {
  const { t } = useTranslation();
  const engine = useEngine();
  const showSnackbar = useSnackbar();
  const { mode } = useAtomValue(deviceProfileAtom);

  return (alert) => {
    engine.applyReducer(module, (state, context) => ({
      state,
      effects: [createEffect(alert, context)],
    }));
    if (mode === "preview") return;
    showSnackbar(t("common.sendToBack.confirmation", { seconds: MAX_ONE_SHOT_DURATION_MS / 1000 }));
  };
}
