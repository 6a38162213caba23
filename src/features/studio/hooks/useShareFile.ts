import { useTranslation } from "react-i18next";

import { logError } from "../../../core/logError";
import type { OutputFile } from "../../../core/platform/types/files";
import { useServices } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";

/** `closeMenu` is called before the share sheet opens, or when creating the file fails. */
export function useShareFile(closeMenu: () => void) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showSnackbar = useSnackbar();

  function reportShareFailure(error: unknown) {
    closeMenu();
    logError("Sharing a drawing failed", error);
    showSnackbar(t("studio.share.failed"));
  }

  function shareFile(file: OutputFile) {
    closeMenu();
    files.shareFile(file).catch(reportShareFailure);
  }

  return { shareFile, reportShareFailure };
}
