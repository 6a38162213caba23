import { collections, toyConfigsAtom } from "../atoms/collectionAtoms";
import { databaseAtom, servicesAtom } from "../atoms/databaseAtoms";
import { logError } from "../core/logError";
import type { DeviceServices } from "../core/platform/types/services";
import type { Unsubscribe } from "../core/platform/types/subscription";
import { Display, type ToyViewer } from "./Display";
import type { Effect } from "./effects";
import { EventAcknowledger } from "./EventAcknowledger";
import type { EngineEvent } from "./events";
import { FeedSubscriptions } from "./FeedSubscriptions";
import { ModuleHost } from "./ModuleHost";
import type { TestSource } from "./Overlays";
import { runQuery } from "./runQuery";
import { StorageLoader } from "./StorageLoader";
import { TaskQueue } from "./TaskQueue";
import { ToyRenderer } from "./ToyRenderer";
import type { EngineModule, ModuleContext, Reducer, Store, Toy } from "./types";
import { WakeScheduler } from "./WakeScheduler";

export interface EngineModules {
  toys: readonly Toy[];
  alerts: readonly EngineModule[];
}

/**
 * Runs the toys and alerts, with or without a React tree. Every change is a task; after each batch
 * of tasks, `reconcileOutputs` derives the feeds, clips, timer and alarm from the new state.
 */
export class Engine {
  readonly services: DeviceServices;
  readonly toys: readonly Toy[];
  readonly tasks = new TaskQueue(() => this.reconcileOutputs());
  readonly display: Display;
  readonly storageLoader: StorageLoader;
  readonly wakeScheduler: WakeScheduler;
  readonly acknowledger: EventAcknowledger;
  private readonly feedsByHost = new Map<ModuleHost, FeedSubscriptions>();
  private readonly hosts: ModuleHost[];
  private readonly changeListeners = new Set<() => void>();

  constructor(
    readonly store: Store,
    { toys, alerts }: EngineModules,
  ) {
    const services = store.get(servicesAtom);
    this.services = services;
    this.toys = toys;
    this.hosts = [...toys, ...alerts].map((module) => new ModuleHost(module, store));
    for (const host of this.hosts) {
      const onEvent = (event: EngineEvent) => this.dispatchEvent(host.module.id, event);
      this.feedsByHost.set(host, new FeedSubscriptions(services, onEvent));
    }

    const renderers = new Map(
      toys.map((toy) => [toy.id, new ToyRenderer(toy, this.getHost(toy.id))]),
    );
    const moduleCollections = this.hosts.flatMap((host) => host.collection ?? []);
    this.display = new Display(store, services.matrix, renderers);
    this.storageLoader = new StorageLoader(store, [
      ...Object.values(collections),
      ...moduleCollections,
    ]);
    this.wakeScheduler = new WakeScheduler(services.scheduler, () => this.tasks.requestDrain());
    this.acknowledger = new EventAcknowledger(
      services.eventQueue,
      store.get(databaseAtom),
      () => this.tasks.hasPendingTasks() || this.display.isBusy(),
    );
  }

  getState<State extends object>(module: EngineModule<State>): State {
    return this.getHost(module.id).getState() as State;
  }

  getContext(moduleId: string): ModuleContext {
    return this.display.getContext(moduleId, this.services.scheduler.getTimeMs());
  }

  /** Applies one of the module's pure transitions. Screens use this for their buttons. */
  applyReducer<State extends object>(module: EngineModule<State>, reducer: Reducer<State>): void {
    this.tasks.runTask(() => {
      const context = this.getContext(module.id);
      const effects = this.getHost(module.id).applyReducer(
        (state) => reducer(state as State, context),
        context,
      );
      for (const effect of effects) this.performEffect(effect, module.id, context.timeMs);
    });
  }

  dispatchEvent(moduleId: string, event: EngineEvent): void {
    const { module } = this.getHost(moduleId);
    this.applyReducer(module, (state, context) => module.reduceEvent(state, event, context));
  }

  broadcastEvent(event: EngineEvent): void {
    for (const host of this.hosts) this.dispatchEvent(host.module.id, event);
  }

  /** Marks the toy as visible and passes each of its clips to `viewer.onClip`. */
  watchToy(viewer: ToyViewer): Unsubscribe {
    this.tasks.runTask(() => this.display.addViewer(viewer));
    return () => this.tasks.runTask(() => this.display.removeViewer(viewer));
  }

  /** "Send to back". Replaces an earlier test playback. */
  startTestPlayback(source: TestSource): void {
    this.tasks.runTask(() =>
      this.display.overlays.startTestPlayback(source, this.services.scheduler.getTimeMs()),
    );
  }

  stopTestPlayback(): void {
    this.tasks.runTask(() => this.display.overlays.stopTestPlayback());
  }

  /** Calls `listener` after anything that can change a module's state or context. */
  subscribe(listener: () => void): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private getHost(moduleId: string): ModuleHost {
    const host = this.hosts.find((candidate) => candidate.module.id === moduleId);
    if (!host) throw new Error(`moduleId "${moduleId}" is not registered with the engine`);
    return host;
  }

  private performEffect(effect: Effect, moduleId: string, timeMs: number): void {
    switch (effect.type) {
      case "playOneShot":
        this.display.overlays.startOneShot(effect, moduleId, timeMs);
        break;
      case "stopOneShot":
        this.display.overlays.stopOneShot(effect.kind);
        break;
      case "vibrateDevice":
        this.services.vibrator.vibrateDevice(effect.patternMs);
        break;
      case "updateToyConfigs":
        this.store.set(toyConfigsAtom, effect.updateConfigs);
        break;
      case "readPowerStatus":
      case "readCallLog":
        this.acknowledger.trackWork(
          runQuery(effect, this.services).then(
            (event) => this.dispatchEvent(moduleId, event),
            (error: unknown) => logError(`Effect "${effect.type}" failed`, error),
          ),
        );
        break;
    }
  }

  private reconcileOutputs(): void {
    const timeMs = this.services.scheduler.getTimeMs();
    this.display.removeExpired(timeMs);

    const alarmsMs: number[] = [];
    for (const [host, feeds] of this.feedsByHost) {
      const context = this.display.getContext(host.module.id, timeMs);
      if (host.consumeDueAlarm(context)) this.dispatchEvent(host.module.id, { type: "alarm" });
      const alarmMs = host.getPendingAlarmMs(context);
      if (alarmMs !== null) alarmsMs.push(alarmMs);
      feeds.setRequiredFeeds(host.getRequiredFeeds(context));
    }
    // The tasks added above change the state, and this method runs again after them.
    if (this.tasks.hasPendingTasks()) return;

    const deadlinesMs = this.display
      .presentClips(timeMs)
      .filter((deadlineMs) => deadlineMs > timeMs);
    // An inexact alarm can be minutes late, so the timer also covers it while anything is showing.
    this.wakeScheduler.scheduleTimer(
      this.display.isActive() ? [...deadlinesMs, ...alarmsMs] : deadlinesMs,
    );
    // Unread state may still need the alarm that an earlier process set.
    if (alarmsMs.length > 0 || !this.storageLoader.needsRetry()) {
      this.wakeScheduler.scheduleAlarm(alarmsMs);
    }

    this.acknowledger.acknowledgeIfIdle();
    this.changeListeners.forEach((listener) => listener());
  }
}
