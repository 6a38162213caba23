import { z } from "zod";

import type { BluetoothEvent } from "../../../core/platform/types/alerts";
import type { EngineModule, ModuleContext, Transition } from "../../../engine/types";
import { canPlayAlerts, createBluetoothEffect } from "./alertOneShots";
import { findDeviceAlert } from "./deviceAlerts";

/** One connection can raise several events. */
const PLAY_COOLDOWN_MS = 30_000;

/** Earbuds reconnect briefly when they are put in their case. */
const DISCONNECT_COOLDOWN_MS = 5000;

const cooldownSchema = z.object({ deviceAlertId: z.string(), endsAtMs: z.number() });
type Cooldown = z.infer<typeof cooldownSchema>;

const bluetoothStateSchema = z.object({ cooldowns: z.array(cooldownSchema) });
type BluetoothState = z.infer<typeof bluetoothStateSchema>;

/** More than `PLAY_COOLDOWN_MS` can remain only after the clock was set back. */
function isCooldownActive({ endsAtMs }: Cooldown, timeMs: number): boolean {
  return endsAtMs > timeMs && endsAtMs <= timeMs + PLAY_COOLDOWN_MS;
}

function setCooldown(state: BluetoothState, cooldown: Cooldown, timeMs: number): BluetoothState {
  const otherCooldowns = state.cooldowns.filter(
    (other) => other.deviceAlertId !== cooldown.deviceAlertId && isCooldownActive(other, timeMs),
  );
  return { cooldowns: [...otherCooldowns, cooldown] };
}

function reduceBluetoothEvent(
  state: BluetoothState,
  event: BluetoothEvent,
  context: ModuleContext,
): Transition<BluetoothState> {
  const { timeMs } = context;
  const alert = findDeviceAlert(context.deviceAlerts, event.address);
  if (!alert || !canPlayAlerts(context)) return { state };

  const deviceAlertId = alert.id;
  const activeCooldown = state.cooldowns.find(
    (cooldown) => cooldown.deviceAlertId === deviceAlertId && isCooldownActive(cooldown, timeMs),
  );
  if (event.type === "bluetoothDisconnected") {
    const endsAtMs = Math.max(activeCooldown?.endsAtMs ?? 0, timeMs + DISCONNECT_COOLDOWN_MS);
    return { state: setCooldown(state, { deviceAlertId, endsAtMs }, timeMs) };
  }
  if (activeCooldown) return { state };

  return {
    state: setCooldown(state, { deviceAlertId, endsAtMs: timeMs + PLAY_COOLDOWN_MS }, timeMs),
    effects: [createBluetoothEffect(alert, context)],
  };
}

export const bluetoothModule: EngineModule<BluetoothState> = {
  id: "bluetooth",
  initialState: { cooldowns: [] },
  storedStateSchema: bluetoothStateSchema,

  reduceEvent(state, event, context) {
    return event.type === "bluetoothConnected" || event.type === "bluetoothDisconnected"
      ? reduceBluetoothEvent(state, event, context)
      : { state };
  },
};
