import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../atoms/deviceAtoms";
import { TEST_PLAYBACK_DURATION_MS, type TestSource } from "../engine/Overlays";
import { useEngine } from "./useEngine";
import { useSnackbar } from "./useSnackbar";

/** Returns the "Send to back" action, or null in preview mode, which hides that control. */
export function useSendToMatrix(): ((source: TestSource) => void) | null {
  const { t } = useTranslation();
  const engine = useEngine();
  const showSnackbar = useSnackbar();
  const { mode } = useAtomValue(deviceProfileAtom);

  if (mode === "preview") return null;
  return (source) => {
    engine.startTestPlayback(source);
    showSnackbar(
      t("common.sendToBack.confirmation", { seconds: TEST_PLAYBACK_DURATION_MS / 1000 }),
    );
  };
}
