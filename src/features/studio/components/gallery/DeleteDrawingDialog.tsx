import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deleteDrawingAtom } from "../../../../atoms/drawingAtoms";
import { drawingReferencesAtom } from "../../../../atoms/drawingReferenceAtoms";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import type { DrawingActionProps } from "./types";

/** Confirms a deletion, and names each toy, badge and alert that uses the drawing. */
export function DeleteDrawingDialog({ drawing: { id, name }, onClose }: DrawingActionProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const deleteDrawing = useSetAtom(deleteDrawingAtom);
  const referenceLines = useAtomValue(drawingReferencesAtom)
    .filter(({ drawingId }) => drawingId === id)
    .map(({ owner, ownerLabel }) => `• ${t(`studio.delete.owners.${owner}`, { ownerLabel })}`);

  async function confirmDeletion() {
    onClose();
    const isDeleted = await deleteDrawing(id);
    showSnackbar(t(isDeleted ? "studio.delete.done" : "studio.delete.failed", { name }));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("studio.delete.title", { name })}
      message={
        referenceLines.length > 0
          ? t("studio.delete.inUse", { references: referenceLines.join("\n") })
          : t("studio.delete.message")
      }
      confirmLabel={t("common.delete")}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
