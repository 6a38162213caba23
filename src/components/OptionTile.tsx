import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";

/** Below this window width, in dp, a long word in the larger variant breaks at 130% font size. */
const COMPACT_WINDOW_WIDTH = 400;

export interface OptionTileProps {
  label: string;
  caption?: string;
  width: number;
  isSelected: boolean;
  /** "checkbox" when several options can be selected together. */
  role?: "radio" | "checkbox";
  /** The option's 1-based position in an ordered selection, shown as a badge. */
  position?: number;
  /** The option's picture. */
  children: ReactNode;
  onPress: () => void;
}

export function OptionTile({
  label,
  caption,
  width,
  isSelected,
  role = "radio",
  position,
  children,
  onPress,
}: OptionTileProps) {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={[label, position, caption].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      style={[styles.tile, { width, backgroundColor: colors.surface }]}
      onPress={() => onPress()}
    >
      <View style={[styles.content, { borderColor: isSelected ? colors.primary : colors.surface }]}>
        {children}
        <Text
          variant={isCompact ? "labelMedium" : "labelLarge"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, isSelected && { color: colors.primary }]}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <SecondaryText variant="bodySmall" style={styles.label}>
            {caption}
          </SecondaryText>
        )}
        {position !== undefined && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Text variant="labelLarge" style={[styles.label, { color: colors.onPrimary }]}>
              {position}
            </Text>
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.option },
  content: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.option,
    borderWidth: 2,
  },
  label: { maxWidth: "100%", textAlign: "center" },
  badge: {
    position: "absolute",
    top: spacing.xs,
    left: spacing.xs,
    minWidth: spacing.xl,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
