import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

/** While `isDirty`, asks before the back button or the system back gesture leaves the screen. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t("badge.editor.discardTitle")}
      message={t("badge.editor.discardMessage")}
      confirmLabel={t("badge.editor.discard")}
      cancelLabel={t("badge.editor.keepEditing")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
