import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { customBadgesAtom } from "../../../atoms/collectionAtoms";
import { useSnackbar } from "../../../hooks/useSnackbar";
import { useToySettings } from "../../../hooks/useToySettings";
import type { CustomBadge } from "../../../models/Badge";
import { DEFAULT_BADGE_SETTINGS } from "../../../models/toys/BadgeSettings";
import { upsertBadge } from "../logic/badges";

/** After a failed write the change stays in memory, and the app's snackbar offers a retry. */
export function useBadgeActions() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const updateBadges = useSetAtom(customBadgesAtom);
  const [{ selectedBadgeId }, updateSettings] = useToySettings("badge");

  /** Saves and selects the badge. Resolves to false when the write fails. */
  async function saveBadge(badge: CustomBadge): Promise<boolean> {
    if (!(await updateBadges((badges) => upsertBadge(badges, badge)))) return false;

    updateSettings({ selectedBadgeId: badge.id });
    showSnackbar(t("badge.editor.saved"));
    return true;
  }

  async function deleteBadge(badgeId: string): Promise<void> {
    if (badgeId === selectedBadgeId) updateSettings(DEFAULT_BADGE_SETTINGS);
    const isSaved = await updateBadges((badges) => badges.filter(({ id }) => id !== badgeId));
    if (isSaved) showSnackbar(t("badge.editor.deleted"));
  }

  return { saveBadge, deleteBadge };
}
