import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { MIN_TOUCH_TARGET, radius } from "../../../../theme/spacing";
import { matrixColors } from "../../../../theme/themes";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { selectShade } from "../../logic/editor/toolReducers";
import { SHADES } from "../../logic/editor/types";
import { SHADE_COLORS } from "./canvasStyle";

const SHADE_NAMES = ["off", "dim", "mid", "full"] as const;

export function ShadePalette({ gap }: { gap: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const applyReducer = useEditorReducer();
  const selectedShade = useEditorValue((state) => state.brush.shade);
  return (
    <View role="radiogroup" aria-label={t("editor.shades.label")} style={[styles.row, { gap }]}>
      {SHADES.map((shade) => {
        const isSelected = shade === selectedShade;
        const label = t(`editor.shades.${SHADE_NAMES[shade]}`);
        const borderColor = isSelected ? colors.primary : colors.surface;
        return (
          <TouchableRipple
            key={shade}
            borderless
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
            onPress={() => applyReducer((state) => selectShade(state, shade))}
          >
            <View style={styles.content}>
              <View style={[styles.swatch, { backgroundColor: SHADE_COLORS[shade] }]} />
              <Text variant="labelLarge" style={isSelected && { color: colors.primary }}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  option: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 3,
    borderColor: matrixColors.disc,
  },
});
