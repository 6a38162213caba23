import type { SharedContext, Toy, ToyAvailability } from "./types";

export function getToyAvailability(toy: Toy, context: SharedContext): ToyAvailability {
  return toy.getAvailability?.(context) ?? "available";
}

export function isToyEnabled(toy: Toy, context: SharedContext): boolean {
  return context.toyConfigs[toy.id].enabled && getToyAvailability(toy, context) === "available";
}
