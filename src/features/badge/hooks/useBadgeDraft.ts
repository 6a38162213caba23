import { useAtomValue } from "jotai";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { customBadgesAtom } from "../../../atoms/collectionAtoms";
import { isShallowEqual } from "../../../core/isShallowEqual";
import { type CustomBadge, DEFAULT_BADGE_ICON_ID } from "../../../models/Badge";
import { normalizeBadgeText } from "../logic/badgeText";

function createEmptyBadge(): CustomBadge {
  return { id: createUuid(), text: "", iconId: DEFAULT_BADGE_ICON_ID };
}

/** Holds the editor's fields for the badge with `badgeId`, or for a new badge. */
export function useBadgeDraft(badgeId: string | undefined) {
  const badges = useAtomValue(customBadgesAtom);
  const [initialBadge] = useState(
    () => badges.find(({ id }) => id === badgeId) ?? createEmptyBadge(),
  );
  const [inputText, setInputText] = useState(initialBadge.text);
  const [iconId, setIconId] = useState(initialBadge.iconId);

  const badge = { id: initialBadge.id, text: normalizeBadgeText(inputText), iconId };
  // This differs from `initialBadge` after a failed write, which still updates `badges`.
  const savedBadge = badges.find(({ id }) => id === badge.id);
  const isDirty = !isShallowEqual(badge, savedBadge ?? initialBadge);
  return { badge, savedBadge, isDirty, inputText, setInputText, setIconId };
}
