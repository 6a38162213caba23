import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { MatrixFrame } from "../models/Matrix";
import { spacing } from "../theme/spacing";
import { LoopPreview } from "./matrix/LoopPreview";
import { SecondaryText } from "./SecondaryText";

export interface IllustratedMessageProps {
  /** The frames of the dot illustration. */
  illustration: readonly MatrixFrame[];
  title: string;
  message: string;
}

export function IllustratedMessage({ illustration, title, message }: IllustratedMessageProps) {
  return (
    <View style={styles.container}>
      <LoopPreview frames={illustration} diameter={160} />
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.message}>
        {message}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.md, textAlign: "center" },
  message: { textAlign: "center" },
});
