import { StyleSheet, View } from "react-native";

import type { StoredDrawing } from "../../../../models/Drawing";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { useEditorValue } from "../../hooks/editor/useEditorState";
import { EditorCanvas } from "./EditorCanvas";
import { EditorHeader } from "./EditorHeader";
import { FrameCard } from "./FrameCard";
import { ShadePalette } from "./ShadePalette";
import { TextDialog } from "./TextDialog";
import { Toolbar } from "./Toolbar";

/** Nothing here scrolls vertically: the canvas takes the height that the controls leave. */
export function Editor({ initialDrawing }: { initialDrawing: StoredDrawing }) {
  const { isCompact, margin, gap } = useEditorLayout();
  const isEnteringText = useEditorValue((state) => state.isEnteringText);
  return (
    <View style={[styles.editor, { gap }]}>
      <EditorHeader initialDrawing={initialDrawing} />
      <View style={[styles.body, { gap, paddingHorizontal: margin, paddingBottom: margin }]}>
        <EditorCanvas />
        <Toolbar />
        <ShadePalette gap={gap} />
        <FrameCard isCompact={isCompact} />
      </View>
      {isEnteringText && <TextDialog />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: "hidden", userSelect: "none" },
  body: { flex: 1 },
});
