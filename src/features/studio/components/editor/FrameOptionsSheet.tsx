import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { BottomSheet } from "../../../../components/BottomSheet";
import { Card } from "../../../../components/Card";
import { SliderCard } from "../../../../components/SliderCard";
import { MIN_TOUCH_TARGET, spacing } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { type FrameAction, useFrameActions } from "../../hooks/editor/useFrameActions";
import {
  applyDurationToAllFrames,
  dragDuration,
  DURATION_OPTIONS_MS,
  endDurationDrag,
  hasUniformDuration,
} from "../../logic/editor/durationReducers";

function ActionRow({ label, icon, disabled, onPress }: FrameAction) {
  const { colors } = useTheme();
  const color = disabled ? colors.onSurfaceDisabled : colors.onSurface;
  return (
    <TouchableRipple role="button" aria-label={label} disabled={disabled} onPress={onPress}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={color} />
        <Text variant="bodyLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function FrameOptionsSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const actions = useFrameActions();
  const { frames, frameIndex } = useEditorValue((state) => state.document);
  const isDurationUniform = useEditorValue(hasUniformDuration);

  const { durationMs } = frames[frameIndex];
  const rows: FrameAction[] = [
    {
      label: t("editor.duration.applyToAll", { durationMs }),
      icon: "timer-outline",
      disabled: isDurationUniform,
      onPress: () => applyReducer(applyDurationToAllFrames),
    },
    actions.duplicate,
    actions.moveEarlier,
    actions.moveLater,
    actions.clear,
    actions.delete,
  ];

  return (
    <BottomSheet
      title={t("editor.frames.position", { number: frameIndex + 1, total: frames.length })}
      onDismiss={onDismiss}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SliderCard
          label={t("editor.duration.label")}
          value={DURATION_OPTIONS_MS.findIndex((optionMs) => optionMs >= durationMs)}
          valueText={t("editor.duration.value", { durationMs })}
          minimumValue={0}
          maximumValue={DURATION_OPTIONS_MS.length - 1}
          onValueChange={(optionIndex) =>
            applyReducer((state) => dragDuration(state, DURATION_OPTIONS_MS[optionIndex]))
          }
          onSlidingComplete={() => applyReducer(endDurationDrag)}
        />
        <Card isPadded={false} style={styles.rows}>
          {rows.map((row) => (
            <ActionRow
              key={row.icon}
              {...row}
              onPress={() => {
                row.onPress();
                onDismiss();
              }}
            />
          ))}
        </Card>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  rows: { paddingVertical: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
