import { Circle, G, Path } from "react-native-svg";

import type { Point } from "../../../core/matrix/raster";
import { buildTickPath, listEvenFractions } from "./dialGeometry";
import { DIAL_COLORS } from "./skyColors";

const SUN_RAYS_PATH = buildTickPath(listEvenFractions(8), 9, 11.5);
const CRESCENT_PATH = "M-1.5 -9.4A9.5 9.5 0 1 0 9.4 1.5A7.8 7.8 0 0 1 -1.5 -9.4z";

/** The sun or the moon, at the current time on the dial. */
export function DialMarker({ center, isSun }: { center: Point; isSun: boolean }) {
  const color = isSun ? DIAL_COLORS.daylight : DIAL_COLORS.moon;
  return (
    <G transform={`translate(${center.x.toFixed(2)} ${center.y.toFixed(2)})`}>
      <Circle r={23} fill={color} opacity={0.22} />
      <Circle r={17} fill={DIAL_COLORS.markerBackground} stroke={color} strokeWidth={1.5} />
      {isSun ? (
        <>
          <Circle r={5.5} fill={color} />
          <Path d={SUN_RAYS_PATH} stroke={color} strokeWidth={2} strokeLinecap="round" />
        </>
      ) : (
        <Path d={CRESCENT_PATH} fill={color} />
      )}
    </G>
  );
}
