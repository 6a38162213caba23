import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../../components/SecondaryText";
import { getTotalDurationMs } from "../../../../core/matrix/clip";
import { MAX_FRAME_COUNT } from "../../../../models/Drawing";
import { useEditorValue } from "../../hooks/editor/useEditorState";

export function FrameSummary() {
  const { t } = useTranslation();
  const { frames, frameIndex } = useEditorValue((state) => state.document);
  return (
    <View style={styles.summary}>
      <Text variant="titleMedium">
        {t("editor.frames.position", { number: frameIndex + 1, total: frames.length })}
      </Text>
      <SecondaryText>
        {t("editor.frames.summary", {
          seconds: Math.round(getTotalDurationMs(frames) / 100) / 10,
          count: MAX_FRAME_COUNT - frames.length,
        })}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
