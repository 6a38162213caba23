import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconAction } from "../../../components/IconAction";

interface DeleteBadgeActionProps {
  text: string;
  onDelete: () => void;
}

export function DeleteBadgeAction({ text, onDelete }: DeleteBadgeActionProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={t("badge.editor.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("badge.editor.deleteTitle")}
          message={t("badge.editor.deleteMessage", { text })}
          confirmLabel={t("common.delete")}
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
