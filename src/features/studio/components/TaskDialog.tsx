import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppDialog } from "../../../components/AppDialog";
import { PillButton } from "../../../components/PillButton";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { type Task, useTaskProgress } from "../hooks/useTaskProgress";

interface TaskDialogProps<Result> extends Task<Result> {
  title: string;
  /** Must unmount the dialog, which cancels the task. */
  onCancel: () => void;
}

/** Runs a task while it is mounted, and shows its progress unless it ends at once. */
export function TaskDialog<Result>({ title, onCancel, ...task }: TaskDialogProps<Result>) {
  const { t } = useTranslation();
  const progress = useTaskProgress(task);

  if (progress === null) return null;
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={<PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />}
    >
      <View>
        <ProgressBar progress={progress} accessibilityLabel={title} style={styles.bar} />
      </View>
      <SecondaryText>{t("common.percent", { value: Math.round(progress * 100) })}</SecondaryText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: spacing.xs },
});
