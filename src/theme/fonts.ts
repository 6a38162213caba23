import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

/** Android resolves each name to the file of that name in `assets/fonts`. */
export const fontFamilies = {
  regular: "Geist-Regular",
  medium: "Geist-Medium",
  /** For screen titles only: it is illegible when small and for numbers. */
  title: "Doto-Black",
} as const;

// Each weight is its own family, so `fontWeight` stays normal to prevent synthetic bold.
const config = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
    const isMedium = font.fontWeight === "500" || /^(title|headline)/.test(variant);
    const fontFamily = isMedium ? fontFamilies.medium : fontFamilies.regular;
    return [variant, { ...font, fontFamily, fontWeight: "400", letterSpacing: 0 }];
  }),
);

export const fonts: MD3Theme["fonts"] = configureFonts({ config });
