import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { ExactAlarmNotice } from "../../../components/ExactAlarmNotice";
import { SecondaryText } from "../../../components/SecondaryText";
import { SegmentedChoice } from "../../../components/SegmentedChoice";
import { type ContactAlert, REMINDER_INTERVALS_MIN } from "../../../models/Alert";

interface ReminderFieldProps {
  reminderMin: ContactAlert["reminderMin"];
  onChange: (reminderMin: ContactAlert["reminderMin"]) => void;
}

export function ReminderField({ reminderMin, onChange }: ReminderFieldProps) {
  const { t } = useTranslation();
  const { model } = useAtomValue(deviceProfileAtom);
  // A phone without a matrix reminds only while the app is open.
  const needsExactAlarm = reminderMin > 0 && model !== "other";
  const title = t("alerts.contactAlert.reminder");
  const options = REMINDER_INTERVALS_MIN.map((minutes) => ({
    value: minutes,
    label:
      minutes > 0
        ? t("alerts.contactAlert.reminderInterval", { minutes })
        : t("alerts.contactAlert.reminderOff"),
  }));

  return (
    <>
      <Card>
        <Text variant="titleMedium">{title}</Text>
        <SegmentedChoice
          label={title}
          options={options}
          selectedValue={reminderMin}
          onSelect={onChange}
        />
        <SecondaryText>
          {reminderMin > 0
            ? t("alerts.contactAlert.reminderDetail", { minutes: reminderMin })
            : t("alerts.contactAlert.reminderOffDetail")}
        </SecondaryText>
      </Card>
      {needsExactAlarm && <ExactAlarmNotice message={t("alerts.contactAlert.exactAlarm")} />}
    </>
  );
}
