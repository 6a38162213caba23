import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { en, registerTranslation, TimePicker } from "react-native-paper-dates";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { AppDialog } from "../../../components/AppDialog";
import { IconAction } from "../../../components/IconAction";
import { PillButton } from "../../../components/PillButton";
import type { TimeOfDay } from "../logic/timeOfDay";

registerTranslation("en", en);

/** Two digits of this size fit the picker's fixed-size fields at 130% font scale. */
const INPUT_FONT_SIZE = 44;

interface TimePickerDialogProps {
  title: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** The library's own modal has a shadow and 40 dp buttons, so its picker is placed in `AppDialog`. */
export function TimePickerDialog({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerDialogProps) {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [time, setTime] = useState(initialTime);
  const [focusedField, setFocusedField] = useState<keyof TimeOfDay>("hours");
  const [isTyping, setIsTyping] = useState(false);

  function toggleInputType() {
    Keyboard.dismiss();
    setIsTyping(!isTyping);
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <IconAction
            icon={isTyping ? "clock-outline" : "keyboard-outline"}
            label={isTyping ? t("pet.sleep.useDial") : t("pet.sleep.useKeyboard")}
            style={styles.inputTypeToggle}
            onPress={toggleInputType}
          />
          <PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />
          <PillButton mode="text" label={t("common.save")} onPress={() => onConfirm(time)} />
        </>
      }
    >
      <TimePicker
        // The picker derives its AM/PM switch from `hours` only on mount, and typing can change it.
        key={!uses24HourClock && time.hours >= 12 ? "pm" : "am"}
        locale="en"
        use24HourClock={uses24HourClock}
        inputType={isTyping ? "keyboard" : "picker"}
        inputFontSize={INPUT_FONT_SIZE}
        focused={focusedField}
        hours={time.hours}
        minutes={time.minutes}
        onFocusInput={setFocusedField}
        onChange={({ hours, minutes, focused = focusedField }) => {
          // The picker passes on a typed "24", and a fraction such as ".5".
          setTime({ hours: Math.floor(hours) % 24, minutes: Math.floor(minutes) });
          setFocusedField(focused);
        }}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  inputTypeToggle: { marginRight: "auto" },
});
