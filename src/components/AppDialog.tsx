import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { ScreenPortal } from "./ScreenPortal";

interface AppDialogProps {
  title: string;
  children: ReactNode;
  /** Text-mode `PillButton`s, with the confirming one last. */
  actions: ReactNode;
  onDismiss: () => void;
}

/** A dialog that is open while it is mounted. Its content renders outside the navigator. */
export function AppDialog({ title, children, actions, onDismiss }: AppDialogProps) {
  return (
    <ScreenPortal>
      <Dialog visible style={styles.dialog} onDismiss={onDismiss}>
        <Dialog.Title numberOfLines={3} style={styles.title}>
          {title}
        </Dialog.Title>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Dialog>
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  title: { marginBottom: spacing.md, fontSize: 22, lineHeight: 28 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    padding: spacing.lg,
  },
});
