import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { IconAction } from "../../../../components/IconAction";
import { MAX_FRAME_DURATION_MS, MIN_FRAME_DURATION_MS } from "../../../../models/Drawing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { decreaseDuration, increaseDuration } from "../../logic/editor/durationReducers";
import { getSelectedFrame } from "../../logic/editor/editorState";

export function DurationStepper() {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const durationMs = useEditorValue((state) => getSelectedFrame(state).durationMs);
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="minus"
        label={t("editor.duration.decrease")}
        disabled={durationMs <= MIN_FRAME_DURATION_MS}
        onPress={() => applyReducer(decreaseDuration)}
      />
      <Text variant="titleMedium" accessibilityLiveRegion="polite" style={styles.value}>
        {t("editor.duration.value", { durationMs })}
      </Text>
      <IconAction
        icon="plus"
        label={t("editor.duration.increase")}
        disabled={durationMs >= MAX_FRAME_DURATION_MS}
        onPress={() => applyReducer(increaseDuration)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: "row", alignItems: "center" },
  value: { flexShrink: 1, minWidth: 64, textAlign: "center", fontVariant: ["tabular-nums"] },
});
