import type { DeviceServices } from "../core/platform/types/services";
import { createEngine } from "../engine/createEngine";
import type { Engine } from "../engine/Engine";
import { ALERT_MODULES } from "../features/alerts/logic/alertModules";
import { TOYS } from "./toys";

/** Starts the process's one engine. It needs no Activity and imports no UI module. */
export function startEngine(services: DeviceServices): Engine {
  return createEngine(services, { toys: TOYS, alerts: ALERT_MODULES });
}
