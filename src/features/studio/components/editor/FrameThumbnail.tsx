import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { radius } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { getSelectedFrame } from "../../logic/editor/editorState";
import { selectFrame } from "../../logic/editor/frameReducers";
import type { EditorFrame } from "../../logic/editor/types";
import { DrawingPreview } from "../DrawingPreview";

/** The outer diameter of the selection ring, in dp. */
export const THUMBNAIL_WIDTH = 56;

const PREVIEW_DIAMETER = 48;

interface FrameThumbnailProps {
  frame: EditorFrame;
  index: number;
  hasNumber: boolean;
}

export function FrameThumbnail({ frame, index, hasNumber }: FrameThumbnailProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const applyReducer = useEditorReducer();
  const isSelected = useEditorValue((state) => getSelectedFrame(state).id === frame.id);
  const frames = useMemo(() => [frame], [frame]);
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={t("editor.frames.thumbnail", { number: index + 1 })}
      aria-checked={isSelected}
      style={styles.thumbnail}
      onPress={() => applyReducer((state) => selectFrame(state, frame.id))}
    >
      <View style={styles.content}>
        <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
          <DrawingPreview frames={frames} diameter={PREVIEW_DIAMETER} />
        </View>
        {hasNumber && (
          <Text
            variant="labelMedium"
            style={{ color: isSelected ? colors.primary : colors.onSurfaceVariant }}
          >
            {index + 1}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_WIDTH, borderRadius: radius.control },
  content: { alignItems: "center" },
  ring: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: THUMBNAIL_WIDTH / 2,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
