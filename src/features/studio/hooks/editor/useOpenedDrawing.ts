import { atom, type PrimitiveAtom, useSetAtom } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { servicesAtom } from "../../../../atoms/databaseAtoms";
import { draftsAtom, loadDraftsAtom, unclaimedDraftsAtom } from "../../../../atoms/draftAtoms";
import { loadAllDrawingsAtom, loadedDrawingsAtom } from "../../../../atoms/drawingAtoms";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import type { StoredDrawing } from "../../../../models/Drawing";
import type { StackRoutes } from "../../../../models/Routes";
import { createDrawingRecord } from "../../logic/drawingRecords";
import { createBlankFrame, createEditorState } from "../../logic/editor/editorState";
import { replaceFrames } from "../../logic/editor/frameReducers";
import type { EditorState } from "../../logic/editor/types";

type EditorParams = StackRoutes["editor"];

interface OpenedDrawing {
  /** The drawing or draft as it was when the editor opened. */
  initialDrawing: StoredDrawing;
  editorAtom: PrimitiveAtom<EditorState>;
  hasRestoredDraft: boolean;
}

/** A draft opens as one undo step on top of `drawing`, so both versions stay reachable. */
function openDrawing(drawing: StoredDrawing, draft = drawing): OpenedDrawing {
  const state = replaceFrames(createEditorState(drawing.size, drawing.frames), draft.frames);
  const hasRestoredDraft = state.undoSteps.length > 0;
  return { initialDrawing: drawing, editorAtom: atom(state), hasRestoredDraft };
}

const openRouteAtom = atom(null, async (get, set, params: EditorParams, defaultName: string) => {
  if (params.source === "new") {
    const content = {
      name: defaultName,
      size: params.size,
      frames: [createBlankFrame(params.size)],
    };
    return openDrawing(createDrawingRecord(content, get(servicesAtom).scheduler.getTimeMs()));
  }

  await set(loadDraftsAtom);
  const drawingId =
    params.source === "drawing" ? params.drawingId : get(unclaimedDraftsAtom).at(0)?.id;
  if (drawingId === undefined) return null;

  if (!get(loadedDrawingsAtom).has(drawingId)) await set(loadAllDrawingsAtom);
  const draft = get(draftsAtom).find(({ id }) => id === drawingId);
  const drawing = get(loadedDrawingsAtom).get(drawingId) ?? draft;
  return drawing ? openDrawing(drawing, draft) : null;
});

/** Returns null while the drawing loads. Leaves the screen when there is no such drawing. */
export function useOpenedDrawing(params: EditorParams): OpenedDrawing | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const openRoute = useSetAtom(openRouteAtom);
  const [openedDrawing, setOpenedDrawing] = useState<OpenedDrawing | null>(null);

  const loadDrawing = useEffectEvent(async () => {
    const result = await openRoute(params, t("editor.defaultName"));
    setOpenedDrawing(result);
    if (!result) {
      showSnackbar(t("editor.notFound"));
      navigation.goBack();
    } else if (result.hasRestoredDraft) {
      showSnackbar(t("editor.draft.restored"));
    }
  });

  // A double tap navigates twice, with `params` that are equal but not identical.
  const paramsKey = JSON.stringify(params);
  useEffect(() => {
    loadDrawing();
  }, [paramsKey]);

  return openedDrawing;
}
