import { LEVEL_COLORS } from "../../../../components/matrix/levelPaths";
import { LEVELS_PER_SHADE } from "../../../../core/matrix/sprite";
import { darkTheme } from "../../../../theme/themes";
import { SHADES } from "../../logic/editor/types";

export const SHADE_COLORS = SHADES.map((shade) => LEVEL_COLORS[shade * LEVELS_PER_SHADE]);

// The disc is black in both themes, so everything on it uses the dark theme's colours.
export const GUIDE_COLOR = darkTheme.colors.primary;
export const ONION_SKIN_COLOR = darkTheme.colors.primaryContainer;

/** In path coordinates, the LED of cell (x, y) has its centre this far beyond (x, y). */
export const LED_CENTER_OFFSET = 0.25;
