import { Pressable, StyleSheet } from "react-native";
import { Switch, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET, spacing } from "../theme/spacing";

interface ToggleSwitchProps {
  /** Read by TalkBack. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** Paper's switch inside a full-size touch target. TalkBack and keyboards operate the switch itself. */
export function ToggleSwitch({ label, value, disabled = false, onValueChange }: ToggleSwitchProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
      onPress={() => onValueChange(!value)}
    >
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        thumbColor={value ? colors.primary : colors.outline}
        trackColor={{ false: colors.outlineVariant, true: `${colors.primary}80` }}
        onValueChange={onValueChange}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center", paddingHorizontal: spacing.md },
  disabled: { opacity: 0.5 },
});
