import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useGridLayout } from "../../../../hooks/useGridLayout";
import type { StoredDrawing } from "../../../../models/Drawing";
import { spacing } from "../../../../theme/spacing";
import { DraftNotice } from "../editor/DraftNotice";
import { DrawingActions } from "./DrawingActions";
import { DrawingCard } from "./DrawingCard";
import { NEW_DRAWING_BUTTONS_HEIGHT } from "./NewDrawingButtons";

const COLUMN_COUNT = 2;

/** A virtualised grid: only the cards on or next to the screen decode a frame. */
export function DrawingGrid({ drawings }: { drawings: StoredDrawing[] }) {
  const { tileWidth } = useGridLayout(COLUMN_COUNT);
  const listRef = useRef<FlatList<StoredDrawing>>(null);
  const [selectedDrawing, setSelectedDrawing] = useState<StoredDrawing | null>(null);

  // A new or changed drawing sorts first, which can be far above the scroll position.
  const newestId = drawings[0].id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={drawings}
        numColumns={COLUMN_COUNT}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={styles.list}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={DraftNotice}
        renderItem={({ item }) => (
          <DrawingCard drawing={item} width={tileWidth} onOpenMenu={setSelectedDrawing} />
        )}
      />
      {selectedDrawing && (
        <DrawingActions drawing={selectedDrawing} onClose={() => setSelectedDrawing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: NEW_DRAWING_BUTTONS_HEIGHT,
  },
  row: { gap: spacing.sm },
});
