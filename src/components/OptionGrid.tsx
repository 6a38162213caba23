import { StyleSheet, View } from "react-native";

import { useGridLayout } from "../hooks/useGridLayout";
import type { MatrixFrame } from "../models/Matrix";
import { spacing } from "../theme/spacing";
import { LoopPreview } from "./matrix/LoopPreview";
import { OptionTile } from "./OptionTile";
import { SectionTitle } from "./SectionTitle";

interface OptionGridProps<Value extends string> {
  title: string;
  /** Memoise the frames. A single frame is drawn as a still. */
  options: readonly { value: Value; label: string; frames: readonly MatrixFrame[] }[];
  selectedValue: string;
  columnCount: number;
  onSelect: (value: Value) => void;
}

/** A single choice, made from rendered previews. */
export function OptionGrid<Value extends string>({
  title,
  options,
  selectedValue,
  columnCount,
  onSelect,
}: OptionGridProps<Value>) {
  const { tileWidth, previewDiameter } = useGridLayout(columnCount);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({ value, label, frames }) => (
          <OptionTile
            key={value}
            label={label}
            width={tileWidth}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          >
            <LoopPreview frames={frames} diameter={previewDiameter} />
          </OptionTile>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
