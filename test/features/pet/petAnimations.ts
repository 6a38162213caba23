import { encodeLevels } from "../../../src/core/matrix/encodeClip";
import { renderPetAnimation, renderPetStill } from "../../../src/features/pet/logic/petFrames";
import { MATRIX_SIZES, type MatrixFrame } from "../../../src/models/Matrix";

export const MOODS = ["happy", "bored", "sleeping"] as const;
export const REACTIONS = ["petted", "shaken", "peekaboo", "trick", "wake"] as const;

export function encodeFrames(frames: readonly MatrixFrame[]) {
  return frames.map((frame) => encodeLevels(frame.levels));
}

const NAMES_BY_DIGITS = new Map<string, string>();
for (const size of MATRIX_SIZES) {
  for (const name of [...MOODS, ...REACTIONS]) {
    NAMES_BY_DIGITS.set(encodeFrames(renderPetAnimation("ghost", size, name)).join(), name);
  }
  for (const mood of MOODS) {
    NAMES_BY_DIGITS.set(encodeLevels(renderPetStill("ghost", size, mood).levels), `${mood} still`);
  }
}

/** Returns the name of the default species' animation or still that has exactly these frames. */
export function identifyAnimation(encodedFrames: string[]) {
  return NAMES_BY_DIGITS.get(encodedFrames.join());
}
