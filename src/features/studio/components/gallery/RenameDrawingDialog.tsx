import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { saveDrawingAtom } from "../../../../atoms/drawingAtoms";
import { useServices } from "../../../../hooks/useEngine";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import { DrawingNameDialog } from "../DrawingNameDialog";
import type { DrawingActionProps } from "./types";

export function RenameDrawingDialog({ drawing, onClose }: DrawingActionProps) {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const saveDrawing = useSetAtom(saveDrawingAtom);

  async function renameDrawing(name: string) {
    const updatedAt = new Date(scheduler.getTimeMs()).toISOString();
    if (await saveDrawing({ ...drawing, name, updatedAt })) onClose();
    else showSnackbar(t("studio.saveFailed"));
  }

  return (
    <DrawingNameDialog
      title={t("studio.renameTitle")}
      initialName={drawing.name}
      onSubmit={renameDrawing}
      onCancel={onClose}
    />
  );
}
