import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { saveDrawingAtom } from "../../../atoms/drawingAtoms";
import { useServices } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";
import type { StoredDrawing } from "../../../models/Drawing";
import { createDrawingRecord, type DrawingContent } from "../logic/drawingRecords";

/** Both functions resolve to false, and tell the user, when the write fails. */
export function useDrawingWriter() {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const writeDrawing = useSetAtom(saveDrawingAtom);

  async function saveDrawing(drawing: StoredDrawing) {
    const updatedAt = new Date(scheduler.getTimeMs()).toISOString();
    const isSaved = await writeDrawing({ ...drawing, updatedAt });
    if (!isSaved) showSnackbar(t("studio.saveFailed"));
    return isSaved;
  }

  /** Saves `content` under a new id. */
  async function addDrawing(content: DrawingContent) {
    const isSaved = await saveDrawing(createDrawingRecord(content, scheduler.getTimeMs()));
    if (isSaved) showSnackbar(t("studio.added", { name: content.name }));
    return isSaved;
  }

  return { saveDrawing, addDrawing };
}
