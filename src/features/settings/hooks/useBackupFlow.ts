import { useState } from "react";
import { useTranslation } from "react-i18next";

import { logError } from "../../../core/logError";
import { useEngine } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";
import { type Backup, MAX_BACKUP_MEBIBYTES } from "../../../models/Backup";
import { BackupError, type BackupErrorCode } from "../logic/BackupError";
import {
  exportBackup,
  pickBackup,
  restoreBackup,
  type RestorePreview,
} from "../services/backupService";

type Operation = "save" | "open" | "restore";

type FlowState =
  | { step: "idle" }
  | { step: "busy"; operation: Operation }
  | { step: "confirm"; preview: RestorePreview }
  | { step: "message"; title: string; message: string };

const IDLE_STATE: FlowState = { step: "idle" };

/** The code for a rejection by a device service during each operation. */
const SERVICE_ERROR_CODES: Record<Operation, BackupErrorCode> = {
  save: "fileWriteFailed",
  open: "fileReadFailed",
  restore: "storageWriteFailed",
};

export function useBackupFlow() {
  const { t } = useTranslation();
  const { store } = useEngine();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState(IDLE_STATE);

  async function runOperation(operation: Operation, performWork: () => Promise<FlowState>) {
    setState({ step: "busy", operation });
    try {
      setState(await performWork());
    } catch (error) {
      const isBackupError = error instanceof BackupError;
      if (!isBackupError) logError(`Backup operation "${operation}" failed`, error);

      const code = isBackupError ? error.code : SERVICE_ERROR_CODES[operation];
      setState({
        step: "message",
        title: t(operation === "save" ? "backup.save.failed" : "backup.restore.failed"),
        message: t(`backup.errors.${code}`, { maxSize: MAX_BACKUP_MEBIBYTES }),
      });
    }
  }

  function saveBackup() {
    runOperation("save", async () => {
      const result = await exportBackup(store);
      if (result && result.corruptedDrawingCount > 0) {
        const message = t("backup.save.leftOut", { count: result.corruptedDrawingCount });
        return { step: "message", title: t("backup.save.done"), message };
      }
      if (result) showSnackbar(t("backup.save.done"));
      return IDLE_STATE;
    });
  }

  function openBackup() {
    runOperation("open", async () => {
      const preview = await pickBackup(store);
      return preview ? { step: "confirm", preview } : IDLE_STATE;
    });
  }

  function confirmRestore(backup: Backup) {
    runOperation("restore", async () => {
      await restoreBackup(store, backup);
      showSnackbar(t("backup.restore.done"));
      return IDLE_STATE;
    });
  }

  return { state, saveBackup, openBackup, confirmRestore, closeDialog: () => setState(IDLE_STATE) };
}
