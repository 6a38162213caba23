import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { customBadgesAtom } from "../../../atoms/collectionAtoms";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CustomBadgeRow } from "./CustomBadgeRow";
import type { BadgeChoiceProps } from "./PresetPicker";

export function CustomBadgeList({ selectedBadgeId, onSelect }: BadgeChoiceProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badges = useAtomValue(customBadgesAtom);

  return (
    <>
      <SectionTitle>{t("badge.custom.title")}</SectionTitle>
      {badges.map((badge) => (
        <CustomBadgeRow
          key={badge.id}
          badge={badge}
          isSelected={badge.id === selectedBadgeId}
          onSelect={() => onSelect(badge.id)}
          onEdit={() => navigation.navigate("badgeEditor", { badgeId: badge.id })}
        />
      ))}
      <Card isPadded={false}>
        <ListRow
          title={t("badge.custom.create")}
          subtitle={t("badge.custom.createHint")}
          leading={<IconTile icon="plus" />}
          onPress={() => navigation.navigate("badgeEditor", {})}
        />
      </Card>
    </>
  );
}
