import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import type { MatrixFrame } from "../models/Matrix";
import { spacing } from "../theme/spacing";
import { LoopPreview } from "./matrix/LoopPreview";
import { PillButton } from "./PillButton";
import { SecondaryText } from "./SecondaryText";
import type { Action } from "./types";

interface EmptyStateProps {
  /** The frames of the dot illustration. */
  illustration: readonly MatrixFrame[];
  title: string;
  message: string;
  action?: Action;
}

/** Fills the screen for an empty, permission or error state. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LoopPreview frames={illustration} diameter={160} />
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.message}>
        {message}
      </SecondaryText>
      {action && <PillButton {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.lg, textAlign: "center" },
  message: { textAlign: "center" },
  action: { marginTop: spacing.lg },
});
