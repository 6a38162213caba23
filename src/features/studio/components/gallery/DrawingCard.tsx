import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { Card } from "../../../../components/Card";
import { IconAction } from "../../../../components/IconAction";
import { MatrixStill } from "../../../../components/matrix/MatrixStill";
import { SecondaryText } from "../../../../components/SecondaryText";
import { renderPosterFrame } from "../../../../core/matrix/drawingFrames";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import type { StoredDrawing } from "../../../../models/Drawing";
import { spacing } from "../../../../theme/spacing";
import { useDrawingSummary } from "../../hooks/useDrawingSummary";

interface DrawingCardProps {
  drawing: StoredDrawing;
  width: number;
  onOpenMenu: (drawing: StoredDrawing) => void;
}

export const DrawingCard = memo(({ drawing, width, onOpenMenu }: DrawingCardProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { summary, attribution } = useDrawingSummary(drawing);
  const posterFrame = useMemo(() => renderPosterFrame(drawing, drawing.size), [drawing]);

  return (
    <Card isPadded={false} style={{ width }}>
      <TouchableRipple
        role="button"
        aria-label={[drawing.name, summary, attribution].filter(Boolean).join(", ")}
        style={styles.button}
        onPress={() => navigation.navigate("editor", { source: "drawing", drawingId: drawing.id })}
        onLongPress={() => onOpenMenu(drawing)}
      >
        <View style={styles.content}>
          <MatrixStill levels={posterFrame.levels} diameter={width - 2 * spacing.lg} />
          <View style={styles.text}>
            <Text variant="titleMedium" numberOfLines={2}>
              {drawing.name}
            </Text>
            <SecondaryText style={styles.caption}>{summary}</SecondaryText>
            {attribution !== null && (
              <SecondaryText numberOfLines={1} style={styles.caption}>
                {attribution}
              </SecondaryText>
            )}
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.menuButton}>
        <IconAction
          icon="dots-vertical"
          label={t("studio.menu.open", { name: drawing.name })}
          iconColor={colors.onSurfaceVariant}
          onPress={() => onOpenMenu(drawing)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  text: { paddingRight: spacing.lg },
  caption: { fontSize: 13 },
  menuButton: { position: "absolute", right: 0, bottom: spacing.sm },
});
