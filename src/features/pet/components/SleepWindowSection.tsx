import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { Hint } from "../../../components/Hint";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { useToySettings } from "../../../hooks/useToySettings";
import { isSleepEnabled, type SleepWindow } from "../logic/sleepWindow";
import { formatSleepTime, parseTimeOfDay, serializeTimeOfDay } from "../logic/timeOfDay";
import { TimePickerDialog } from "./TimePickerDialog";

const ROWS = [
  { field: "sleepStart", icon: "weather-night" },
  { field: "sleepEnd", icon: "weather-sunset-up" },
] as const;

export function SleepWindowSection() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("pet");
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [editedField, setEditedField] = useState<keyof SleepWindow | null>(null);

  function openPicker(field: keyof SleepWindow) {
    // The name field may still have the focus, and its keyboard would cover the dial.
    Keyboard.dismiss();
    setEditedField(field);
  }

  return (
    <>
      <SectionTitle>{t("pet.sleep.title")}</SectionTitle>
      <Card isPadded={false}>
        {ROWS.map(({ field, icon }) => (
          <ListRow
            key={field}
            title={t(`pet.sleep.${field}`)}
            subtitle={formatSleepTime(settings[field], uses24HourClock)}
            leading={<IconTile icon={icon} />}
            onPress={() => openPicker(field)}
          />
        ))}
      </Card>
      <Hint>
        {isSleepEnabled(settings) ? t("pet.sleep.enabledHint") : t("pet.sleep.disabledHint")}
      </Hint>
      {editedField && (
        <TimePickerDialog
          title={t(`pet.sleep.${editedField}`)}
          initialTime={parseTimeOfDay(settings[editedField])}
          onConfirm={(time) => {
            updateSettings({ [editedField]: serializeTimeOfDay(time) });
            setEditedField(null);
          }}
          onCancel={() => setEditedField(null)}
        />
      )}
    </>
  );
}
