import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../../../components/Card";
import { IconAction } from "../../../../components/IconAction";
import { radius, spacing } from "../../../../theme/spacing";
import { useFrameActions } from "../../hooks/editor/useFrameActions";
import { DurationStepper } from "./DurationStepper";
import { FrameOptionsSheet } from "./FrameOptionsSheet";
import { FrameStrip } from "./FrameStrip";
import { FrameSummary } from "./FrameSummary";
import { SquareButton } from "./SquareButton";

/** The frame strip and its controls. The compact form is one row, with the rest in the sheet. */
export function FrameCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = useFrameActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const playButton = <IconAction containerColor={colors.surfaceVariant} {...actions.play} />;
  const addButton = <SquareButton isHighlighted {...actions.add} />;
  const optionsButton = (
    <IconAction
      icon="dots-vertical"
      label={t("editor.frames.options")}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      {isCompact ? (
        <Card isPadded={false} style={[styles.row, styles.compactCard]}>
          {playButton}
          <FrameStrip isCompact />
          <View style={styles.row}>
            {addButton}
            {optionsButton}
          </View>
        </Card>
      ) : (
        <Card isPadded={false} style={styles.card}>
          <View style={[styles.row, styles.header]}>
            {playButton}
            <FrameSummary />
            {addButton}
          </View>
          <FrameStrip />
          <View style={styles.row}>
            <DurationStepper />
            <IconAction {...actions.duplicate} />
            <IconAction {...actions.delete} />
            {optionsButton}
          </View>
        </Card>
      )}
      {isSheetOpen && <FrameOptionsSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  compactCard: { gap: spacing.xs, padding: spacing.xs, borderRadius: radius.option },
  card: { padding: spacing.sm, paddingBottom: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.sm },
});
