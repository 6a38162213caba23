import { createContext, useContext } from "react";

import type { DeviceServices } from "../core/platform/types/services";
import type { Engine } from "../engine/Engine";

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error("useEngine requires an EngineContext provider");
  return engine;
}

export function useServices(): DeviceServices {
  return useEngine().services;
}
