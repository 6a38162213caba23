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

/** The animation that replaces the alert's drawing when that cannot be read. */
export function getDefaultAnimationId(alert: ContactAlert | DeviceAlert) {
  return "contactKey" in alert ? DEFAULT_CONTACT_ANIMATION_ID : DEFAULT_DEVICE_ANIMATION_ID;
}

function renderAlertFrames(
  alert: ContactAlert | DeviceAlert,
  { drawings, matrixSize }: SharedContext,
): readonly MatrixFrame[] {
  return (
    renderAnimation(alert.animationId, drawings, matrixSize) ??
    renderBuiltInAnimation(getDefaultAnimationId(alert), matrixSize)
  );
}

export function createCallEffect(alert: ContactAlert, context: SharedContext): PlayOneShotEffect {
  const frames = renderAlertFrames(alert, context);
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
    frames: alerts.flatMap((alert) => repeatFrames(renderAlertFrames(alert, context), shareMs)),
  };
}

export function createBluetoothEffect(
  alert: DeviceAlert,
  context: SharedContext,
): PlayOneShotEffect {
  const frames = renderAlertFrames(alert, context);
  return { ...ONE_SHOT, kind: "bluetooth", label: alert.label, frames };
}
