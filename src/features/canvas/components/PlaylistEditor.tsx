import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { ActionChips } from "../../../components/ActionChips";
import { AnimationTile } from "../../../components/animationPicker/AnimationTile";
import { ScaleDownHint } from "../../../components/animationPicker/ScaleDownHint";
import { SectionTitle } from "../../../components/SectionTitle";
import { useGridLayout } from "../../../hooks/useGridLayout";
import { useToySettings } from "../../../hooks/useToySettings";
import type { StoredDrawing } from "../../../models/Drawing";
import { spacing } from "../../../theme/spacing";
import { useSlideshowControls } from "../hooks/useSlideshowControls";
import { swapDrawingIds, toggleDrawingId } from "../logic/drawingOrder";

const COLUMN_COUNT = 3;
/** A partly visible tile shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 2.5;

/** The chosen drawings in order. Selecting one previews it and offers to move or remove it. */
export function PlaylistEditor({ playlist }: { playlist: StoredDrawing[] }) {
  const { t } = useTranslation();
  const slideshow = useSlideshowControls();
  const listRef = useRef<FlatList<StoredDrawing>>(null);
  const columnCount = playlist.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const tilePitch = useGridLayout(columnCount).tileWidth + spacing.sm;
  const [{ drawingIds }, updateSettings] = useToySettings("canvas");
  const [selectedId, setSelectedId] = useState("");
  const selectedIndex = playlist.findIndex((drawing) => drawing.id === selectedId);

  function selectDrawing(index: number) {
    setSelectedId(playlist[index].id);
    slideshow.showDrawing(index);
  }

  function moveSelection(index: number) {
    updateSettings({ drawingIds: swapDrawingIds(drawingIds, selectedId, playlist[index].id) });
    slideshow.showDrawing(index);
    listRef.current?.scrollToOffset({ offset: Math.max(index - 1, 0) * tilePitch });
  }

  return (
    <>
      <SectionTitle>{t("canvas.order.title")}</SectionTitle>
      <FlatList
        ref={listRef}
        horizontal
        data={playlist}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
        renderItem={({ item, index }) => (
          <AnimationTile
            animationId={item.id}
            columnCount={columnCount}
            position={index + 1}
            isSelected={index === selectedIndex}
            onPress={() => selectDrawing(index)}
          />
        )}
      />
      {selectedIndex >= 0 && (
        <ActionChips
          actions={[
            {
              icon: "arrow-left",
              label: t("canvas.order.earlier"),
              disabled: selectedIndex === 0,
              onPress: () => moveSelection(selectedIndex - 1),
            },
            {
              icon: "arrow-right",
              label: t("canvas.order.later"),
              disabled: selectedIndex === playlist.length - 1,
              onPress: () => moveSelection(selectedIndex + 1),
            },
            {
              icon: "close",
              label: t("canvas.order.remove"),
              onPress: () =>
                updateSettings({ drawingIds: toggleDrawingId(drawingIds, selectedId) }),
            },
          ]}
        />
      )}
      <ScaleDownHint drawings={playlist} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
