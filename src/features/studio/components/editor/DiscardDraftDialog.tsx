import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deleteDraftAtom } from "../../../../atoms/draftAtoms";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import type { StoredDrawing } from "../../../../models/Drawing";

interface DiscardDraftDialogProps {
  draft: StoredDrawing;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDraftDialog({ draft, onConfirm, ...dialogProps }: DiscardDraftDialogProps) {
  const { t } = useTranslation();
  const deleteDraft = useSetAtom(deleteDraftAtom);
  return (
    <ConfirmDialog
      isDestructive
      title={t("editor.discard.title")}
      message={t("editor.discard.message", { name: draft.name })}
      confirmLabel={t("editor.discard.confirm")}
      onConfirm={() => {
        deleteDraft(draft.id);
        onConfirm();
      }}
      {...dialogProps}
    />
  );
}
