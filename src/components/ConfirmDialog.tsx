import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { AppDialog } from "./AppDialog";
import { PillButton } from "./PillButton";
import { SecondaryText } from "./SecondaryText";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <PillButton mode="text" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
          <PillButton
            mode="text"
            label={confirmLabel}
            textColor={isDestructive ? colors.error : colors.primary}
            onPress={onConfirm}
          />
        </>
      }
    >
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
    </AppDialog>
  );
}
