import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../../components/Card";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { MatrixStill } from "../../../components/matrix/MatrixStill";
import type { CustomBadge } from "../../../models/Badge";
import { useRenderContext } from "../hooks/useRenderContext";
import { renderIconStill } from "../logic/iconFrames";

interface CustomBadgeRowProps {
  badge: CustomBadge;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function CustomBadgeRow({ badge, isSelected, onSelect, onEdit }: CustomBadgeRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useRenderContext();
  const { text, iconId } = badge;
  const { levels } = useMemo(() => renderIconStill(iconId, context), [iconId, context]);

  return (
    <Card
      isPadded={false}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <ListRow
        title={text}
        subtitle={isSelected ? t("badge.custom.selected") : undefined}
        needsAttention={isSelected}
        leading={<MatrixStill levels={levels} diameter={52} />}
        trailing={
          <IconAction
            icon="pencil-outline"
            label={t("badge.custom.edit", { text })}
            onPress={onEdit}
          />
        }
        onPress={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
});
