import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

import { clamp } from "../../../../core/math";
import type { Extent } from "../../logic/editor/types";
import { useEditorLayout } from "./useEditorLayout";

/** With the disc's own margin, this keeps every LED out of the back gesture's 30 dp at each edge. */
const MIN_SCREEN_EDGE_DISTANCE = 12;

/** Below this diameter the corner buttons would cover LEDs. */
export const MIN_DISC_DIAMETER = 280;

const MIN_PREVIEW_DIAMETER = 44;
const MAX_PREVIEW_DIAMETER = 88;

/** The preview's diameter as a fraction of the distance from the canvas's corner to the disc. */
const PREVIEW_CORNER_RATIO = 0.7;

/** All lengths are in dp. The disc is centred, and has `diameter` when it is not zoomed. */
export interface CanvasLayout extends Extent {
  diameter: number;
}

export function useCanvasLayout() {
  const windowWidth = useWindowDimensions().width;
  const width = windowWidth - 2 * useEditorLayout().margin;
  const [height, setHeight] = useState(width);

  const diameter = clamp(
    height,
    MIN_DISC_DIAMETER,
    Math.min(width, windowWidth - 2 * MIN_SCREEN_EDGE_DISTANCE),
  );
  const cornerDistance = (Math.hypot(width, height) - diameter) / 2;
  return {
    layout: { width, height, diameter },
    previewDiameter: clamp(
      cornerDistance * PREVIEW_CORNER_RATIO,
      MIN_PREVIEW_DIAMETER,
      MAX_PREVIEW_DIAMETER,
    ),
    onLayout: (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
  };
}
