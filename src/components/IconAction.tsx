import { StyleSheet } from "react-native";
import { IconButton, type IconButtonProps, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET } from "../theme/spacing";
import type { IconName } from "./types";

interface IconActionProps extends Omit<IconButtonProps, "icon" | "ref" | "theme"> {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
}

/** An icon button with a full-size touch target. */
export function IconAction({ label, style, ...buttonProps }: IconActionProps) {
  const { colors } = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors.onSurface}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: 0,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
});
