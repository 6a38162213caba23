import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { buildLevelPaths, UNLIT_PATHS } from "../../../../components/matrix/levelPaths";
import { getCenter } from "../../../../core/matrix/raster";
import { matrixColors } from "../../../../theme/themes";
import type { CanvasLayout } from "../../hooks/editor/useCanvasLayout";
import { useEditorValue } from "../../hooks/editor/useEditorState";
import { getOnionSkinPixels } from "../../logic/editor/editorState";
import { getCellsPerDiameter, getGridPoint } from "../../logic/editor/viewport";
import { CanvasGuides } from "./CanvasGuides";
import { LED_CENTER_OFFSET, ONION_SKIN_COLOR, SHADE_COLORS } from "./canvasStyle";
import { LedPath, ShadePaths } from "./LedPaths";

// Zoom changes the view box: Android rasterises an Svg, so a scale transform would blur it.
function useViewBox({ width, height, diameter }: CanvasLayout) {
  const size = useEditorValue((state) => state.size);
  const viewport = useEditorValue((state) => state.viewport);
  const cellsPerDp = getCellsPerDiameter(size, viewport.scale) / diameter;
  const center = getGridPoint(size, viewport, { x: 0, y: 0 });
  const left = center.x + LED_CENTER_OFFSET - (width / 2) * cellsPerDp;
  const top = center.y + LED_CENTER_OFFSET - (height / 2) * cellsPerDp;
  return { viewBox: `${left} ${top} ${width * cellsPerDp} ${height * cellsPerDp}`, cellsPerDp };
}

/** Everything that a stroke does not change, in an Svg that a stroke does not redraw. */
const GridBackground = memo((layout: CanvasLayout) => {
  const { viewBox } = useViewBox(layout);
  const size = useEditorValue((state) => state.size);
  const onionSkinPixels = useEditorValue(getOnionSkinPixels);
  const center = getCenter(size).x + LED_CENTER_OFFSET;
  return (
    <Svg width={layout.width} height={layout.height} viewBox={viewBox} style={styles.layer}>
      <Circle
        cx={center}
        cy={center}
        r={getCellsPerDiameter(size, 1) / 2}
        fill={matrixColors.disc}
      />
      <LedPath path={UNLIT_PATHS[size]} color={SHADE_COLORS[0]} />
      {onionSkinPixels !== null && (
        <LedPath path={buildLevelPaths(onionSkinPixels).join("")} color={ONION_SKIN_COLOR} />
      )}
    </Svg>
  );
});

interface CanvasGridProps {
  layout: CanvasLayout;
  /** SVG path data by shade. */
  paths: string[];
}

export function CanvasGrid({ layout, paths }: CanvasGridProps) {
  const { viewBox, cellsPerDp } = useViewBox(layout);
  return (
    <>
      <GridBackground {...layout} />
      <Svg width={layout.width} height={layout.height} viewBox={viewBox} style={styles.layer}>
        <ShadePaths paths={paths} />
        <CanvasGuides cellsPerDp={cellsPerDp} />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute" },
});
