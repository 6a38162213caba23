import { useTranslation } from "react-i18next";

import { usePermissionAction } from "../../../hooks/usePermissionAction";
import { CONTACT_ALERT_PERMISSIONS } from "../../../models/Permission";

/** The text and action that ask for the permissions of contact alerts; null once all are granted. */
export function useContactPermissionRequest() {
  const { t } = useTranslation();
  const action = usePermissionAction(CONTACT_ALERT_PERMISSIONS);

  if (!action) return null;
  return { title: t("common.permission.needed"), message: t("alerts.contacts.permission"), action };
}
