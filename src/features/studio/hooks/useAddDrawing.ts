import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { saveDrawingAtom } from "../../../atoms/drawingAtoms";
import { useServices } from "../../../hooks/useEngine";
import { useSnackbar } from "../../../hooks/useSnackbar";
import { createDrawingRecord, type DrawingContent } from "../logic/drawingRecords";

/** Returns a function that saves a new drawing, reports the result and resolves to true on success. */
export function useAddDrawing() {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const saveDrawing = useSetAtom(saveDrawingAtom);

  return async (content: DrawingContent) => {
    const isSaved = await saveDrawing(createDrawingRecord(content, scheduler.getTimeMs()));
    showSnackbar(isSaved ? t("studio.added", { name: content.name }) : t("studio.saveFailed"));
    return isSaved;
  };
}
