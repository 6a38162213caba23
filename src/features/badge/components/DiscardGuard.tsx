import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";

/** While `isDirty`, asks before the back button or the system back gesture leaves the screen. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const dialogCallbacks = useLeaveGuard(isDirty);

  if (!dialogCallbacks) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t("badge.editor.discardTitle")}
      message={t("badge.editor.discardMessage")}
      confirmLabel={t("badge.editor.discard")}
      cancelLabel={t("badge.editor.keepEditing")}
      {...dialogCallbacks}
    />
  );
}
