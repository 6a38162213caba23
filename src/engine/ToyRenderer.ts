import { millisecondsInMinute } from "date-fns/constants";

import { isShallowEqual } from "../core/isShallowEqual";
import { createBlankClip } from "../core/matrix/clip";
import type { Clip } from "../models/Matrix";
import type { ModuleHost } from "./ModuleHost";
import type { ClipTarget } from "./selectOutput";
import type { ModuleContext, Toy } from "./types";

interface CacheEntry {
  state: object;
  context: ModuleContext;
  clip: Clip;
}

function isEntryCurrent(entry: CacheEntry, state: object, context: ModuleContext): boolean {
  // These two change without affecting the picture: time is covered by `expiresAtMs`.
  const { timeMs, canReadSensors } = context;
  return (
    entry.state === state &&
    timeMs < (entry.clip.expiresAtMs ?? Infinity) &&
    isShallowEqual({ ...entry.context, timeMs, canReadSensors }, context)
  );
}

/** Renders one toy, again only when its state or context changes or its clip expires. */
export class ToyRenderer {
  private readonly cache = new Map<string, CacheEntry>();

  constructor(
    private readonly toy: Toy,
    private readonly host: ModuleHost,
  ) {}

  /** The matrix and the previews share a clip unless the method or the display mode differs. */
  getClip(target: ClipTarget, context: ModuleContext): Clip {
    const methodName =
      target === "preview" && this.toy.renderPreviewClip ? "renderPreviewClip" : "renderClip";
    const cacheKey = `${methodName}/${context.displayMode}`;
    const state = this.host.getState();
    const entry = this.cache.get(cacheKey);
    if (entry && isEntryCurrent(entry, state, context)) return entry.clip;

    let clip =
      this.host.callModule(methodName, () => this.toy[methodName]?.(state, context)) ??
      createBlankClip(context.matrixSize);
    if (context.displayMode === "alwaysOn" && !context.isBound) {
      // Only the bound toy receives ticks, so the preview of any other expires on the minute.
      clip = {
        ...clip,
        expiresAtMs: (Math.floor(context.timeMs / millisecondsInMinute) + 1) * millisecondsInMinute,
      };
    }
    this.cache.set(cacheKey, { state, context, clip });
    return clip;
  }

  invalidateClips(): void {
    this.cache.clear();
  }
}
