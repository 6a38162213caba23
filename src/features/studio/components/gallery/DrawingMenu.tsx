import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "../../../../components/BottomSheet";
import { spacing } from "../../../../theme/spacing";
import { DrawingOverview } from "../DrawingOverview";
import { MenuCard, type MenuItem } from "../MenuCard";
import { ScaleDownHint } from "../ScaleDownHint";
import type { DrawingActionProps } from "./types";

interface DrawingMenuProps extends DrawingActionProps {
  items: MenuItem[];
}

export function DrawingMenu({ drawing, items, onClose }: DrawingMenuProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t("studio.menu.title")} onDismiss={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <DrawingOverview drawing={drawing} />
        <ScaleDownHint size={drawing.size} />
        <MenuCard items={items} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
