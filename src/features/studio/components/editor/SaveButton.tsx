import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PillButton } from "../../../../components/PillButton";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import type { StoredDrawing } from "../../../../models/Drawing";
import { useDrawingWriter } from "../../hooks/useDrawingWriter";
import { DrawingNameDialog } from "../DrawingNameDialog";

interface SaveButtonProps {
  drawing: StoredDrawing;
  /** True until the first save, which asks for a name. */
  isNew: boolean;
  isDirty: boolean;
}

export function SaveButton({ drawing, isNew, isDirty }: SaveButtonProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { saveDrawing } = useDrawingWriter();
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(false);

  async function saveWithName(name: string) {
    if (!(await saveDrawing({ ...drawing, name }))) return;
    showSnackbar(t("editor.save.succeeded"));
    setIsNameDialogOpen(false);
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
          title={t("studio.nameTitle")}
          initialName={drawing.name}
          onSubmit={saveWithName}
          onCancel={() => setIsNameDialogOpen(false)}
        />
      )}
    </>
  );
}
