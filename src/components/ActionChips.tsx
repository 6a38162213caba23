import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET, radius, spacing } from "../theme/spacing";
import type { Action } from "./types";

export interface ChipAction extends Action {
  disabled?: boolean;
}

/** A centred, wrapping row of chips. Paper's `Chip` is fixed at 32 dp, below the touch target. */
export function ActionChips({ actions }: { actions: ChipAction[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, disabled, onPress }) => (
        <TouchableRipple
          key={label}
          borderless
          role="button"
          aria-label={label}
          disabled={disabled}
          style={[
            styles.chip,
            disabled && styles.disabled,
            { backgroundColor: colors.surfaceVariant },
          ]}
          onPress={() => onPress()}
        >
          <View style={styles.content}>
            {icon && <Icon source={icon} size={18} color={colors.onSurface} />}
            <Text variant="labelLarge">{label}</Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  chip: { borderRadius: radius.control },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  disabled: { opacity: 0.4 },
});
