import type { StoredDrawing } from "../../../models/Drawing";
import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { renderDrawingFrames } from "../drawingFrames";
import { renderBell } from "./bell";
import { renderCar } from "./car";
import { renderFireworks } from "./fireworks";
import { renderHeadphones } from "./headphones";
import { renderHeart } from "./heart";
import { renderHouse } from "./house";
import { renderPhone } from "./phone";
import { renderPlanet } from "./planet";
import { renderRipple } from "./ripple";
import { renderRocket } from "./rocket";
import { renderStar } from "./star";
import { renderWatch } from "./watch";

// The keys are stored in alerts and settings, so renaming one needs a storage migration.
const RENDERERS = {
  heart: renderHeart,
  bell: renderBell,
  phone: renderPhone,
  star: renderStar,
  house: renderHouse,
  rocket: renderRocket,
  planet: renderPlanet,
  fireworks: renderFireworks,
  ripple: renderRipple,
  headphones: renderHeadphones,
  watch: renderWatch,
  car: renderCar,
};

export type BuiltInAnimationId = keyof typeof RENDERERS;

export const BUILT_IN_ANIMATION_IDS = Object.keys(RENDERERS) as BuiltInAnimationId[];

export function isBuiltInAnimationId(animationId: string): animationId is BuiltInAnimationId {
  return Object.hasOwn(RENDERERS, animationId);
}

export function renderBuiltInAnimation(id: BuiltInAnimationId, size: MatrixSize): MatrixFrame[] {
  return RENDERERS[id](size);
}

const framesCache: Record<string, readonly MatrixFrame[] | undefined> = {};

/** Returns the same array on every call, so a preview neither encodes nor restarts it again. */
function getBuiltInFrames(id: BuiltInAnimationId, size: MatrixSize): readonly MatrixFrame[] {
  const cacheKey = `${id}/${size}`;
  framesCache[cacheKey] ??= renderBuiltInAnimation(id, size);
  return framesCache[cacheKey];
}

/** Renders a built-in animation or a drawing. Returns null when `animationId` is neither. */
export function renderAnimation(
  animationId: string | null,
  drawings: ReadonlyMap<string, StoredDrawing>,
  size: MatrixSize,
): readonly MatrixFrame[] | null {
  if (animationId === null) return null;
  if (isBuiltInAnimationId(animationId)) return getBuiltInFrames(animationId, size);

  const drawing = drawings.get(animationId);
  return drawing ? renderDrawingFrames(drawing, size) : null;
}
