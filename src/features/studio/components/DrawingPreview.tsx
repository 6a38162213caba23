import { type ComponentProps, useMemo } from "react";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { renderDrawingFrame } from "../../../core/matrix/drawingFrames";
import { getMatrixSize } from "../../../core/matrix/mask";
import type { StoredFrame } from "../../../models/Drawing";

interface DrawingPreviewProps extends Omit<ComponentProps<typeof LoopPreview>, "frames"> {
  /** Memoise this array: a new one is rendered again. */
  frames: StoredFrame[];
}

/** Loops a drawing's frames at their own size. */
export function DrawingPreview({ frames, ...previewProps }: DrawingPreviewProps) {
  const matrixFrames = useMemo(
    () => frames.map((frame) => renderDrawingFrame(frame, getMatrixSize(frame.pixels.length))),
    [frames],
  );
  return <LoopPreview frames={matrixFrames} {...previewProps} />;
}
