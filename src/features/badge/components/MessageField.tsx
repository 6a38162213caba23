import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/TextField";
import { MAX_BADGE_TEXT_LENGTH } from "../../../models/Badge";
import { type BadgeTextError, normalizeBadgeText } from "../logic/badgeText";

interface MessageFieldProps {
  value: string;
  error?: BadgeTextError;
  onChangeText: (value: string) => void;
}

/** The input has no `maxLength` prop, which would silently truncate pasted text. */
export function MessageField({ value, error, onChangeText }: MessageFieldProps) {
  const { t } = useTranslation();
  const lengths = { length: normalizeBadgeText(value).length, maxLength: MAX_BADGE_TEXT_LENGTH };
  return (
    <Card>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        label={t("badge.editor.message")}
        value={value}
        helperText={t("badge.editor.messageHint", lengths)}
        errorText={error && t(`badge.editor.errors.${error.code}`, { ...error, ...lengths })}
        onChangeText={onChangeText}
      />
    </Card>
  );
}
