import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shows the subtitle in the accent colour. */
  needsAttention?: boolean;
  leading?: ReactNode;
  /** A separate control, outside the pressable area. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
}

/** One row of a `Card`. */
export function ListRow({
  title,
  subtitle,
  needsAttention = false,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <View style={[styles.content, !leading && styles.indented]}>
      {leading}
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <SecondaryText style={needsAttention && { color: colors.primary }}>
            {subtitle}
          </SecondaryText>
        )}
      </View>
      {hasChevron && <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />}
    </View>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role="button"
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          style={styles.main}
          onPress={() => onPress()}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 64,
    padding: spacing.md,
  },
  indented: { paddingLeft: spacing.lg },
  text: { flex: 1 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
});
