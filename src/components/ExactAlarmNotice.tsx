import { useTranslation } from "react-i18next";

import { usePermissions } from "../hooks/usePermissions";
import { Notice } from "./Notice";

/** Offers exact alarms, without which Android can delay an alarm by an hour. Hidden once granted. */
export function ExactAlarmNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const { status, requestPermissions } = usePermissions(["exactAlarm"]);

  if (status === "granted") return null;
  return (
    <Notice
      icon="alarm"
      title={t("common.permission.exactAlarmTitle")}
      message={message}
      action={{ label: t("common.permission.allow"), onPress: requestPermissions }}
    />
  );
}
