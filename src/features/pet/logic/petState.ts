import { z } from "zod";

import { IDLE_PEEKABOO, type PeekabooState } from "./peekaboo";
import type { ReactionName } from "./petFrames";

export const storedPetStateSchema = z.object({
  /** null on a fresh install, until the inactivity timeout starts. */
  lastInteractionAtMs: z.number().nullable(),
});

interface Reaction {
  name: ReactionName;
  startsAtMs: number;
  endsAtMs: number;
}

export interface PetState extends z.infer<typeof storedPetStateSchema> {
  /** The latest reaction, which may have ended. */
  reaction: Reaction | null;
  peekaboo: PeekabooState;
}

export const INITIAL_PET_STATE: PetState = {
  lastInteractionAtMs: null,
  reaction: null,
  peekaboo: IDLE_PEEKABOO,
};

export function getActiveReaction({ reaction }: PetState, timeMs: number): Reaction | null {
  return reaction && timeMs < reaction.endsAtMs ? reaction : null;
}
