import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCanvasMembership } from "../../hooks/useCanvasMembership";
import { useDrawingWriter } from "../../hooks/useDrawingWriter";
import { useShareFile } from "../../hooks/useShareFile";
import { appendNameSuffix } from "../../logic/drawingRecords";
import { createGifFile, createJsonFile } from "../../logic/exportFiles";
import type { MenuItem } from "../MenuCard";
import { TaskDialog } from "../TaskDialog";
import { DeleteDrawingDialog } from "./DeleteDrawingDialog";
import { DrawingMenu } from "./DrawingMenu";
import { RenameDrawingDialog } from "./RenameDrawingDialog";
import type { DrawingActionProps } from "./types";

/** A drawing's menu, and the dialog or sheet that one of its items leads to. */
export function DrawingActions(props: DrawingActionProps) {
  const { drawing, onClose } = props;
  const { t } = useTranslation();
  const { addDrawing } = useDrawingWriter();
  const { isOnCanvas, addToCanvas, removeFromCanvas } = useCanvasMembership(drawing.id);
  const { shareFile, reportShareFailure } = useShareFile(onClose);
  const [step, setStep] = useState<"menu" | "rename" | "encodeGif" | "delete">("menu");

  if (step === "rename") return <RenameDrawingDialog {...props} />;
  if (step === "delete") return <DeleteDrawingDialog {...props} />;
  if (step === "encodeGif") {
    return (
      <TaskDialog
        title={t("studio.share.encoding")}
        runTask={(reportProgress) => createGifFile(drawing, reportProgress)}
        onSuccess={shareFile}
        onFailure={reportShareFailure}
        onCancel={onClose}
      />
    );
  }

  function duplicateDrawing() {
    onClose();
    addDrawing({ ...drawing, name: appendNameSuffix(drawing.name, t("studio.copySuffix")) });
  }

  function toggleCanvasMembership() {
    onClose();
    if (isOnCanvas) removeFromCanvas();
    else addToCanvas();
  }

  const items: MenuItem[] = [
    { icon: "rename-outline", label: t("studio.menu.rename"), onPress: () => setStep("rename") },
    { icon: "content-copy", label: t("studio.menu.duplicate"), onPress: duplicateDrawing },
    {
      icon: "share-variant-outline",
      label: t("studio.share.file"),
      onPress: () => shareFile(createJsonFile(drawing)),
    },
    { icon: "file-gif-box", label: t("studio.share.gif"), onPress: () => setStep("encodeGif") },
    {
      icon: isOnCanvas ? "image-off-outline" : "image-outline",
      label: t(isOnCanvas ? "studio.canvas.remove" : "studio.canvas.add"),
      onPress: toggleCanvasMembership,
    },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      isDestructive: true,
      onPress: () => setStep("delete"),
    },
  ];
  return <DrawingMenu items={items} {...props} />;
}
