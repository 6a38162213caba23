import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";

interface CardProps extends ViewProps {
  /** False for a card of rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
  padded: { gap: spacing.md, padding: spacing.lg },
});
