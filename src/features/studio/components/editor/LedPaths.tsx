import { memo } from "react";
import { Path } from "react-native-svg";

import { LED_STROKE } from "../../../../components/matrix/levelPaths";
import { SHADES } from "../../logic/editor/types";
import { SHADE_COLORS } from "./canvasStyle";

export const LedPath = memo(({ path, color }: { path: string; color: string }) => (
  <Path d={path} fill={color} stroke={color} {...LED_STROKE} />
));

/** `paths` is indexed by shade, as `buildLevelPaths` returns it for a frame's shade digits. */
export function ShadePaths({ paths }: { paths: string[] }) {
  return SHADES.filter((shade) => paths[shade] !== "").map((shade) => (
    <LedPath key={shade} path={paths[shade]} color={SHADE_COLORS[shade]} />
  ));
}
