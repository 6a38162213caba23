import type { TFunction } from "i18next";

import { getNextItem } from "../../../core/math";
import type { SharedContext } from "../../../engine/types";
import type { CustomBadge } from "../../../models/Badge";

/** The first preset is the default. Settings store these ids. */
export const PRESET_BADGES = [
  { id: "meeting", text: "IN A MEETING", iconId: "people" },
  { id: "backSoon", text: "BACK IN 5 MIN", iconId: "coffee" },
  { id: "doNotDisturb", text: "DO NOT DISTURB", iconId: "noEntry" },
] as const;

function listBadges({ customBadges }: SharedContext): CustomBadge[] {
  return [...PRESET_BADGES, ...customBadges];
}

/** Returns the default badge when `selectedBadgeId` matches none. */
export function getSelectedBadge(context: SharedContext): CustomBadge {
  const { selectedBadgeId } = context.toyConfigs.badge.settings;
  return listBadges(context).find(({ id }) => id === selectedBadgeId) ?? PRESET_BADGES[0];
}

export function getNextBadge(context: SharedContext): CustomBadge {
  return getNextItem(listBadges(context), getSelectedBadge(context));
}

export function getBadgeLabel(badge: CustomBadge, t: TFunction): string {
  const preset = PRESET_BADGES.find(({ id }) => id === badge.id);
  return preset ? t(`badge.presets.${preset.id}`) : badge.text;
}

/** Replaces the badge that has the same id, or appends it. */
export function upsertBadge(badges: CustomBadge[], badge: CustomBadge): CustomBadge[] {
  return badges.some(({ id }) => id === badge.id)
    ? badges.map((other) => (other.id === badge.id ? badge : other))
    : [...badges, badge];
}
