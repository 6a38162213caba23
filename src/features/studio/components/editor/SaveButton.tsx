import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { saveDrawingAtom } from "../../../../atoms/drawingAtoms";
import { PillButton } from "../../../../components/PillButton";
import { useServices } from "../../../../hooks/useEngine";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import type { StoredDrawing } from "../../../../models/Drawing";
import { DrawingNameDialog } from "../DrawingNameDialog";

interface SaveButtonProps {
  drawing: StoredDrawing;
  /** True until the first save, which asks for a name. */
  isNew: boolean;
  isDirty: boolean;
}

export function SaveButton({ drawing, isNew, isDirty }: SaveButtonProps) {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const saveDrawing = useSetAtom(saveDrawingAtom);
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(false);

  async function saveWithName(name: string) {
    const updatedAt = new Date(scheduler.getTimeMs()).toISOString();
    const isSaved = await saveDrawing({ ...drawing, name, updatedAt });
    showSnackbar(t(isSaved ? "editor.save.succeeded" : "editor.save.failed"));
    if (isSaved) setIsNameDialogOpen(false);
  }

  return (
    <>
      <PillButton
        label={t("common.save")}
        accessibilityLabel={t("editor.save.label")}
        disabled={!isNew && !isDirty}
        onPress={() => (isNew ? setIsNameDialogOpen(true) : saveWithName(drawing.name))}
      />
      {isNameDialogOpen && (
        <DrawingNameDialog
          title={t("editor.save.title")}
          initialName={drawing.name}
          onSubmit={saveWithName}
          onCancel={() => setIsNameDialogOpen(false)}
        />
      )}
    </>
  );
}
