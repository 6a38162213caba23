import type { MatrixLayer } from "../core/platform/types/matrix";
import type { Clip } from "../models/Matrix";
import type { ToyId } from "../models/ToyConfig";
import type { Binding } from "./Bindings";
import type { Overlays } from "./Overlays";

export type ClipTarget = "matrix" | "preview";

export interface Output {
  clip: Clip;
  layer: MatrixLayer;
}

/** Highest priority first: a call alert, another one-shot, "Send to back", the bound toy. */
export function selectOutput(
  overlays: Overlays,
  binding: Binding | undefined,
  timeMs: number,
  getToyClip: (toyId: ToyId, target: ClipTarget) => Clip,
): Output | null {
  const oneShot = overlays.getActiveOneShot(timeMs);
  if (oneShot) {
    return { clip: oneShot.clip, layer: { kind: "overlay", endsAtMs: oneShot.endsAtMs } };
  }

  const testPlayback = overlays.getTestPlayback();
  if (testPlayback) {
    const { source, endsAtMs } = testPlayback;
    const clip = "clip" in source ? source.clip : getToyClip(source.toyId, "preview");
    return { clip, layer: { kind: "overlay", endsAtMs } };
  }

  if (!binding) return null;
  return {
    clip: getToyClip(binding.toyId, "matrix"),
    layer: { kind: "toy", isLive: binding.displayMode === "live" },
  };
}
