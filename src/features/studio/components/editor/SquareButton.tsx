import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { IconAction } from "../../../../components/IconAction";
import { radius } from "../../../../theme/spacing";

interface SquareButtonProps extends Omit<ComponentProps<typeof IconAction>, "style"> {
  isHighlighted?: boolean;
}

/** Opaque, because on Android a touch on a view without a background also reaches the canvas below. */
export function SquareButton({ isHighlighted = false, ...buttonProps }: SquareButtonProps) {
  const { colors } = useTheme();
  return (
    <IconAction
      containerColor={isHighlighted ? colors.primaryContainer : colors.surface}
      iconColor={isHighlighted ? colors.onPrimaryContainer : colors.onSurface}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
});
