import { useTranslation } from "react-i18next";

import { usePermissionAction } from "../../../hooks/usePermissionAction";
import { AlertsEmptyState } from "../components/AlertsEmptyState";
import { DeviceAlerts } from "../components/DeviceAlerts";

export function DevicesScreen() {
  const { t } = useTranslation();
  const permissionAction = usePermissionAction(["bluetooth"]);

  if (!permissionAction) return <DeviceAlerts />;
  return (
    <AlertsEmptyState
      animationId="headphones"
      title={t("common.permission.needed")}
      message={t("alerts.devices.permission")}
      action={permissionAction}
    />
  );
}
