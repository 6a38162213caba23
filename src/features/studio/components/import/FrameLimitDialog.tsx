import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../../components/AppDialog";
import { PillButton } from "../../../../components/PillButton";
import { SecondaryText } from "../../../../components/SecondaryText";
import { MAX_FRAME_COUNT } from "../../../../models/Drawing";
import type { FrameLimitMode } from "../../logic/frameLimit";

interface FrameLimitDialogProps {
  frameCount: number;
  onSelect: (mode: FrameLimitMode) => void;
  onCancel: () => void;
}

export function FrameLimitDialog({ frameCount, onSelect, onCancel }: FrameLimitDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t("studio.frameLimit.title", { frameCount })}
      onDismiss={onCancel}
      actions={<PillButton mode="text" label={t("common.cancel")} onPress={onCancel} />}
    >
      <SecondaryText variant="bodyLarge">
        {t("studio.frameLimit.message", { limit: MAX_FRAME_COUNT })}
      </SecondaryText>
      <PillButton label={t("studio.frameLimit.sample")} onPress={() => onSelect("sample")} />
      <PillButton
        mode="contained-tonal"
        label={t("studio.frameLimit.truncate", { limit: MAX_FRAME_COUNT })}
        onPress={() => onSelect("truncate")}
      />
    </AppDialog>
  );
}
