import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";

import { buildLevelPaths } from "../../../../components/matrix/levelPaths";
import { MatrixDisc } from "../../../../components/matrix/MatrixDisc";
import { radius, spacing } from "../../../../theme/spacing";
import { matrixColors } from "../../../../theme/themes";
import { useCanvasGesture } from "../../hooks/editor/useCanvasGesture";
import { MIN_DISC_DIAMETER, useCanvasLayout } from "../../hooks/editor/useCanvasLayout";
import { useEditorValue } from "../../hooks/editor/useEditorState";
import { getVisiblePixels } from "../../logic/editor/editorState";
import { DrawingPreview } from "../DrawingPreview";
import { CanvasControls } from "./CanvasControls";
import { CanvasGrid } from "./CanvasGrid";
import { ShadePaths } from "./LedPaths";

/** Fills the free height with the grid, and its corners with a small live preview and buttons. */
export function EditorCanvas() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { layout, previewDiameter, onLayout } = useCanvasLayout();
  const gesture = useCanvasGesture(layout);
  const size = useEditorValue((state) => state.size);
  const frames = useEditorValue((state) => state.document.frames);
  const isPlaying = useEditorValue((state) => state.isPlaying);
  const pixels = useEditorValue(getVisiblePixels);
  const paths = useMemo(() => buildLevelPaths(pixels), [pixels]);

  return (
    <View style={styles.container} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={isPlaying ? t("editor.canvas.playing") : t("editor.canvas.label", { size })}
          style={styles.canvas}
        >
          {isPlaying ? (
            <DrawingPreview isUserInitiated frames={frames} diameter={layout.diameter} />
          ) : (
            <CanvasGrid layout={layout} paths={paths} />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.preview, { borderColor: colors.outlineVariant }]}>
        <MatrixDisc size={size} diameter={previewDiameter}>
          <ShadePaths paths={paths} />
        </MatrixDisc>
      </View>
      <CanvasControls />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_DISC_DIAMETER },
  canvas: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.option,
    overflow: "hidden",
    pointerEvents: "box-only",
  },
  // The background stops a touch from painting the zoomed grid below.
  preview: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: "50%",
    borderWidth: 2,
    backgroundColor: matrixColors.disc,
  },
});
