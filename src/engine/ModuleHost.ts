import { atom } from "jotai/vanilla";

import { createStoredCollection, type StoredCollection } from "../atoms/storedCollection";
import { logError } from "../core/logError";
import { createFieldsFormat } from "../core/storage/formats";
import type { Effect } from "./effects";
import type { FeedName } from "./events";
import type { EngineModule, ModuleContext, Reducer, Store } from "./types";

type Fields = Record<string, unknown>;

/** Holds one module's state and isolates its exceptions, which would kill a release process. */
export class ModuleHost {
  /** The stored fields of the state; null when the module stores nothing. */
  readonly collection: StoredCollection<Fields> | null;
  private readonly memoryStateAtom = atom<object | null>(null);
  private readonly stateAtom = atom<Fields>((get) => ({
    ...(get(this.memoryStateAtom) ?? this.module.initialState),
    ...(this.collection && get(this.collection.valueAtom)),
  }));
  private deliveredAlarmMs: number | null = null;

  constructor(
    readonly module: EngineModule,
    private readonly store: Store,
  ) {
    const { id, storedStateSchema, initialState } = module;
    const defaults = Object.fromEntries(this.getStoredEntries(initialState));
    this.collection = storedStateSchema
      ? createStoredCollection(`state/${id}`, createFieldsFormat(storedStateSchema, defaults))
      : null;
  }

  getState(): object {
    return this.store.get(this.stateAtom);
  }

  /** Stores the reducer's state and returns its effects. */
  applyReducer(reducer: Reducer<object>, context: ModuleContext): Effect[] {
    const transition = this.callModule("reducer", () => reducer(this.getState(), context));
    if (transition) this.setState(transition.state);
    return transition?.effects ?? [];
  }

  getRequiredFeeds(context: ModuleContext): FeedName[] {
    return (
      this.callModule("getRequiredFeeds", () =>
        this.module.getRequiredFeeds?.(this.getState(), context),
      ) ?? []
    );
  }

  /** Omits an alarm that was delivered, so a module that fails to advance it cannot loop. */
  getPendingAlarmMs(context: ModuleContext): number | null {
    const alarmMs =
      this.callModule("getNextAlarmMs", () =>
        this.module.getNextAlarmMs?.(this.getState(), context),
      ) ?? null;
    if (alarmMs === this.deliveredAlarmMs) return null;

    this.deliveredAlarmMs = null;
    return alarmMs;
  }

  /** Returns true, once, for an alarm at or before `context.timeMs`. */
  consumeDueAlarm(context: ModuleContext): boolean {
    const alarmMs = this.getPendingAlarmMs(context);
    if (alarmMs === null || alarmMs > context.timeMs) return false;

    this.deliveredAlarmMs = alarmMs;
    return true;
  }

  /** Returns the result of `callback`, or undefined after logging its exception. */
  callModule<Result>(methodName: string, callback: () => Result): Result | undefined {
    try {
      return callback();
    } catch (error) {
      logError(`${methodName} of module "${this.module.id}" threw`, error);
      return undefined;
    }
  }

  private setState(state: object): void {
    const previousState = this.store.get(this.stateAtom);
    if (state === previousState) return;

    this.store.set(this.memoryStateAtom, state);
    const changes = this.getStoredEntries(state).filter(
      ([name, value]) => value !== previousState[name],
    );
    if (this.collection && changes.length > 0) {
      this.store.set(this.collection.valueAtom, (fields) => ({
        ...fields,
        ...Object.fromEntries(changes),
      }));
    }
  }

  private getStoredEntries(state: object): [string, unknown][] {
    const storedShape = this.module.storedStateSchema?.shape ?? {};
    return Object.entries(state).filter(([name]) => name in storedShape);
  }
}
