import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { Hint } from "../../../components/Hint";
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
    <ConfirmDialog
      title={t("backup.confirm.title")}
      message={t("backup.confirm.message")}
      confirmLabel={t("backup.confirm.action")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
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
    </ConfirmDialog>
  );
}
