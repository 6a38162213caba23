import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { OptionGrid } from "../../../components/OptionGrid";
import { useRenderContext } from "../hooks/useRenderContext";
import { getBadgeLabel, PRESET_BADGES } from "../logic/badges";
import { renderIconStill } from "../logic/iconFrames";

export interface BadgeChoiceProps {
  selectedBadgeId: string;
  onSelect: (badgeId: string) => void;
}

export function PresetPicker({ selectedBadgeId, onSelect }: BadgeChoiceProps) {
  const { t } = useTranslation();
  const context = useRenderContext();
  const options = useMemo(
    () =>
      PRESET_BADGES.map((badge) => ({
        value: badge.id,
        label: getBadgeLabel(badge, t),
        frames: [renderIconStill(badge.iconId, context)],
      })),
    [context, t],
  );

  return (
    <OptionGrid
      title={t("badge.presetsTitle")}
      options={options}
      selectedValue={selectedBadgeId}
      columnCount={3}
      onSelect={onSelect}
    />
  );
}
