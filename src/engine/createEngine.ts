import { atom, createStore } from "jotai/vanilla";

import { appSettingsAtom } from "../atoms/collectionAtoms";
import { servicesAtom } from "../atoms/databaseAtoms";
import { loadReferencedDrawingsAtom } from "../atoms/drawingAtoms";
import { drawingReferencesAtom } from "../atoms/drawingReferenceAtoms";
import type { DeviceServices } from "../core/platform/types/services";
import { initializeDeviceState, refreshPermissions } from "./deviceState";
import { Engine, type EngineModules } from "./Engine";
import { sharedContextAtom } from "./sharedContextAtom";
import { subscribeToSystemEvents } from "./subscribeToSystemEvents";
import { synchronizeToyServices } from "./synchronizeToyServices";

/** True once storage has been read and the engine handles events. */
export const isEngineReadyAtom = atom(false);

/** Returns at once. The engine holds back its tasks until storage and permissions have been read. */
export function createEngine(services: DeviceServices, modules: EngineModules): Engine {
  const store = createStore();
  store.set(servicesAtom, services);
  initializeDeviceState(store, services);

  const engine = new Engine(store, modules);
  const { tasks, storageLoader } = engine;
  tasks.pauseUntil(Promise.all([storageLoader.synchronizeStorage(), refreshPermissions(store)]));
  tasks.runTask(() => {
    store.set(isEngineReadyAtom, true);
    store.sub(sharedContextAtom, () => tasks.requestDrain());
    store.sub(appSettingsAtom, () => tasks.requestDrain());
    store.sub(drawingReferencesAtom, () => store.set(loadReferencedDrawingsAtom));
    synchronizeToyServices(store, services.toyHost, modules.toys);

    engine.broadcastEvent({ type: "engineStarted" });
    subscribeToSystemEvents(engine);
    services.eventQueue.startDelivery();
  });
  return engine;
}
