import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { spacing } from "../../../../theme/spacing";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { moveFrame } from "../../logic/editor/frameReducers";
import type { EditorFrame } from "../../logic/editor/types";
import { FrameThumbnail, THUMBNAIL_WIDTH } from "./FrameThumbnail";

function getFrameKey(frame: EditorFrame): string {
  return `frame-${frame.id}`;
}

/** The frames in order. A tap selects one; a long press and drag reorders it. */
export function FrameStrip({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { fonts } = useTheme();
  const { fontScale } = useWindowDimensions();
  const applyReducer = useEditorReducer();
  const frames = useEditorValue((state) => state.document.frames);
  const frameIndex = useEditorValue((state) => state.document.frameIndex);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [visibleWidth, setVisibleWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  const gap = isCompact ? 0 : spacing.sm;
  const numberHeight = isCompact ? 0 : Math.ceil(fonts.labelMedium.lineHeight * fontScale);

  // The content grows after the render that adds a frame, so `contentWidth` repeats the scroll.
  useEffect(() => {
    const frameCenter = frameIndex * (THUMBNAIL_WIDTH + gap) + THUMBNAIL_WIDTH / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(frameCenter - visibleWidth / 2, 0) });
  }, [frameIndex, gap, visibleWidth, contentWidth, scrollViewRef]);

  const renderThumbnail = useCallback<SortableGridRenderItem<EditorFrame>>(
    ({ item, index }) => <FrameThumbnail frame={item} index={index} hasNumber={!isCompact} />,
    [isCompact],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t("editor.frames.label")}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
    >
      <Sortable.Grid
        data={frames}
        keyExtractor={getFrameKey}
        renderItem={renderThumbnail}
        rows={1}
        rowHeight={THUMBNAIL_WIDTH + numberHeight}
        columnGap={gap}
        scrollableRef={scrollViewRef}
        autoScrollDirection="horizontal"
        autoScrollActivationOffset={THUMBNAIL_WIDTH / 2}
        overDrag="horizontal"
        activeItemScale={1}
        activeItemShadowOpacity={0}
        onDragEnd={({ fromIndex, toIndex }) =>
          applyReducer((state) => moveFrame(state, fromIndex, toIndex))
        }
      />
    </Animated.ScrollView>
  );
}
