import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../../../hooks/useLeaveGuard";
import type { StoredDrawing } from "../../../../models/Drawing";
import { useDraftAutosave } from "../../hooks/editor/useDraftAutosave";
import { DiscardDraftDialog } from "./DiscardDraftDialog";

interface UnsavedChangesGuardProps {
  drawing: StoredDrawing;
  isDirty: boolean;
}

/** Stores unsaved changes as a draft, and asks before any navigation discards them. */
export function UnsavedChangesGuard({ drawing, isDirty }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const dialogCallbacks = useLeaveGuard(isDirty);
  useDraftAutosave(drawing, isDirty);

  if (!dialogCallbacks) return null;
  return (
    <DiscardDraftDialog
      draft={drawing}
      cancelLabel={t("editor.discard.cancel")}
      {...dialogCallbacks}
    />
  );
}
