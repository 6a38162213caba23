import { View, type ViewStyle } from "react-native";

import type { GradientProps } from "../../src/hooks/useNativeComponents";

export function BrowserGradient({ colors, style, children }: GradientProps) {
  // react-native-web passes unknown style properties through to CSS.
  const gradientStyle = { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
