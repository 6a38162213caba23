import { G, Path, Rect } from "react-native-svg";

import { getCenter, type Point } from "../../../../core/matrix/raster";
import type { MatrixSize } from "../../../../models/Matrix";
import { useEditorValue } from "../../hooks/editor/useEditorState";
import { getActiveLayer } from "../../logic/editor/layer";
import { getTextBounds } from "../../logic/editor/text";
import type { Rectangle } from "../../logic/editor/types";
import { GUIDE_COLOR, LED_CENTER_OFFSET } from "./canvasStyle";

/** Returns half the length of the grid's chord through the row or column at `index`. */
function getHalfChord(size: MatrixSize, index: number): number {
  return Math.sqrt(Math.max((size / 2 + 0.5) ** 2 - (index - getCenter(size).x) ** 2, 0));
}

function formatColumnPath(size: MatrixSize, { x }: Point): string {
  const halfChord = getHalfChord(size, x);
  return `M${x} ${getCenter(size).y - halfChord}v${2 * halfChord}`;
}

function formatRowPath(size: MatrixSize, { y }: Point): string {
  const halfChord = getHalfChord(size, y);
  return `M${getCenter(size).x - halfChord} ${y}h${2 * halfChord}`;
}

function CellOutline({ x, y, width, height }: Rectangle) {
  return <Rect x={x - 0.5} y={y - 0.5} width={width} height={height} rx={0.2} fill="none" />;
}

/** The mirror axis, the outline of draggable text, and a crosshair on the cell under the pointer. */
export function CanvasGuides({ cellsPerDp }: { cellsPerDp: number }) {
  const size = useEditorValue((state) => state.size);
  const mirrorMode = useEditorValue((state) => state.brush.mirrorMode);
  const stroke = useEditorValue(({ gesture }) => (gesture.kind === "stroke" ? gesture : null));
  const activeLayer = useEditorValue(getActiveLayer);

  const layer = stroke?.layer ?? activeLayer;
  const formatAxisPath = mirrorMode === "horizontal" ? formatColumnPath : formatRowPath;
  return (
    <G
      transform={`translate(${LED_CENTER_OFFSET} ${LED_CENTER_OFFSET})`}
      stroke={GUIDE_COLOR}
      strokeWidth={1.5 * cellsPerDp}
    >
      {mirrorMode !== "off" && (
        <Path
          d={formatAxisPath(size, getCenter(size))}
          strokeDasharray={[5 * cellsPerDp, 4 * cellsPerDp]}
        />
      )}
      {layer?.tool === "text" && <CellOutline {...getTextBounds(size, layer.text, layer.offset)} />}
      {stroke && !layer && (
        <Path
          d={formatColumnPath(size, stroke.lastCell) + formatRowPath(size, stroke.lastCell)}
          strokeOpacity={0.45}
        />
      )}
    </G>
  );
}
