import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import {
  deleteDraftAtom,
  hasDraftSaveErrorAtom,
  openDrawingIdsAtom,
  saveDraftAtom,
} from "../../../../atoms/draftAtoms";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import type { StoredDrawing } from "../../../../models/Drawing";

/** Stores `drawing` as a draft after every edit, since Android kills a process without notice. */
export function useDraftAutosave(drawing: StoredDrawing, isDirty: boolean): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const saveDraft = useSetAtom(saveDraftAtom);
  const deleteDraft = useSetAtom(deleteDraftAtom);
  const setOpenDrawingIds = useSetAtom(openDrawingIdsAtom);
  const hasSaveError = useAtomValue(hasDraftSaveErrorAtom) && isDirty;

  useEffect(() => {
    setOpenDrawingIds((ids) => [...ids, drawing.id]);
    return () => setOpenDrawingIds((ids) => ids.filter((id) => id !== drawing.id));
  }, [drawing.id, setOpenDrawingIds]);

  useEffect(() => {
    if (isDirty) saveDraft(drawing);
    else deleteDraft(drawing.id);
  }, [drawing, isDirty, saveDraft, deleteDraft]);

  useEffect(() => {
    if (hasSaveError) showSnackbar(t("studio.saveFailed"));
  }, [hasSaveError, showSnackbar, t]);
}
