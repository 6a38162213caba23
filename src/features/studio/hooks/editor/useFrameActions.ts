import { useTranslation } from "react-i18next";

import type { IconName } from "../../../../components/types";
import { canAddFrame, hasMultipleFrames } from "../../logic/editor/editorState";
import {
  addFrame,
  clearFrame,
  deleteFrame,
  duplicateFrame,
  moveFrame,
} from "../../logic/editor/frameReducers";
import { togglePlayback } from "../../logic/editor/toolReducers";
import type { EditorReducer } from "../../logic/editor/types";
import { useEditorReducer, useEditorValue } from "./useEditorState";

/** The operations on the selected frame, as button props. */
export function useFrameActions() {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const frameIndex = useEditorValue((state) => state.document.frameIndex);
  const frameCount = useEditorValue((state) => state.document.frames.length);
  const isPlaying = useEditorValue((state) => state.isPlaying);
  const canAdd = useEditorValue(canAddFrame);
  const isAnimation = useEditorValue(hasMultipleFrames);

  const createAction = (
    label: string,
    icon: IconName,
    reducer: EditorReducer,
    isEnabled = true,
  ) => ({ label, icon, disabled: !isEnabled, onPress: () => applyReducer(reducer) });

  return {
    play: isPlaying
      ? createAction(t("editor.frames.stop"), "stop", togglePlayback)
      : createAction(t("editor.frames.play"), "play", togglePlayback, isAnimation),
    add: createAction(t("editor.frames.add"), "plus", addFrame, canAdd),
    duplicate: createAction(
      t("editor.frames.duplicate"),
      "content-duplicate",
      duplicateFrame,
      canAdd,
    ),
    clear: createAction(t("editor.frames.clear"), "broom", clearFrame),
    delete: createAction(t("editor.frames.delete"), "trash-can-outline", deleteFrame, isAnimation),
    moveEarlier: createAction(
      t("editor.frames.moveEarlier"),
      "arrow-left",
      (state) => moveFrame(state, frameIndex, frameIndex - 1),
      frameIndex > 0,
    ),
    moveLater: createAction(
      t("editor.frames.moveLater"),
      "arrow-right",
      (state) => moveFrame(state, frameIndex, frameIndex + 1),
      frameIndex < frameCount - 1,
    ),
  };
}
