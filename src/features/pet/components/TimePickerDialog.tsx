import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { AppDialog } from "../../../components/AppDialog";
import { IconAction } from "../../../components/IconAction";
import { PillButton } from "../../../components/PillButton";
import { TextField } from "../../../components/TextField";
import {
  formatSleepTime,
  parseTypedTime,
  serializeTimeOfDay,
  type TimeOfDay,
} from "../logic/timeOfDay";
import { TimeDial } from "./TimeDial";

const EXAMPLE_TIME = "21:30";

interface TimePickerDialogProps {
  title: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** A dial or a text field. The library's own keyboard mode cannot clear its 12-hour field. */
export function TimePickerDialog({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerDialogProps) {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [dialTime, setDialTime] = useState(initialTime);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const isTyping = typedText !== null;
  const time = isTyping ? parseTypedTime(typedText, uses24HourClock) : dialTime;
  const example = formatSleepTime(EXAMPLE_TIME, uses24HourClock);

  function showDial() {
    setDialTime(time ?? dialTime);
    setTypedText(null);
  }

  /** Unfinished text such as "21:3" is invalid, so the error waits for a submit. */
  function changeText(text: string) {
    setTypedText(text);
    setIsErrorVisible(false);
  }

  function showTextField() {
    changeText(formatSleepTime(serializeTimeOfDay(dialTime), uses24HourClock));
  }

  function confirmTime() {
    if (time) onConfirm(time);
    else setIsErrorVisible(true);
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
            onPress={isTyping ? showDial : showTextField}
          />
          <PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />
          <PillButton mode="text" label={t("common.save")} onPress={confirmTime} />
        </>
      }
    >
      {isTyping ? (
        <TextField
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          label={t("pet.sleep.time")}
          defaultValue={typedText}
          helperText={t("pet.sleep.exampleTime", { example })}
          errorText={isErrorVisible ? t("pet.sleep.invalidTime", { example }) : undefined}
          onChangeText={changeText}
          onSubmitEditing={confirmTime}
        />
      ) : (
        <TimeDial time={dialTime} onChange={setDialTime} />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  inputTypeToggle: { marginRight: "auto" },
});
