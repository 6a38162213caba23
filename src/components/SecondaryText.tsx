import type { ComponentProps } from "react";
import { Text, useTheme } from "react-native-paper";

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>) {
  const { colors } = useTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />
  );
}
