import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../../theme/spacing";

/** Below this height, in dp, the full frame card would leave the canvas under 340 dp. */
const MIN_REGULAR_HEIGHT = 760;

/** Below this width, in dp, seven tools do not fit between the regular margins. */
const MIN_REGULAR_WIDTH = 376;

export function useEditorLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
  return {
    isCompact,
    margin: isCompact || width < MIN_REGULAR_WIDTH ? spacing.sm : spacing.lg,
    gap: isCompact ? spacing.xs : spacing.sm,
  };
}
