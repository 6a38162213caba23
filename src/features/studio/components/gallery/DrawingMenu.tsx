import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { matrixSizeAtom } from "../../../../atoms/deviceAtoms";
import { BottomSheet } from "../../../../components/BottomSheet";
import { Card } from "../../../../components/Card";
import { Hint } from "../../../../components/Hint";
import { ListRow } from "../../../../components/ListRow";
import type { Action } from "../../../../components/types";
import type { StoredDrawing } from "../../../../models/Drawing";
import { spacing } from "../../../../theme/spacing";
import { DrawingOverview } from "../DrawingOverview";

export interface MenuItem extends Required<Action> {
  isDestructive?: boolean;
}

interface DrawingMenuProps {
  title: string;
  drawing: StoredDrawing;
  items: MenuItem[];
  onDismiss: () => void;
}

export function DrawingMenu({ title, drawing, items, onDismiss }: DrawingMenuProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const matrixSize = useAtomValue(matrixSizeAtom);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <DrawingOverview drawing={drawing} />
        <Card isPadded={false}>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              hasChevron={false}
              leading={
                <Icon
                  source={icon}
                  size={24}
                  color={isDestructive ? colors.error : colors.onSurfaceVariant}
                />
              }
              onPress={onPress}
            />
          ))}
        </Card>
        {drawing.size > matrixSize && (
          <Hint icon="arrow-collapse">{t("common.animationPicker.scaledDownWarning")}</Hint>
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
