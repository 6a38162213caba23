import type { DeviceServices } from "../core/platform/types/services";
import type { QueryEffect } from "./effects";
import type { EngineEvent } from "./events";

/** Performs a one-off read and returns its result as an event. */
export async function runQuery(query: QueryEffect, services: DeviceServices): Promise<EngineEvent> {
  switch (query.type) {
    case "readPowerStatus":
      return {
        type: "powerStatus",
        status: await services.power.getPowerStatus(),
        isInitial: true,
      };
    case "readCallLog":
      await new Promise<void>((resolve) => services.scheduler.startTimer(query.delayMs, resolve));
      return {
        type: "callLog",
        missedCalls: await services.calls.getMissedCalls(query.sinceMs),
        isDeviceUnlocked: await services.lockScreen.isUnlocked(),
      };
  }
}
