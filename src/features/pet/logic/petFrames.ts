import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import type { PetSpecies } from "../../../models/toys/PetSettings";
import { BORED_KEYFRAMES, IDLE_KEYFRAMES, SLEEPING_KEYFRAMES } from "./art/moodKeyframes";
import {
  PEEKABOO_KEYFRAMES,
  PETTED_KEYFRAMES,
  SHAKEN_KEYFRAMES,
  WAKE_KEYFRAMES,
} from "./art/reactionKeyframes";
import { renderKeyframes } from "./art/renderKeyframes";
import { axolotlArt } from "./art/species/axolotl";
import { frogArt } from "./art/species/frog";
import { ghostArt } from "./art/species/ghost";
import { owlArt } from "./art/species/owl";
import { penguinArt } from "./art/species/penguin";
import { robotArt } from "./art/species/robot";
import type { Keyframe, SpeciesArt } from "./art/types";

/** A mood that lasts, and has a loop and a still. */
export type RestingMood = "happy" | "bored" | "sleeping";
export type ReactionName = "petted" | "shaken" | "peekaboo" | "trick" | "wake";
export type PetAnimationName = RestingMood | ReactionName;

const ART_BY_SPECIES: Record<PetSpecies, SpeciesArt> = {
  ghost: ghostArt,
  frog: frogArt,
  penguin: penguinArt,
  axolotl: axolotlArt,
  owl: owlArt,
  robot: robotArt,
};

const SHARED_KEYFRAMES = {
  bored: BORED_KEYFRAMES,
  sleeping: SLEEPING_KEYFRAMES,
  petted: PETTED_KEYFRAMES,
  shaken: SHAKEN_KEYFRAMES,
  peekaboo: PEEKABOO_KEYFRAMES,
  wake: WAKE_KEYFRAMES,
};

export function getKeyframes(species: PetSpecies, name: PetAnimationName): readonly Keyframe[] {
  const { trick } = ART_BY_SPECIES[species];
  if (name === "trick") return trick;
  if (name === "happy") return [...IDLE_KEYFRAMES, ...trick];
  return SHARED_KEYFRAMES[name];
}

export function renderPetAnimation(
  species: PetSpecies,
  size: MatrixSize,
  name: PetAnimationName,
): MatrixFrame[] {
  return renderKeyframes(ART_BY_SPECIES[species].figures[size], size, getKeyframes(species, name));
}

/** Renders the first frame of the mood's loop. */
export function renderPetStill(
  species: PetSpecies,
  size: MatrixSize,
  mood: RestingMood,
): MatrixFrame {
  const [firstKeyframe] = getKeyframes(species, mood);
  return renderKeyframes(ART_BY_SPECIES[species].figures[size], size, [firstKeyframe])[0];
}
