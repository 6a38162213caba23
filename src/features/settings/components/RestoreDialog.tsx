import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../components/AppDialog";
import { Hint } from "../../../components/Hint";
import { PillButton } from "../../../components/PillButton";
import { SecondaryText } from "../../../components/SecondaryText";
import { useDateTimeFormat } from "../hooks/useDateTimeFormat";
import { useNeedsAlertPermission } from "../hooks/useNeedsAlertPermission";
import type { RestorePreview } from "../services/backupService";
import { ValueRow } from "./ValueRow";

const LIST_NAMES = ["drawings", "customBadges", "contactAlerts", "deviceAlerts"] as const;

interface RestoreDialogProps extends RestorePreview {
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreDialog({ backup, plan, onConfirm, onCancel }: RestoreDialogProps) {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const needsPermission = useNeedsAlertPermission(backup.data);

  return (
    <AppDialog
      title={t("backup.confirm.title")}
      onDismiss={onCancel}
      actions={
        <>
          <PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />
          <PillButton mode="text" label={t("backup.confirm.action")} onPress={onConfirm} />
        </>
      }
    >
      <SecondaryText variant="bodyLarge">{t("backup.confirm.message")}</SecondaryText>
      <ValueRow label={t("backup.confirm.saved")} value={formatDateTime(backup.createdAt)} />
      {LIST_NAMES.map((name) => (
        <ValueRow
          key={name}
          label={t(`backup.confirm.${name}`)}
          value={t("backup.confirm.itemCount", {
            count: backup.data[name].length,
            newCount: plan.changes[name].length,
          })}
        />
      ))}
      {plan.copyCount > 0 && (
        <Hint icon="content-copy">{t("backup.confirm.copies", { count: plan.copyCount })}</Hint>
      )}
      {needsPermission && <Hint icon="bell-alert-outline">{t("backup.permissions.message")}</Hint>}
    </AppDialog>
  );
}
