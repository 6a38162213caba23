import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../../atoms/deviceAtoms";
import { createLoopClip } from "../../../../core/matrix/clip";
import { renderDrawingFrame } from "../../../../core/matrix/drawingFrames";
import { useServices } from "../../../../hooks/useEngine";
import { useSendToMatrix } from "../../../../hooks/useSendToMatrix";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import { useEditorValue } from "../../hooks/editor/useEditorState";
import { SquareButton } from "./SquareButton";

/** Plays the editor's frames, saved or not, on the matrix. Renders nothing in preview mode. */
export function SendButton() {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const sendToMatrix = useSendToMatrix();
  const matrixSize = useAtomValue(matrixSizeAtom);
  const size = useEditorValue((state) => state.size);
  const frames = useEditorValue((state) => state.document.frames);

  if (!sendToMatrix) return null;

  const sendFrames = () => {
    const matrixFrames = frames.map((frame) => renderDrawingFrame(frame, matrixSize));
    sendToMatrix({ clip: createLoopClip(matrixFrames, scheduler.getTimeMs()) });
    if (size > matrixSize) showSnackbar(t("common.animationPicker.scaledDownWarning"));
  };
  return (
    <SquareButton
      icon="cellphone-arrow-down"
      label={t("common.sendToBack.label")}
      onPress={sendFrames}
    />
  );
}
