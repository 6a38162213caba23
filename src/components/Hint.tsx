import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";
import type { IconName } from "./types";

interface HintProps {
  icon?: IconName;
  children: string;
}

/** A quiet explanation below a group of settings. */
export function Hint({ icon = "information-outline", children }: HintProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.hint}>
      <Icon source={icon} size={20} color={colors.onSurfaceVariant} />
      <SecondaryText style={styles.text}>{children}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
