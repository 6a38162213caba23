import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { TextField } from "../../../components/TextField";
import { drawingNameSchema, MAX_DRAWING_NAME_LENGTH } from "../../../models/Drawing";

interface DrawingNameDialogProps {
  title: string;
  initialName: string;
  /** Receives a valid, trimmed name. The dialog stays open until its owner unmounts it. */
  onSubmit: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function DrawingNameDialog({
  title,
  initialName,
  onSubmit,
  onCancel,
}: DrawingNameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const name = drawingNameSchema.safeParse(text).data;

  async function submitName() {
    if (name === undefined || isSubmitting) return;
    setIsSubmitting(true);
    await onSubmit(name);
    setIsSubmitting(false);
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t("common.save")}
      isConfirmDisabled={name === undefined}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("common.drawingName.label")}
        defaultValue={text}
        errorText={
          name === undefined
            ? t("common.drawingName.invalid", { maxLength: MAX_DRAWING_NAME_LENGTH })
            : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
