import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { BUILT_IN_ANIMATION_IDS } from "../../core/matrix/animations";
import { useAllDrawings } from "../../hooks/useAllDrawings";
import type { NamedAnimation } from "../../hooks/useAnimation";
import { spacing } from "../../theme/spacing";
import { BottomSheet } from "../BottomSheet";
import { PillButton } from "../PillButton";
import { SectionTitle } from "../SectionTitle";
import { AnimationTile, COLUMN_COUNT } from "./AnimationTile";
import { DrawingsStatus } from "./DrawingsStatus";

export interface AnimationChoiceProps {
  title: string;
  selectedId: string | null;
  /** An extra first option with the id null, such as "Default" or "None". */
  nullOption?: NamedAnimation;
  onSelect: (animationId: string | null) => void;
}

interface AnimationPickerProps extends Omit<AnimationChoiceProps, "selectedId"> {
  selectedId?: string | null;
  /** Replaces `selectedId` for an ordered multiple selection, in which `onSelect` is a toggle. */
  selectedIds?: readonly (string | null)[];
  /** False to offer only the user's drawings. */
  hasBuiltInAnimations?: boolean;
  /** Also called after a single selection. */
  onDismiss: () => void;
}

function splitIntoRows(ids: (string | null)[]): (string | null)[][] {
  const rowCount = Math.ceil(ids.length / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, row) =>
    ids.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT),
  );
}

/** A sheet with the built-in animations and the user's drawings as live previews. */
export function AnimationPicker({
  title,
  selectedId,
  selectedIds,
  nullOption,
  hasBuiltInAnimations = true,
  onSelect,
  onDismiss,
}: AnimationPickerProps) {
  const { t } = useTranslation();
  const allDrawings = useAllDrawings();

  const builtInIds = nullOption ? [null, ...BUILT_IN_ANIMATION_IDS] : BUILT_IN_ANIMATION_IDS;
  const sections = [
    { key: "builtIn" as const, data: splitIntoRows(builtInIds) },
    { key: "drawings" as const, data: splitIntoRows(allDrawings.drawings.map(({ id }) => id)) },
  ];

  function selectAnimation(animationId: string | null) {
    onSelect(animationId);
    if (!selectedIds) onDismiss();
  }

  function getSelectionProps(animationId: string | null) {
    if (!selectedIds) return { isSelected: animationId === selectedId };

    const index = selectedIds.indexOf(animationId);
    const isSelected = index >= 0;
    return { role: "checkbox" as const, isSelected, position: isSelected ? index + 1 : undefined };
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <SectionList
        sections={hasBuiltInAnimations ? sections : sections.slice(1)}
        keyExtractor={(ids) => ids.join()}
        initialNumToRender={10}
        windowSize={3}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle>{t(`common.animationPicker.${section.key}`)}</SectionTitle>
            {section.key === "drawings" && <DrawingsStatus {...allDrawings} />}
          </View>
        )}
        renderItem={({ item: ids }) => (
          <View style={styles.row}>
            {ids.map((id) => (
              <AnimationTile
                key={String(id)}
                animationId={id}
                nullOption={nullOption}
                onPress={() => selectAnimation(id)}
                {...getSelectionProps(id)}
              />
            ))}
          </View>
        )}
      />
      {selectedIds && (
        <PillButton label={t("common.done")} style={styles.doneButton} onPress={onDismiss} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sectionHeader: { gap: spacing.xs, marginBottom: spacing.sm },
  doneButton: { margin: spacing.lg, marginTop: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.sm },
});
