import { useWindowDimensions } from "react-native";

import { spacing } from "../theme/spacing";

const MAX_PREVIEW_DIAMETER = 80;

/** Sizes for a grid of option tiles that spans the screen inside its margins. */
export function useGridLayout(columnCount: number) {
  const { width } = useWindowDimensions();
  const tileWidth = Math.floor(
    (width - 2 * spacing.lg - (columnCount - 1) * spacing.sm) / columnCount,
  );
  return { tileWidth, previewDiameter: Math.min(tileWidth - 20, MAX_PREVIEW_DIAMETER) };
}
