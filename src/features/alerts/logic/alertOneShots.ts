import { renderAnimation, renderBuiltInAnimation } from "../../../core/matrix/animations";
import { repeatFrames } from "../../../core/matrix/clip";
import { MAX_ONE_SHOT_DURATION_MS, type PlayOneShotEffect } from "../../../engine/effects";
import type { SharedContext } from "../../../engine/types";
import {
  type ContactAlert,
  DEFAULT_CONTACT_ANIMATION_ID,
  DEFAULT_DEVICE_ANIMATION_ID,
  type DeviceAlert,
} from "../../../models/Alert";
import type { MatrixFrame } from "../../../models/Matrix";

const ONE_SHOT = { type: "playOneShot", durationMs: MAX_ONE_SHOT_DURATION_MS } as const;

/** A phone without a matrix plays alerts on the screen, which needs the app to be open. */
export function canPlayAlerts({ profile, isAppVisible }: SharedContext): boolean {
  return profile.model !== "other" || isAppVisible;
}

function renderContactFrames(alert: ContactAlert, context: SharedContext): readonly MatrixFrame[] {
  return (
    renderAnimation(alert.animationId, context.drawings, context.matrixSize) ??
    renderBuiltInAnimation(DEFAULT_CONTACT_ANIMATION_ID, context.matrixSize)
  );
}

export function createCallEffect(alert: ContactAlert, context: SharedContext): PlayOneShotEffect {
  const frames = renderContactFrames(alert, context);
  return { ...ONE_SHOT, kind: "call", label: alert.displayLabel, frames };
}

/** Plays the alerts in turn, each for an equal share of the one-shot. */
export function createReminderEffect(
  alerts: ContactAlert[],
  context: SharedContext,
): PlayOneShotEffect {
  const shareMs = Math.ceil(ONE_SHOT.durationMs / alerts.length);
  return {
    ...ONE_SHOT,
    kind: "reminder",
    label: alerts.map((alert) => alert.displayLabel).join(", "),
    frames: alerts.flatMap((alert) => repeatFrames(renderContactFrames(alert, context), shareMs)),
  };
}

export function createBluetoothEffect(
  alert: DeviceAlert,
  context: SharedContext,
): PlayOneShotEffect {
  const frames =
    renderAnimation(alert.animationId, context.drawings, context.matrixSize) ??
    renderBuiltInAnimation(DEFAULT_DEVICE_ANIMATION_ID, context.matrixSize);
  return { ...ONE_SHOT, kind: "bluetooth", label: alert.label, frames };
}
