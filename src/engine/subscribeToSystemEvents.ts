import { lastBindingAtom } from "../atoms/collectionAtoms";
import { isAppVisibleAtom } from "../atoms/deviceAtoms";
import type { ToyHostEvent } from "../core/platform/types/matrix";
import type { Listener } from "../core/platform/types/subscription";
import type { SchedulerEvent } from "../core/platform/types/system";
import { refreshClockFormat, refreshPermissions, refreshProfile } from "./deviceState";
import type { Engine } from "./Engine";
import type { EngineEvent } from "./events";

function handleToyHostEvent(engine: Engine, event: ToyHostEvent): void {
  const timeMs = engine.services.scheduler.getTimeMs();
  engine.display.applyHostEvent(event, timeMs);
  engine.dispatchEvent(event.toyId, event);
  if (event.type === "toyBound") {
    const lastBinding = { toyId: event.toyId, boundAt: new Date(timeMs).toISOString() };
    engine.store.set(lastBindingAtom, () => lastBinding);
  }
}

function handleSchedulerEvent(engine: Engine, event: SchedulerEvent): void {
  engine.wakeScheduler.invalidateSchedule();
  if (event.type === "timeChanged") {
    refreshClockFormat(engine.store, engine.services);
    engine.display.resetDeadlines();
    engine.broadcastEvent({ type: "timeChanged" });
  }
}

function handleAppVisibility(engine: Engine, isAppVisible: boolean): void {
  const { store, services } = engine;
  if (isAppVisible === store.get(isAppVisibleAtom)) return;

  store.set(isAppVisibleAtom, isAppVisible);
  if (!isAppVisible) return;

  // The user may be returning from the system settings.
  refreshClockFormat(store, services);
  refreshPermissions(store);
  refreshProfile(store, services);
  engine.broadcastEvent({ type: "appOpened" });
}

function handleAlertEvent(engine: Engine, event: EngineEvent): void {
  engine.broadcastEvent(event);
}

/** These subscriptions hold no system resource, and last as long as the process. */
export function subscribeToSystemEvents(engine: Engine): void {
  const { services, storageLoader, tasks } = engine;

  function createListener<Event>(
    handleEvent: (engine: Engine, event: Event) => void,
  ): Listener<Event> {
    return (event) => {
      if (storageLoader.needsRetry()) tasks.pauseUntil(storageLoader.synchronizeStorage());
      tasks.runTask(() => handleEvent(engine, event));
    };
  }

  services.toyHost.subscribe(createListener(handleToyHostEvent));
  services.scheduler.subscribe(createListener(handleSchedulerEvent));
  services.appVisibility.subscribe(createListener(handleAppVisibility));
  services.calls.subscribe(createListener(handleAlertEvent));
  services.bluetooth.subscribe(createListener(handleAlertEvent));

  // A cold launch can start in the foreground without a change event.
  tasks.runTask(() => handleAppVisibility(engine, services.appVisibility.isAppVisible()));
}
