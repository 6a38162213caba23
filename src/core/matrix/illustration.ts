import type { MatrixFrame } from "../../models/Matrix";
import { renderStillClip } from "./clip";
import { drawCenteredSprite, parseSprite } from "./sprite";

/** Renders sprite art as a centred 25x25 still, for pictures that appear only on screen. */
export function renderIllustration(art: string): readonly MatrixFrame[] {
  return renderStillClip(25, (raster) => drawCenteredSprite(raster, parseSprite(art))).frames;
}
