import type { StoredDrawing } from "../../../models/Drawing";
import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { renderDrawingFrames } from "../drawingFrames";
import { renderHeart } from "./heart";
import { renderRipple } from "./ripple";

// The keys are stored in alerts and settings, so renaming one needs a storage migration.
const RENDERERS = {
  heart: renderHeart,
  ripple: renderRipple,
};

export type BuiltInAnimationId = keyof typeof RENDERERS;

export const BUILT_IN_ANIMATION_IDS = Object.keys(RENDERERS) as BuiltInAnimationId[];

export function isBuiltInAnimationId(animationId: string): animationId is BuiltInAnimationId {
  return Object.hasOwn(RENDERERS, animationId);
}

export function renderBuiltInAnimation(id: BuiltInAnimationId, size: MatrixSize): MatrixFrame[] {
  return RENDERERS[id](size);
}

/** Renders a built-in animation or a drawing. Returns null when `animationId` is neither. */
export function renderAnimation(
  animationId: string | null,
  drawings: ReadonlyMap<string, StoredDrawing>,
  size: MatrixSize,
): MatrixFrame[] | null {
  if (animationId === null) return null;
  if (isBuiltInAnimationId(animationId)) return renderBuiltInAnimation(animationId, size);

  const drawing = drawings.get(animationId);
  return drawing ? renderDrawingFrames(drawing, size) : null;
}
