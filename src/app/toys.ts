import type { Toy } from "../engine/types";
import { chargeToy } from "../features/charge/logic/chargeToy";

/** In the order of the list on Home. */
export const TOYS: readonly Toy[] = [chargeToy];
