import type { TFunction } from "i18next";

import type { ModuleContext } from "../../../engine/types";
import { getMood, getRestingMood } from "./mood";
import { getActiveReaction, type PetState } from "./petState";
import { isSleepEnabled } from "./sleepWindow";
import { formatSleepTime } from "./timeOfDay";

export function getStatusText(state: PetState, context: ModuleContext, t: TFunction): string {
  const { settings } = context.toyConfigs.pet;
  return t(`pet.status.${getMood(state, settings, context.timeMs)}`, { name: settings.name });
}

/** Describes the current reaction, or else what comes next for the mood. */
export function getDetailText(state: PetState, context: ModuleContext, t: TFunction): string {
  const { timeMs, uses24HourClock } = context;
  const { settings } = context.toyConfigs.pet;
  const reaction = getActiveReaction(state, timeMs);
  if (reaction) return t(`pet.reactions.${reaction.name}`);

  switch (getRestingMood(state, settings, timeMs)) {
    case "sleeping":
      return t("pet.detail.wakesAt", { time: formatSleepTime(settings.sleepEnd, uses24HourClock) });
    case "bored":
      return t("pet.detail.bored");
    case "happy":
      return isSleepEnabled(settings)
        ? t("pet.detail.sleepsAt", { time: formatSleepTime(settings.sleepStart, uses24HourClock) })
        : t("pet.detail.noSleep");
  }
}
