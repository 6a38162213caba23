import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/TextField";
import { MAX_BADGE_TEXT_LENGTH } from "../../../models/Badge";
import { normalizeBadgeText } from "../logic/badgeText";

interface MessageFieldProps {
  value: string;
  errorText?: string;
  onChangeText: (value: string) => void;
}

/** It has no `maxLength`, which would cut a pasted message without saying so. */
export function MessageField(fieldProps: MessageFieldProps) {
  const { t } = useTranslation();
  const { length } = normalizeBadgeText(fieldProps.value);
  return (
    <Card>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        label={t("badge.editor.message")}
        helperText={t("badge.editor.messageHint", { length, maxLength: MAX_BADGE_TEXT_LENGTH })}
        {...fieldProps}
      />
    </Card>
  );
}
