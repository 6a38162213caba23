import type { Listener, Unsubscribe } from "../../src/core/platform/types/subscription";

export class Emitter<Value = void> {
  private readonly listeners = new Set<Listener<Value>>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: Listener<Value>): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }

  removeListeners(): void {
    this.listeners.clear();
  }
}

/** Emits a sample at a fixed interval while it has listeners. */
export abstract class SampleEmitter<Sample> extends Emitter<Sample> {
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly intervalMs: number) {
    super();
  }

  protected abstract createSample(): Sample;

  override subscribe(listener: Listener<Sample>): Unsubscribe {
    const unsubscribe = super.subscribe(listener);
    this.intervalId ??= setInterval(() => this.emitValue(this.createSample()), this.intervalMs);
    return () => {
      unsubscribe();
      if (this.listenerCount === 0) this.removeListeners();
    };
  }

  override removeListeners(): void {
    super.removeListeners();
    clearInterval(this.intervalId);
    this.intervalId = undefined;
  }
}
