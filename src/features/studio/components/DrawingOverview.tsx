import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { useDrawingSummary } from "../hooks/useDrawingSummary";
import type { DrawingContent } from "../logic/drawingRecords";
import { DrawingPreview } from "./DrawingPreview";

/** A drawing's live preview beside its name, frame count and author. */
export function DrawingOverview({ drawing }: { drawing: DrawingContent }) {
  const { summary, attribution } = useDrawingSummary(drawing);
  return (
    <View style={styles.row}>
      <DrawingPreview frames={drawing.frames} diameter={80} />
      <View style={styles.text}>
        <Text variant="titleMedium">{drawing.name}</Text>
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
