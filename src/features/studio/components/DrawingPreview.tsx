import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { renderDrawingFrame } from "../../../core/matrix/drawingFrames";
import type { DrawingContent } from "../logic/drawingRecords";

interface DrawingPreviewProps {
  drawing: DrawingContent;
  diameter: number;
}

/** Loops a drawing, saved or not, at its own size. */
export function DrawingPreview({ drawing: { name, size, frames }, diameter }: DrawingPreviewProps) {
  const { t } = useTranslation();
  const matrixFrames = useMemo(
    () => frames.map((frame) => renderDrawingFrame(frame, size)),
    [frames, size],
  );
  return (
    <LoopPreview
      frames={matrixFrames}
      diameter={diameter}
      accessibilityLabel={t("toys.previewLabel", { name })}
    />
  );
}
