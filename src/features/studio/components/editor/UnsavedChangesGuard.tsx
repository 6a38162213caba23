import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import type { StoredDrawing } from "../../../../models/Drawing";
import { useDraftAutosave } from "../../hooks/editor/useDraftAutosave";
import { DiscardDraftDialog } from "./DiscardDraftDialog";

interface UnsavedChangesGuardProps {
  drawing: StoredDrawing;
  isDirty: boolean;
}

/** Stores unsaved changes as a draft, and asks before any navigation discards them. */
export function UnsavedChangesGuard({ drawing, isDirty }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useDraftAutosave(drawing, isDirty);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDraftDialog
      draft={drawing}
      cancelLabel={t("editor.discard.cancel")}
      onDiscarded={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
