import { type StoredDrawing, type StoredFrame, ZERO_CHAR_CODE } from "../../models/Drawing";
import type { MatrixFrame, MatrixSize } from "../../models/Matrix";
import { getMatrixSize, LED_INDICES } from "./mask";
import { findPosterFrameIndex } from "./playback";
import { getSourceIndices } from "./scaling";
import { LEVELS_PER_SHADE } from "./sprite";

/** Converts a drawing's frame to brightness levels, scaled to `size`. */
export function renderDrawingFrame(frame: StoredFrame, size: MatrixSize): MatrixFrame {
  const { pixels, durationMs } = frame;
  const targetIndices = LED_INDICES[size];
  const sourceIndices = getSourceIndices(getMatrixSize(pixels.length), size);
  const levels = new Uint8Array(size * size);
  for (let ledIndex = 0; ledIndex < targetIndices.length; ledIndex++) {
    const shade = pixels.charCodeAt(sourceIndices[ledIndex]) - ZERO_CHAR_CODE;
    levels[targetIndices[ledIndex]] = shade * LEVELS_PER_SHADE;
  }
  return { levels, durationMs };
}

export function renderDrawingFrames(drawing: StoredDrawing, size: MatrixSize): MatrixFrame[] {
  return drawing.frames.map((frame) => renderDrawingFrame(frame, size));
}

/** Renders the frame with the most lit pixels, since an animation can start on a blank frame. */
export function renderPosterFrame(drawing: StoredDrawing, size: MatrixSize): MatrixFrame {
  const frameIndex = findPosterFrameIndex(drawing.frames.map((frame) => frame.pixels));
  return renderDrawingFrame(drawing.frames[frameIndex], size);
}
