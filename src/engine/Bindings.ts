import type { ToyHostEvent } from "../core/platform/types/matrix";
import type { ToyId } from "../models/ToyConfig";
import type { DisplayMode } from "./types";

/** How long an always-on toy reads sensors per tick: the 1 s side pose, plus sensor start-up. */
const SAMPLING_DURATION_MS = 1400;

export interface Binding {
  toyId: ToyId;
  displayMode: DisplayMode;
  /** The end of the always-on sampling window; null outside one. */
  samplingEndsAtMs: number | null;
}

/** The toys that the system has bound. Bindings overlap while it switches toys or modes. */
export class Bindings {
  private readonly bindings: Binding[] = [];

  /** The newest binding is the one on the matrix. */
  getActiveBinding(): Binding | undefined {
    return this.bindings.at(-1);
  }

  /** No flag marks a bind as always-on, so it has `initialMode` until its first tick. */
  applyEvent({ type, toyId }: ToyHostEvent, initialMode: DisplayMode, timeMs: number): void {
    if (type === "toyBound") {
      this.addBinding(toyId, initialMode, timeMs);
    } else if (type === "toyUnbound") {
      this.removeOldestBinding(toyId);
    } else if (type === "alwaysOnTick" && this.getActiveBinding()?.toyId === toyId) {
      this.bindings.pop();
      this.addBinding(toyId, "alwaysOn", timeMs);
    }
  }

  /** Closes each sampling window that ends at or before `timeMs`. */
  closeSamplingWindows(timeMs: number): void {
    for (const binding of this.bindings) {
      if (binding.samplingEndsAtMs !== null && binding.samplingEndsAtMs <= timeMs) {
        binding.samplingEndsAtMs = null;
      }
    }
  }

  private addBinding(toyId: ToyId, displayMode: DisplayMode, timeMs: number): void {
    const samplingEndsAtMs = displayMode === "alwaysOn" ? timeMs + SAMPLING_DURATION_MS : null;
    this.bindings.push({ toyId, displayMode, samplingEndsAtMs });
  }

  private removeOldestBinding(toyId: ToyId): void {
    const index = this.bindings.findIndex((binding) => binding.toyId === toyId);
    if (index >= 0) this.bindings.splice(index, 1);
  }
}
