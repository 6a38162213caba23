import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { contactAlertsAtom, deviceAlertsAtom } from "../../../atoms/collectionAtoms";
import { Notice } from "../../../components/Notice";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useNeedsAlertPermission } from "../hooks/useNeedsAlertPermission";

/** Permissions are not part of a backup, so restored alerts can lack theirs. */
export function AlertPermissionNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactAlerts = useAtomValue(contactAlertsAtom);
  const deviceAlerts = useAtomValue(deviceAlertsAtom);
  const needsPermission = useNeedsAlertPermission({ contactAlerts, deviceAlerts });

  if (!needsPermission) return null;
  return (
    <Notice
      icon="bell-alert-outline"
      title={t("common.permission.needed")}
      message={t("backup.permissions.message")}
      action={{
        label: t("backup.permissions.action"),
        onPress: () => navigation.navigate("permissions"),
      }}
    />
  );
}
