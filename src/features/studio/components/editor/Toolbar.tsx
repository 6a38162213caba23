import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../../../components/Card";
import type { IconName } from "../../../../components/types";
import { radius, spacing } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { selectTool } from "../../logic/editor/toolReducers";
import { type Tool, TOOLS } from "../../logic/editor/types";
import { SquareButton } from "./SquareButton";

const TOOL_ICONS: Record<Tool, IconName> = {
  pen: "pencil",
  eraser: "eraser",
  line: "vector-line",
  circle: "circle-outline",
  fill: "format-color-fill",
  text: "format-text",
  move: "cursor-move",
};

export function Toolbar() {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const selectedTool = useEditorValue((state) => state.tool);
  return (
    <Card
      isPadded={false}
      role="radiogroup"
      aria-label={t("editor.tools.label")}
      style={styles.bar}
    >
      {TOOLS.map((tool) => (
        <SquareButton
          key={tool}
          role="radio"
          aria-checked={tool === selectedTool}
          isHighlighted={tool === selectedTool}
          icon={TOOL_ICONS[tool]}
          label={t(`editor.tools.${tool}`)}
          onPress={() => applyReducer((state) => selectTool(state, tool))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: spacing.xs,
    borderRadius: radius.option,
  },
});
