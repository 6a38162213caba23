import { millisecondsInMinute } from "date-fns/constants";

import { getNextItem } from "../../src/core/math";
import type { ToyHost, ToyHostEvent, ToyPickerKind } from "../../src/core/platform/types/matrix";
import type { Scheduler } from "../../src/core/platform/types/system";
import { type ToyId, toyIdSchema } from "../../src/models/ToyConfig";
import { Emitter } from "./Emitter";
import type { FakeEventQueue } from "./FakeEventQueue";
import type { SystemScreens } from "./SystemScreens";

/** Plays the system's part: it binds toys, owns the short press and sends the minute tick. */
export class FakeToyHost extends Emitter<ToyHostEvent> implements ToyHost {
  boundToyId: ToyId | null = null;
  hasToyPicker = true;
  private readonly disabledToyIds = new Set<ToyId>();
  private tickTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    public isAlwaysOn: boolean,
    private readonly eventQueue: FakeEventQueue,
    private readonly scheduler: Scheduler,
    private readonly screens: SystemScreens,
  ) {
    super();
  }

  setToyEnabled(toyId: ToyId, isEnabled: boolean): void {
    if (isEnabled) this.disabledToyIds.delete(toyId);
    else this.disabledToyIds.add(toyId);
    if (!isEnabled && this.boundToyId === toyId) this.unbindToy();
  }

  async openToyPicker(kind: ToyPickerKind): Promise<boolean> {
    if (!this.hasToyPicker) return false;

    const toyId = await this.screens.showToyPicker(kind, this.getEnabledToyIds());
    if (toyId) {
      this.isAlwaysOn = kind === "alwaysOn";
      this.bindToy(toyId);
    }
    return true;
  }

  openSystemSettings(): void {
    this.screens.showSettings("system");
  }

  getEnabledToyIds(): ToyId[] {
    return toyIdSchema.options.filter((toyId) => !this.disabledToyIds.has(toyId));
  }

  bindToy(toyId: ToyId): void {
    this.unbindToy();
    this.boundToyId = toyId;
    this.sendEvent("toyBound");
    if (this.isAlwaysOn) this.sendTick();
  }

  unbindToy(): void {
    clearTimeout(this.tickTimeoutId);
    this.sendEvent("toyUnbound");
    this.boundToyId = null;
  }

  /** A short press of the rear button. */
  bindNextToy(): void {
    const nextToyId = getNextItem<ToyId | null>(this.getEnabledToyIds(), this.boundToyId);
    if (nextToyId) this.bindToy(nextToyId);
  }

  /** Switches the mode, which rebinds the current toy. */
  setAlwaysOn(isAlwaysOn: boolean): void {
    this.isAlwaysOn = isAlwaysOn;
    if (this.boundToyId) this.bindToy(this.boundToyId);
  }

  sendEvent(type: ToyHostEvent["type"], toyId = this.boundToyId): void {
    if (toyId) this.eventQueue.enqueueEvent(this, { type, toyId });
  }

  /** Sends an always-on tick now, and then on each wall-clock minute. */
  sendTick(): void {
    clearTimeout(this.tickTimeoutId);
    const delayMs = millisecondsInMinute - (this.scheduler.getTimeMs() % millisecondsInMinute);
    this.tickTimeoutId = setTimeout(() => this.sendTick(), delayMs);
    this.sendEvent("alwaysOnTick");
  }
}
