import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { SecondaryText } from "../../../components/SecondaryText";
import { renderDrawingFrame } from "../../../core/matrix/drawingFrames";
import { spacing } from "../../../theme/spacing";
import { useDrawingSummary } from "../hooks/useDrawingSummary";
import type { DrawingContent } from "../logic/drawingRecords";

/** A drawing's live preview beside its name, frame count and author. */
export function DrawingOverview({ drawing }: { drawing: DrawingContent }) {
  const { t } = useTranslation();
  const { name, size, frames } = drawing;
  const { summary, attribution } = useDrawingSummary(drawing);
  const matrixFrames = useMemo(
    () => frames.map((frame) => renderDrawingFrame(frame, size)),
    [frames, size],
  );

  return (
    <View style={styles.row}>
      <LoopPreview
        frames={matrixFrames}
        diameter={88}
        accessibilityLabel={t("toys.previewLabel", { name })}
      />
      <View style={styles.text}>
        <Text variant="titleMedium">{name}</Text>
        <SecondaryText>{summary}</SecondaryText>
        {attribution !== null && <SecondaryText numberOfLines={2}>{attribution}</SecondaryText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});
