import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "../../../../components/BottomSheet";
import { SliderCard } from "../../../../components/SliderCard";
import { spacing } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { useFrameActions } from "../../hooks/editor/useFrameActions";
import {
  applyDurationToAllFrames,
  dragDuration,
  DURATION_OPTIONS_MS,
  endDurationDrag,
  hasUniformDuration,
} from "../../logic/editor/durationReducers";
import { MenuCard, type MenuItem } from "../MenuCard";

export function FrameOptionsSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const actions = useFrameActions();
  const { frames, frameIndex } = useEditorValue((state) => state.document);
  const isDurationUniform = useEditorValue(hasUniformDuration);

  const { durationMs } = frames[frameIndex];
  const items: MenuItem[] = [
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
    { ...actions.delete, isDestructive: true },
  ];

  function selectItem(item: MenuItem) {
    item.onPress();
    onDismiss();
  }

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
        <MenuCard items={items.map((item) => ({ ...item, onPress: () => selectItem(item) }))} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
