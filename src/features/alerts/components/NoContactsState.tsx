import { useTranslation } from "react-i18next";

import { AlertsEmptyState } from "./AlertsEmptyState";

export function NoContactsState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <AlertsEmptyState
      animationId="phone"
      title={t("alerts.picker.emptyTitle")}
      message={t("alerts.picker.emptyMessage")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
