import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET, radius, spacing } from "../theme/spacing";

interface SegmentedChoiceProps<Value> {
  /** Read by TalkBack. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice between a few short labels, in one row. */
export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedChoiceProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[
              styles.segment,
              options.length === 2 && styles.equalWidth,
              isSelected ? selectedStyle : unselectedStyle,
            ]}
            onPress={() => onSelect(option.value)}
          >
            <Text
              variant="labelLarge"
              style={[styles.label, isSelected && { color: colors.onPrimaryContainer }]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  // More than two labels fit at 130% font size only when their widths follow the text.
  equalWidth: { flexBasis: 0 },
  label: { textAlign: "center" },
});
