import { getTotalDurationMs, renderFrame } from "../../../core/matrix/clip";
import { renderDrawingFrames, renderPosterFrame } from "../../../core/matrix/drawingFrames";
import { drawCenteredSprite, type Sprite } from "../../../core/matrix/sprite";
import type { SharedContext } from "../../../engine/types";
import { DEFAULT_BADGE_ICON_ID } from "../../../models/Badge";
import type { MatrixFrame } from "../../../models/Matrix";
import { BADGE_ICON_IDS, LARGE_ICONS, SMALL_ICONS } from "./art/iconSprites";

export type RenderContext = Pick<SharedContext, "drawings" | "matrixSize">;

const MIN_ICON_DURATION_MS = 1200;
/** A drawing can last up to 48 s, and the text is hidden while it plays. */
const MAX_ICON_DURATION_MS = 4000;

/** Returns the default icon when `iconId` is not built in. */
export function getIconSprite(iconId: string, sprites: Sprite[]): Sprite {
  const iconIndex = BADGE_ICON_IDS.findIndex((id) => id === iconId);
  return sprites[iconIndex] ?? sprites[BADGE_ICON_IDS.indexOf(DEFAULT_BADGE_ICON_ID)];
}

export function renderIconStill(
  iconId: string,
  { drawings, matrixSize }: RenderContext,
): MatrixFrame {
  const drawing = drawings.get(iconId);
  if (drawing) {
    return { ...renderPosterFrame(drawing, matrixSize), durationMs: MIN_ICON_DURATION_MS };
  }

  const sprite = getIconSprite(iconId, matrixSize === 25 ? LARGE_ICONS : SMALL_ICONS);
  return renderFrame(matrixSize, MIN_ICON_DURATION_MS, (raster) =>
    drawCenteredSprite(raster, sprite),
  );
}

/** Renders the icon phase of an alternation. A short drawing repeats; a long one plays faster. */
export function renderIconFrames(iconId: string, context: RenderContext): MatrixFrame[] {
  const drawing = context.drawings.get(iconId);
  if (!drawing || drawing.frames.length === 1) return [renderIconStill(iconId, context)];

  const totalMs = getTotalDurationMs(drawing.frames);
  const durationScale = Math.min(MAX_ICON_DURATION_MS / totalMs, 1);
  const frames = renderDrawingFrames(drawing, context.matrixSize).map(({ levels, durationMs }) => ({
    levels,
    durationMs: Math.round(durationMs * durationScale),
  }));
  return Array.from({ length: Math.ceil(MIN_ICON_DURATION_MS / totalMs) }, () => frames).flat();
}
