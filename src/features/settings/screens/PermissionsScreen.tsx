import { useTranslation } from "react-i18next";

import { Hint } from "../../../components/Hint";
import { PillButton } from "../../../components/PillButton";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { useServices } from "../../../hooks/useEngine";
import { PERMISSION_NAMES } from "../../../models/Permission";
import { PermissionCard } from "../components/PermissionCard";

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <ScrollScreen
      title={t("settings.routes.permissions")}
      footer={
        <PillButton
          icon="open-in-new"
          label={t("settings.openSystemSettings")}
          onPress={() => permissions.openAppSettings()}
        />
      }
    >
      <Hint>{t("settings.permissions.introduction")}</Hint>
      {PERMISSION_NAMES.map((name) => (
        <PermissionCard key={name} name={name} />
      ))}
    </ScrollScreen>
  );
}
