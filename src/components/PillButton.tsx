import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { MIN_TOUCH_TARGET } from "../theme/spacing";
import type { Action } from "./types";

type PillButtonProps = Action &
  Pick<ButtonProps, "mode" | "disabled" | "loading" | "textColor" | "style" | "accessibilityLabel">;

export function PillButton({
  label,
  mode = "contained",
  style,
  onPress,
  ...buttonProps
}: PillButtonProps) {
  return (
    <Button
      accessibilityLabel={label}
      mode={mode}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      onPress={() => onPress()}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_TARGET },
  content: { minHeight: MIN_TOUCH_TARGET },
  label: { fontSize: 15 },
});
