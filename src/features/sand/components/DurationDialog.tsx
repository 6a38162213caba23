import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../components/AppDialog";
import { PillButton } from "../../../components/PillButton";
import { TextField } from "../../../components/TextField";
import { MAX_SAND_DURATION_MIN, MIN_SAND_DURATION_MIN } from "../../../models/toys/SandSettings";
import { type DurationError, parseDuration } from "../logic/duration";

const RANGE = { min: MIN_SAND_DURATION_MIN, max: MAX_SAND_DURATION_MIN };
const MAX_TEXT_LENGTH = 32;

interface DurationDialogProps {
  initialDurationMin: number;
  onSubmit: (durationMin: number) => void;
  onDismiss: () => void;
}

export function DurationDialog({ initialDurationMin, onSubmit, onDismiss }: DurationDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialDurationMin));
  const [error, setError] = useState<DurationError>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitText() {
    const result = parseDuration(text);
    if ("error" in result) setError(result.error);
    else onSubmit(result.durationMin);
  }

  return (
    <AppDialog
      title={t("sand.duration.exact")}
      onDismiss={onDismiss}
      actions={
        <>
          <PillButton mode="text" label={t("common.cancel")} onPress={onDismiss} />
          <PillButton mode="text" label={t("sand.duration.confirm")} onPress={submitText} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        maxLength={MAX_TEXT_LENGTH}
        label={t("sand.duration.label")}
        defaultValue={text}
        helperText={t("sand.duration.range", RANGE)}
        errorText={error && t(`sand.duration.errors.${error}`, RANGE)}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </AppDialog>
  );
}
