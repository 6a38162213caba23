import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";
import { IllustratedMessage, type IllustratedMessageProps } from "./IllustratedMessage";
import { PillButton } from "./PillButton";
import type { Action } from "./types";

interface EmptyStateProps extends IllustratedMessageProps {
  action?: Action;
}

/** Fills the screen for an empty, permission or error state. */
export function EmptyState({ action, ...messageProps }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IllustratedMessage {...messageProps} />
      {action && <PillButton {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.lg },
  action: { alignSelf: "center" },
});
