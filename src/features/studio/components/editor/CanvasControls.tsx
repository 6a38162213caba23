import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { resetZoom } from "../../logic/editor/gesture";
import { cycleMirrorMode, toggleOnionSkin } from "../../logic/editor/toolReducers";
import { SendButton } from "./SendButton";
import { SquareButton } from "./SquareButton";

/** The buttons in the corners of the canvas. Memoised, since pointer moves render the parent. */
export const CanvasControls = memo(() => {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const isZoomed = useEditorValue((state) => state.viewport.scale > 1 && !state.isPlaying);
  const isOnionSkinEnabled = useEditorValue((state) => state.isOnionSkinEnabled);
  const mirrorMode = useEditorValue((state) => state.brush.mirrorMode);
  return (
    <>
      <View style={styles.topLeft}>
        <SendButton />
        {isZoomed && (
          <SquareButton
            isHighlighted
            icon="fit-to-screen-outline"
            label={t("editor.canvas.resetZoom")}
            onPress={() => applyReducer(resetZoom)}
          />
        )}
      </View>
      <View style={styles.bottomLeft}>
        <SquareButton
          role="switch"
          aria-checked={isOnionSkinEnabled}
          isHighlighted={isOnionSkinEnabled}
          icon="layers-outline"
          label={t("editor.canvas.onionSkin")}
          onPress={() => applyReducer(toggleOnionSkin)}
        />
      </View>
      <View style={styles.bottomRight}>
        <SquareButton
          isHighlighted={mirrorMode !== "off"}
          icon={mirrorMode === "vertical" ? "flip-vertical" : "flip-horizontal"}
          label={t(`editor.canvas.mirror.${mirrorMode}`)}
          onPress={() => applyReducer(cycleMirrorMode)}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  topLeft: {
    position: "absolute",
    top: spacing.xs,
    left: spacing.xs,
    flexDirection: "row",
    gap: spacing.xs,
  },
  bottomLeft: { position: "absolute", bottom: spacing.xs, left: spacing.xs },
  bottomRight: { position: "absolute", bottom: spacing.xs, right: spacing.xs },
});
