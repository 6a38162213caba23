import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";

interface ValueRowProps {
  label: string;
  value: string;
  /** Shows the value in the accent colour. */
  needsAttention?: boolean;
}

/** A label and its value, which TalkBack reads together. */
export function ValueRow({ label, value, needsAttention = false }: ValueRowProps) {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <SecondaryText>{label}</SecondaryText>
      <Text
        variant="labelLarge"
        style={[styles.value, needsAttention && { color: colors.primary }]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  value: { flex: 1, textAlign: "right" },
});
