import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../../components/AppDialog";
import { PillButton } from "../../../../components/PillButton";
import type { DrawingContent } from "../../logic/drawingRecords";
import { DrawingOverview } from "../DrawingOverview";

interface ImportConfirmationDialogProps {
  drawing: DrawingContent;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportConfirmationDialog({
  drawing,
  onConfirm,
  onCancel,
}: ImportConfirmationDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t("studio.import.confirmationTitle")}
      onDismiss={onCancel}
      actions={
        <>
          <PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />
          <PillButton mode="text" label={t("studio.import.add")} onPress={onConfirm} />
        </>
      }
    >
      <DrawingOverview drawing={drawing} />
    </AppDialog>
  );
}
