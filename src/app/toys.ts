import type { Toy } from "../engine/types";
import { badgeToy } from "../features/badge/logic/badgeToy";
import { canvasToy } from "../features/canvas/logic/canvasToy";
import { chargeToy } from "../features/charge/logic/chargeToy";
import { clockToy } from "../features/clock/logic/clockToy";
import { musicToy } from "../features/music/logic/musicToy";
import { petToy } from "../features/pet/logic/petToy";
import { sandToy } from "../features/sand/logic/sandToy";

/** In the order of the list on Home. */
export const TOYS: readonly Toy[] = [
  clockToy,
  musicToy,
  chargeToy,
  petToy,
  sandToy,
  badgeToy,
  canvasToy,
];
