import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { IconAction } from "../../../../components/IconAction";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import type { StoredDrawing } from "../../../../models/Drawing";
import { spacing } from "../../../../theme/spacing";
import { useEditedDrawing } from "../../hooks/editor/useEditedDrawing";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { redoStep, undoStep } from "../../logic/editor/history";
import { SaveButton } from "./SaveButton";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

export function EditorHeader({ initialDrawing }: { initialDrawing: StoredDrawing }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const applyReducer = useEditorReducer();
  const { margin, gap } = useEditorLayout();
  const { drawing, isNew, isDirty } = useEditedDrawing(initialDrawing);
  const canUndo = useEditorValue((state) => state.undoSteps.length > 0);
  const canRedo = useEditorValue((state) => state.redoSteps.length > 0);
  return (
    <View style={[styles.header, { paddingTop: gap, paddingRight: margin }]}>
      <IconAction icon="close" label={t("editor.close")} onPress={() => navigation.goBack()} />
      <Text variant="titleMedium" role="heading" numberOfLines={1} style={styles.title}>
        {drawing.name}
      </Text>
      <IconAction
        icon="undo"
        label={t("editor.undo")}
        disabled={!canUndo}
        onPress={() => applyReducer(undoStep)}
      />
      <IconAction
        icon="redo"
        label={t("editor.redo")}
        disabled={!canRedo}
        style={styles.redo}
        onPress={() => applyReducer(redoStep)}
      />
      <SaveButton drawing={drawing} isNew={isNew} isDirty={isDirty} />
      <UnsavedChangesGuard drawing={drawing} isDirty={isDirty} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  title: { flex: 1, fontSize: 18 },
  redo: { marginRight: spacing.xs },
});
