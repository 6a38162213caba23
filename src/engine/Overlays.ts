import { createLoopClip } from "../core/matrix/clip";
import type { Clip } from "../models/Matrix";
import type { ToyId } from "../models/ToyConfig";
import { MAX_ONE_SHOT_DURATION_MS, type OneShotKind, type PlayOneShotEffect } from "./effects";

export const TEST_PLAYBACK_DURATION_MS = 10_000;

export interface OneShot {
  kind: OneShotKind;
  /** The module that started it. */
  moduleId: string;
  label?: string;
  clip: Clip;
  endsAtMs: number;
}

/** What "Send to back" plays: a toy's preview, or a fixed clip. */
export type TestSource = { toyId: ToyId } | { clip: Clip };

/** The time-limited sources that cover the bound toy. */
export class Overlays {
  private oneShots: OneShot[] = [];
  private testPlayback: { source: TestSource; endsAtMs: number } | null = null;

  /** Replaces a one-shot of the same kind. */
  startOneShot(effect: PlayOneShotEffect, moduleId: string, timeMs: number): void {
    const { kind, label, frames, durationMs, delayMs = 0 } = effect;
    const startsAtMs = timeMs + delayMs;
    const endsAtMs = startsAtMs + Math.min(durationMs, MAX_ONE_SHOT_DURATION_MS);
    this.stopOneShot(kind);
    this.oneShots.push({
      kind,
      moduleId,
      label,
      clip: createLoopClip(frames, startsAtMs),
      endsAtMs,
    });
  }

  stopOneShot(kind: OneShotKind): void {
    this.oneShots = this.oneShots.filter((oneShot) => oneShot.kind !== kind);
  }

  startTestPlayback(source: TestSource, timeMs: number): void {
    this.testPlayback = { source, endsAtMs: timeMs + TEST_PLAYBACK_DURATION_MS };
  }

  stopTestPlayback(): void {
    this.testPlayback = null;
  }

  /** Removes each overlay that ends at or before `timeMs`. */
  removeExpired(timeMs: number): void {
    this.oneShots = this.oneShots.filter((oneShot) => oneShot.endsAtMs > timeMs);
    if (this.testPlayback && this.testPlayback.endsAtMs <= timeMs) this.stopTestPlayback();
  }

  /** A call outranks the other one-shots; among those, the newest wins. */
  getActiveOneShot(timeMs: number): OneShot | undefined {
    const started = this.oneShots.filter((oneShot) => oneShot.clip.startsAtMs <= timeMs);
    return started.find((oneShot) => oneShot.kind === "call") ?? started.at(-1);
  }

  getTestPlayback() {
    return this.testPlayback;
  }

  isTestingToy(toyId: string): boolean {
    const source = this.testPlayback?.source;
    return source !== undefined && "toyId" in source && source.toyId === toyId;
  }

  /** True while a one-shot is playing or waiting to start. */
  hasOneShots(): boolean {
    return this.oneShots.length > 0;
  }

  /** The times at which an overlay starts or ends. */
  getDeadlines(): number[] {
    const deadlines = this.oneShots.flatMap(({ clip, endsAtMs }) => [clip.startsAtMs, endsAtMs]);
    return this.testPlayback ? [...deadlines, this.testPlayback.endsAtMs] : deadlines;
  }
}
