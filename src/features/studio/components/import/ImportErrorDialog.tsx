import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../../components/AppDialog";
import { PillButton } from "../../../../components/PillButton";
import { SecondaryText } from "../../../../components/SecondaryText";
import { DrawingFileError } from "../../logic/DrawingFileError";

interface ImportErrorDialogProps {
  error: unknown;
  onClose: () => void;
}

export function ImportErrorDialog({ error, onClose }: ImportErrorDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t("studio.import.failed")}
      onDismiss={onClose}
      actions={<PillButton mode="text" label={t("common.close")} onPress={onClose} />}
    >
      <SecondaryText variant="bodyLarge">
        {error instanceof DrawingFileError
          ? t(`studio.import.causes.${error.code}`, { ...error.details })
          : t("studio.import.causes.readFailed")}
      </SecondaryText>
    </AppDialog>
  );
}
