import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { AppDialog } from "./AppDialog";
import { PillButton } from "./PillButton";
import { SecondaryText } from "./SecondaryText";

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** Shown below `message`. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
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
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message !== undefined && <SecondaryText variant="bodyLarge">{message}</SecondaryText>}
      {children}
    </AppDialog>
  );
}
