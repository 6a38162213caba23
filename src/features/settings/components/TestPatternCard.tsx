import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Card } from "../../../components/Card";
import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { PillButton } from "../../../components/PillButton";
import { SecondaryText } from "../../../components/SecondaryText";
import type { Clip } from "../../../models/Matrix";
import { spacing } from "../../../theme/spacing";
import type { TestPattern } from "../logic/testPatterns";

interface TestPatternCardProps {
  pattern: TestPattern;
  previewClip: Clip;
  activePattern: TestPattern | null;
  /** Receives null to stop the playback. */
  onSelect: (pattern: TestPattern | null) => void;
}

export function TestPatternCard({
  pattern,
  previewClip,
  activePattern,
  onSelect,
}: TestPatternCardProps) {
  const { t } = useTranslation();
  const isPlaying = pattern === activePattern;
  const name = t(`settings.matrixTest.${pattern}.title`);
  const actionLabel = t(isPlaying ? "settings.matrixTest.stop" : "common.sendToBack.label");

  return (
    <Card>
      <View style={styles.row}>
        <LoopPreview
          frames={previewClip.frames}
          diameter={96}
          accessibilityLabel={t("toys.previewLabel", { name })}
        />
        <View style={styles.text}>
          <Text variant="titleMedium">{name}</Text>
          <SecondaryText>{t(`settings.matrixTest.${pattern}.expected`)}</SecondaryText>
        </View>
      </View>
      <PillButton
        mode={isPlaying ? "contained-tonal" : "contained"}
        icon={isPlaying ? "stop" : "cellphone-arrow-down"}
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${name}`}
        onPress={() => onSelect(isPlaying ? null : pattern)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1 },
});
