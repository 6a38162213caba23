import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { fonts } from "./fonts";

/** The matrix looks the same in both themes. */
export const matrixColors = { disc: "#000000" } as const;

const DARK_PALETTE = {
  background: "#100F0E",
  surface: "#1C1A18",
  surfaceVariant: "#292623",
  onSurface: "#F3EFE9",
  onSurfaceVariant: "#B0A99F",
  outline: "#857E75",
  outlineVariant: "#3A3631",
  primary: "#FF8A4C",
  onPrimary: "#2E1100",
  primaryContainer: "#4A2410",
  onPrimaryContainer: "#FFDBC8",
  error: "#FFB4A9",
  onError: "#5F150C",
  errorContainer: "#7E2A1F",
  onErrorContainer: "#FFDAD4",
  backdrop: "#000000A6",
};

type Palette = typeof DARK_PALETTE;

const LIGHT_PALETTE: Palette = {
  background: "#F5F2ED",
  surface: "#FFFFFF",
  surfaceVariant: "#E9E4DC",
  onSurface: "#1C1A17",
  onSurfaceVariant: "#625C54",
  outline: "#7D766D",
  outlineVariant: "#D9D3C9",
  primary: "#B3410A",
  onPrimary: "#FFFFFF",
  primaryContainer: "#FFDFCD",
  onPrimaryContainer: "#3A1500",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FFDAD4",
  onErrorContainer: "#410E0B",
  backdrop: "#1C1A1773",
};

function createTheme(base: MD3Theme, palette: Palette, inversePalette: Palette): MD3Theme {
  const { surface, onSurface, primary, onPrimary, primaryContainer, onPrimaryContainer } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...palette,
      onBackground: onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      surfaceDisabled: `${onSurface}1F`,
      onSurfaceDisabled: `${onSurface}61`,
      inverseSurface: onSurface,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: "#000000",
      scrim: "#000000",
      elevation: {
        level0: "transparent",
        level1: surface,
        // Menus use level 2, and open over cards without a backdrop.
        level2: base.dark ? palette.surfaceVariant : surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const darkTheme = createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);
