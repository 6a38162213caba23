import { useTranslation } from "react-i18next";

import { useDrawingWriter } from "../../hooks/useDrawingWriter";
import { DrawingNameDialog } from "../DrawingNameDialog";
import type { DrawingActionProps } from "./types";

export function RenameDrawingDialog({ drawing, onClose }: DrawingActionProps) {
  const { t } = useTranslation();
  const { saveDrawing } = useDrawingWriter();

  async function renameDrawing(name: string) {
    if (name === drawing.name || (await saveDrawing({ ...drawing, name }))) onClose();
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
