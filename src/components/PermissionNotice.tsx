import { useTranslation } from "react-i18next";

import { usePermissionAction } from "../hooks/usePermissionAction";
import type { PermissionName } from "../models/Permission";
import { Notice } from "./Notice";
import type { IconName } from "./types";

interface PermissionNoticeProps {
  name: PermissionName;
  icon: IconName;
  /** Why the feature needs the permission. */
  message: string;
}

/** Renders nothing once the permission is granted. */
export function PermissionNotice({ name, icon, message }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const action = usePermissionAction([name]);
  return (
    action && (
      <Notice icon={icon} title={t("common.permission.needed")} message={message} action={action} />
    )
  );
}
