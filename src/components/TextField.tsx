import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { HelperText, TextInput, type TextInputProps, useTheme } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";

interface TextFieldProps extends Omit<
  TextInputProps,
  "label" | "error" | "mode" | "style" | "theme" | "ref"
> {
  label: string;
  /** Shown below the field, in place of `helperText`. */
  errorText?: string;
  helperText?: string;
  /** Use this in a dialog: its portal delivers `value` one commit late, which moves the caret. */
  defaultValue?: string;
}

/** An outlined text input for a card or a dialog, with its message beside it. */
export function TextField({
  label,
  errorText,
  helperText,
  defaultValue = "",
  value,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [typedText, setTypedText] = useState(defaultValue);
  const hasError = errorText !== undefined;
  const message = errorText ?? helperText;

  function changeText(text: string) {
    setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={hasError}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        value={value ?? typedText}
        onChangeText={changeText}
        {...inputProps}
      />
      {message !== undefined && (
        <HelperText
          type={hasError ? "error" : "info"}
          accessibilityLiveRegion={hasError ? "polite" : "none"}
          style={styles.message}
        >
          {message}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.chip },
  message: { paddingHorizontal: spacing.lg, paddingBottom: 0, fontSize: 13 },
});
