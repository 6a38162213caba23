import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { Card } from "../../../components/Card";
import type { Action } from "../../../components/types";
import { MIN_TOUCH_TARGET, spacing } from "../../../theme/spacing";

export interface MenuItem extends Required<Action> {
  disabled?: boolean;
  isDestructive?: boolean;
}

function MenuRow({ label, icon, disabled, isDestructive, onPress }: MenuItem) {
  const { colors } = useTheme();
  const enabledColor = isDestructive ? colors.error : colors.onSurface;
  const color = disabled ? colors.onSurfaceDisabled : enabledColor;
  return (
    <TouchableRipple role="button" aria-label={label} disabled={disabled} onPress={onPress}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={color} />
        <Text variant="bodyLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** The list of actions in a bottom sheet. */
export function MenuCard({ items }: { items: MenuItem[] }) {
  return (
    <Card isPadded={false} style={styles.card}>
      {items.map((item) => (
        <MenuRow key={item.icon} {...item} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
