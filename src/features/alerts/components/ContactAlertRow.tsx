import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import type { ContactAlert } from "../../../models/Alert";
import { useAlertAnimation } from "../hooks/useAlertAnimation";

export function ContactAlertRow({ alert }: { alert: ContactAlert }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, frames } = useAlertAnimation(alert);

  const hasNumber = alert.phoneNumbers.length > 0;
  const summary =
    alert.reminderMin > 0
      ? t("alerts.contacts.withReminder", { animation: name, minutes: alert.reminderMin })
      : t("alerts.contacts.withoutReminder", { animation: name });

  return (
    <Card isPadded={false}>
      <ListRow
        title={alert.displayLabel}
        subtitle={hasNumber ? summary : t("alerts.contacts.noNumber")}
        needsAttention={!hasNumber}
        leading={<LoopPreview frames={frames} diameter={72} />}
        onPress={() => navigation.navigate("contactAlert", { alertId: alert.id })}
      />
    </Card>
  );
}
