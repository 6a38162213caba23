import { createLoopClip, createStillClip } from "../../../core/matrix/clip";
import type { ModuleContext } from "../../../engine/types";
import type { Clip, MatrixFrame, MatrixSize } from "../../../models/Matrix";
import type { PetSpecies } from "../../../models/toys/PetSettings";
import { getNextMoodCheckMs, getRestingMood } from "./mood";
import { type PetAnimationName, renderPetAnimation, renderPetStill } from "./petFrames";
import { getActiveReaction, type PetState } from "./petState";

/** At most 96 entries of about 12 kB: every species, size and animation. */
const animationCache = new Map<string, MatrixFrame[]>();

function getAnimation(
  species: PetSpecies,
  size: MatrixSize,
  name: PetAnimationName,
): MatrixFrame[] {
  const cacheKey = `${species}/${size}/${name}`;
  const frames = animationCache.get(cacheKey) ?? renderPetAnimation(species, size, name);
  animationCache.set(cacheKey, frames);
  return frames;
}

export function renderLiveClip(state: PetState, context: ModuleContext): Clip {
  const { timeMs, matrixSize, hasAccelerometer } = context;
  const { settings } = context.toyConfigs.pet;
  const reaction = getActiveReaction(state, timeMs);
  if (reaction) {
    return {
      frames: getAnimation(settings.species, matrixSize, reaction.name),
      shouldLoop: false,
      startsAtMs: reaction.startsAtMs,
      expiresAtMs: reaction.endsAtMs,
    };
  }

  const mood = getRestingMood(state, settings, timeMs);
  const frames = hasAccelerometer
    ? getAnimation(settings.species, matrixSize, mood)
    : [renderPetStill(settings.species, matrixSize, mood)];
  return {
    // The loop restarts at the end of a reaction, so that it never resumes in mid-movement.
    ...createLoopClip(frames, state.reaction?.endsAtMs),
    expiresAtMs: getNextMoodCheckMs(state, settings, timeMs),
  };
}

/** The still of the mood, preceded by the reaction while one is playing. */
export function renderAlwaysOnClip(state: PetState, context: ModuleContext): Clip {
  const { timeMs, matrixSize } = context;
  const { settings } = context.toyConfigs.pet;
  const still = renderPetStill(
    settings.species,
    matrixSize,
    getRestingMood(state, settings, timeMs),
  );
  const reaction = getActiveReaction(state, timeMs);
  if (!reaction) return createStillClip(still.levels);

  return {
    frames: [...getAnimation(settings.species, matrixSize, reaction.name), still],
    shouldLoop: false,
    startsAtMs: reaction.startsAtMs,
  };
}
