import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET, spacing } from "../theme/spacing";
import { Card } from "./Card";

interface SliderCardProps {
  label: string;
  value: number;
  /** `value` as the user reads it, with its unit. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  onValueChange: (value: number) => void;
  onSlidingComplete?: () => void;
}

export function SliderCard({ label, valueText, step = 1, ...sliderProps }: SliderCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="titleMedium" style={styles.label}>
          {label}
        </Text>
        <Text variant="titleLarge" style={[styles.value, { color: colors.primary }]}>
          {valueText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        step={step}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
        {...sliderProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
  slider: { height: MIN_TOUCH_TARGET },
});
