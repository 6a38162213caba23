import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../components/AppDialog";
import { IllustratedMessage } from "../../../components/IllustratedMessage";
import { PillButton } from "../../../components/PillButton";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { SecondaryText } from "../../../components/SecondaryText";
import { AlertPermissionNotice } from "../components/AlertPermissionNotice";
import { ExplanationCard } from "../components/ExplanationCard";
import { RestoreDialog } from "../components/RestoreDialog";
import { useBackupFlow } from "../hooks/useBackupFlow";
import { BACKUP_ILLUSTRATION } from "../logic/illustrations";

export function BackupScreen() {
  const { t } = useTranslation();
  const { state, saveBackup, openBackup, confirmRestore, closeDialog } = useBackupFlow();
  const isBusy = state.step === "busy";

  return (
    <ScrollScreen title={t("backup.title")}>
      <IllustratedMessage
        illustration={BACKUP_ILLUSTRATION}
        title={t("backup.headline")}
        message={t("backup.introduction")}
      />
      <AlertPermissionNotice />
      <ExplanationCard title={t("backup.save.title")} message={t("backup.save.message")}>
        <PillButton
          icon="tray-arrow-down"
          label={t("backup.save.action")}
          disabled={isBusy}
          loading={isBusy && state.operation === "save"}
          onPress={saveBackup}
        />
      </ExplanationCard>
      <ExplanationCard title={t("backup.restore.title")} message={t("backup.restore.message")}>
        <PillButton
          mode="contained-tonal"
          icon="backup-restore"
          label={t("backup.restore.action")}
          disabled={isBusy}
          loading={isBusy && state.operation !== "save"}
          onPress={openBackup}
        />
      </ExplanationCard>

      {state.step === "confirm" && (
        <RestoreDialog
          {...state.preview}
          onConfirm={() => confirmRestore(state.preview.backup)}
          onCancel={closeDialog}
        />
      )}
      {state.step === "message" && (
        <AppDialog
          title={state.title}
          actions={<PillButton mode="text" label={t("common.close")} onPress={closeDialog} />}
          onDismiss={closeDialog}
        >
          <SecondaryText variant="bodyLarge">{state.message}</SecondaryText>
        </AppDialog>
      )}
    </ScrollScreen>
  );
}
