import { atom } from "jotai/vanilla";

import { appSettingsAtom } from "../atoms/collectionAtoms";
import type { MatrixDevice, ToyHostEvent } from "../core/platform/types/matrix";
import type { Listener } from "../core/platform/types/subscription";
import type { Clip } from "../models/Matrix";
import type { ToyId } from "../models/ToyConfig";
import { Bindings } from "./Bindings";
import { MatrixWriter } from "./MatrixWriter";
import { type OneShot, Overlays } from "./Overlays";
import { type ClipTarget, selectOutput } from "./selectOutput";
import { sharedContextAtom } from "./sharedContextAtom";
import type { ToyRenderer } from "./ToyRenderer";
import type { DisplayMode, ModuleContext, Store } from "./types";

export interface ToyViewer {
  toyId: ToyId;
  /** True for the toy's own screen, false for a preview elsewhere. */
  isToyScreen: boolean;
  onClip: Listener<Clip>;
}

/** The one-shot that is playing, unless the open toy screen already shows it. */
export const offscreenOneShotAtom = atom<OneShot | null>(null);

/** Decides what the matrix and each on-screen preview show. */
export class Display {
  readonly overlays = new Overlays();
  private readonly bindings = new Bindings();
  /** Each viewer, with the clip that it received last. */
  private readonly viewers = new Map<ToyViewer, Clip | null>();
  private readonly matrixWriter: MatrixWriter;

  constructor(
    private readonly store: Store,
    matrix: MatrixDevice,
    private readonly renderers: ReadonlyMap<string, ToyRenderer>,
  ) {
    this.matrixWriter = new MatrixWriter(matrix);
  }

  addViewer(viewer: ToyViewer): void {
    this.viewers.set(viewer, null);
  }

  removeViewer(viewer: ToyViewer): void {
    this.viewers.delete(viewer);
    this.renderers.get(viewer.toyId)?.invalidateClips();
  }

  applyHostEvent(event: ToyHostEvent, timeMs: number): void {
    const { model } = this.store.get(sharedContextAtom).profile;
    this.bindings.applyEvent(event, model === "phone4aPro" ? "alwaysOn" : "live", timeMs);
    this.renderers.get(event.toyId)?.invalidateClips();
  }

  /** Discards everything that holds a wall-clock deadline, after the clock has jumped. */
  resetDeadlines(): void {
    this.removeExpired(Infinity);
    this.renderers.forEach((renderer) => renderer.invalidateClips());
  }

  removeExpired(timeMs: number): void {
    this.overlays.removeExpired(timeMs);
    this.bindings.closeSamplingWindows(timeMs);
  }

  /** True while a one-shot or an always-on sampling window needs the process to stay awake. */
  isBusy(): boolean {
    return (
      this.overlays.hasOneShots() || Boolean(this.bindings.getActiveBinding()?.samplingEndsAtMs)
    );
  }

  getContext(moduleId: string, timeMs: number): ModuleContext {
    const activeBinding = this.bindings.getActiveBinding();
    const isToy = this.renderers.has(moduleId);
    const binding = !isToy || activeBinding?.toyId === moduleId ? activeBinding : undefined;
    const viewers = Array.from(this.viewers.keys()).filter((viewer) => viewer.toyId === moduleId);
    const isScreenOpen = viewers.some((viewer) => viewer.isToyScreen);
    return {
      ...this.store.get(sharedContextAtom),
      timeMs,
      displayMode: binding?.displayMode ?? this.getPreviewMode(),
      isBound: binding !== undefined,
      isAnyToyBound: activeBinding !== undefined,
      isVisible: viewers.length > 0 || this.overlays.isTestingToy(moduleId),
      isScreenOpen,
      canReadSensors:
        isScreenOpen || binding?.displayMode === "live" || Boolean(binding?.samplingEndsAtMs),
    };
  }

  /** Updates the matrix and the viewers. Returns the times at which this has to be repeated. */
  presentClips(timeMs: number): number[] {
    const binding = this.bindings.getActiveBinding();
    const getToyClip = (toyId: ToyId, target: ClipTarget) => this.getToyClip(toyId, target, timeMs);
    const output = selectOutput(this.overlays, binding, timeMs, getToyClip);
    this.matrixWriter.writeOutput(output, this.store.get(appSettingsAtom).brightnessPercent);
    this.updateViewers(timeMs);

    const clips = [output?.clip, ...this.viewers.values()];
    return [
      ...clips.flatMap((clip) => clip?.expiresAtMs ?? []),
      ...this.overlays.getDeadlines(),
      ...(binding?.samplingEndsAtMs ? [binding.samplingEndsAtMs] : []),
    ];
  }

  /** True while anything is bound or on screen. */
  isActive(): boolean {
    return this.viewers.size > 0 || this.bindings.getActiveBinding() !== undefined;
  }

  private updateViewers(timeMs: number): void {
    const oneShot = this.overlays.getActiveOneShot(timeMs) ?? null;
    let offscreenOneShot = oneShot;
    for (const [viewer, previousClip] of this.viewers) {
      const showsOneShot = viewer.isToyScreen && oneShot?.moduleId === viewer.toyId;
      if (showsOneShot) offscreenOneShot = null;

      const clip = showsOneShot ? oneShot.clip : this.getToyClip(viewer.toyId, "preview", timeMs);
      if (clip === previousClip) continue;
      this.viewers.set(viewer, clip);
      viewer.onClip(clip);
    }
    this.store.set(offscreenOneShotAtom, offscreenOneShot);
  }

  private getToyClip(toyId: ToyId, target: ClipTarget, timeMs: number): Clip {
    const renderer = this.renderers.get(toyId);
    if (!renderer) throw new Error(`toyId "${toyId}" is not in the toy list`);

    const context = this.getContext(toyId, timeMs);
    const displayMode = target === "preview" ? this.getPreviewMode() : context.displayMode;
    return renderer.getClip(target, { ...context, displayMode });
  }

  private getPreviewMode(): DisplayMode {
    return this.store.get(sharedContextAtom).profile.mode === "alwaysOn" ? "alwaysOn" : "live";
  }
}
