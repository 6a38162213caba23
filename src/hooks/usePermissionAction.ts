import { useTranslation } from "react-i18next";

import type { PermissionName } from "../models/Permission";
import { useServices } from "./useEngine";
import { usePermissions } from "./usePermissions";

/** "Allow" before the first request, "Open settings" after a denial, and null once granted. */
export function usePermissionAction(names: readonly PermissionName[]) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermissions } = usePermissions(names);

  if (status === "granted") return null;
  return status === "notRequested"
    ? { label: t("common.permission.allow"), onPress: requestPermissions }
    : { label: t("common.permission.openSettings"), onPress: () => permissions.openAppSettings() };
}
