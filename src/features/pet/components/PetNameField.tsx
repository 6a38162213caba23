import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/TextField";
import { useToySettings } from "../../../hooks/useToySettings";
import { MAX_PET_NAME_LENGTH, petNameSchema } from "../../../models/toys/PetSettings";

/** Saves each valid name as it is typed. Invalid text stays in the field, with its error. */
export function PetNameField() {
  const { t } = useTranslation();
  const [{ name }, updateSettings] = useToySettings("pet");
  const [typedText, setTypedText] = useState<string | null>(null);
  const [nameBeforeEdit, setNameBeforeEdit] = useState(name);
  const text = typedText ?? name;
  const isEmpty = text.trim() === "";

  function changeText(nextText: string) {
    setTypedText(nextText);
    // Backspacing to an empty field passes through one letter, which must not remain as the name.
    const nextName =
      nextText.trim() === "" ? nameBeforeEdit : petNameSchema.safeParse(nextText).data;
    if (nextName !== undefined) updateSettings({ name: nextName });
  }

  function restoreEmptyField() {
    if (isEmpty) setTypedText(null);
  }

  function getErrorText() {
    if (petNameSchema.safeParse(text).success) return undefined;
    return isEmpty
      ? t("pet.name.empty")
      : t("pet.name.tooLong", { maxLength: MAX_PET_NAME_LENGTH });
  }

  return (
    <Card>
      <TextField
        label={t("pet.name.label")}
        value={text}
        errorText={getErrorText()}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => setNameBeforeEdit(name)}
        onBlur={restoreEmptyField}
        onChangeText={changeText}
      />
    </Card>
  );
}
