import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Portal, Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { deviceProfileAtom, isAppVisibleAtom } from "../atoms/deviceAtoms";
import { Card } from "../components/Card";
import { LoopPreview } from "../components/matrix/LoopPreview";
import { offscreenOneShotAtom } from "../engine/Display";
import { spacing } from "../theme/spacing";

/** In preview mode, plays alerts and other one-shots on the screen in place of the matrix. */
export function OneShotBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const oneShot = useAtomValue(offscreenOneShotAtom);
  const isAppVisible = useAtomValue(isAppVisibleAtom);
  const { mode } = useAtomValue(deviceProfileAtom);

  if (!oneShot || !isAppVisible || mode !== "preview") return null;
  return (
    <Portal>
      <Card
        role="alert"
        aria-live="polite"
        style={[
          styles.banner,
          {
            marginTop: insets.top + spacing.sm,
            backgroundColor: colors.primaryContainer,
            borderColor: colors.primary,
          },
        ]}
      >
        <LoopPreview frames={oneShot.clip.frames} diameter={120} />
        <Text
          variant="titleLarge"
          numberOfLines={4}
          style={[styles.caption, { color: colors.onPrimaryContainer }]}
        >
          {t(`common.oneShot.${oneShot.kind}`, { label: oneShot.label })}
        </Text>
      </Card>
    </Portal>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    marginHorizontal: spacing.sm,
    borderWidth: 2,
    pointerEvents: "none",
  },
  caption: { flex: 1 },
});
