import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { loadedDrawingsAtom } from "../../../../atoms/drawingAtoms";
import type { StoredDrawing } from "../../../../models/Drawing";
import { areFramesEqual, createBlankFrame, stripFrameIds } from "../../logic/editor/editorState";
import { useEditorValue } from "./useEditorState";

/** Returns the drawing with the editor's frames, and how it compares with the saved one. */
export function useEditedDrawing(initialDrawing: StoredDrawing) {
  const savedDrawing = useAtomValue(loadedDrawingsAtom).get(initialDrawing.id);
  const frames = useEditorValue((state) => state.document.frames);

  const drawing = useMemo(
    (): StoredDrawing => ({ ...(savedDrawing ?? initialDrawing), frames: stripFrameIds(frames) }),
    [savedDrawing, initialDrawing, frames],
  );
  const savedFrames = savedDrawing?.frames ?? [createBlankFrame(drawing.size)];
  return { drawing, isNew: !savedDrawing, isDirty: !areFramesEqual(frames, savedFrames) };
}
