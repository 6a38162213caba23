import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { IconAction } from "../../../components/IconAction";
import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { ToyPreview } from "../../../components/matrix/ToyPreview";
import { getNextItem } from "../../../core/math";
import { renderIllustration } from "../../../core/matrix/illustration";
import type { Toy } from "../../../engine/types";
import { useNativeComponents } from "../../../hooks/useNativeComponents";
import { radius, spacing } from "../../../theme/spacing";
import { useAlwaysOnToy } from "../hooks/useAlwaysOnToy";
import { useEnabledToys } from "../hooks/useEnabledToys";
import { DemoTag } from "./DemoTag";

const MATRIX_WIDTH_RATIO = 0.47;
const MAX_MATRIX_DIAMETER = 220;

const POWER_SYMBOL = renderIllustration(`
  ......333......
  ......333......
  ...2..333..2...
  ..22..333..22..
  .222..333..222.
  .22...333...22.
  22....333....22
  22....333....22
  22...........22
  22...........22
  .22.........22.
  .222.......222.
  ..222.....222..
  ...222222222...
  .....22222.....
`);

function CameraLens() {
  const { colors } = useTheme();
  return (
    <View style={[styles.lensRing, { borderColor: colors.outlineVariant }]}>
      <View style={[styles.lens, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
}

/** The rear of the phone, with a button that cycles through the enabled toys in list order. */
export function PhoneBack() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useNativeComponents();
  const { width } = useWindowDimensions();
  const enabledToys = useEnabledToys();
  const defaultToy = useAlwaysOnToy() ?? enabledToys.at(0);
  const [selectedToy, setSelectedToy] = useState<Toy | null>(null);

  const toy = enabledToys.find((candidate) => candidate === selectedToy) ?? defaultToy;
  const name = toy ? t(`toys.names.${toy.id}`) : t("home.allOff");
  const diameter = Math.min(Math.round(width * MATRIX_WIDTH_RATIO), MAX_MATRIX_DIAMETER);

  return (
    <Gradient
      colors={[colors.surfaceVariant, colors.surfaceVariant, colors.surface]}
      style={styles.back}
    >
      <View style={styles.controls}>
        <CameraLens />
        <CameraLens />
        <View style={styles.buttonRow}>
          <IconAction
            icon="skip-next"
            label={t("home.nextToy")}
            iconColor={colors.primary}
            disabled={!toy}
            style={[styles.button, { borderColor: toy ? colors.primary : colors.outlineVariant }]}
            onPress={() => toy && setSelectedToy(getNextItem(enabledToys, toy))}
          />
          <Text variant="labelLarge" numberOfLines={1} accessibilityLiveRegion="polite">
            {name}
          </Text>
        </View>
      </View>
      <View style={styles.matrix}>
        {toy ? (
          <ToyPreview
            toyId={toy.id}
            diameter={diameter}
            accessibilityLabel={t("home.backPreview", { name })}
          />
        ) : (
          <LoopPreview
            frames={POWER_SYMBOL}
            diameter={diameter}
            accessibilityLabel={t("home.allOffPreview")}
          />
        )}
        {toy && <DemoTag toy={toy} />}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  back: { minHeight: 200, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  controls: {
    position: "absolute",
    top: spacing.lg,
    bottom: 0,
    left: spacing.lg,
    justifyContent: "space-between",
  },
  matrix: {
    alignSelf: "flex-end",
    marginTop: spacing.md,
    marginRight: spacing.md,
    marginBottom: spacing.xs,
  },
  lensRing: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 28,
    borderWidth: 1.5,
  },
  lens: { width: 34, height: 34, borderRadius: 17 },
  buttonRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginLeft: spacing.xs,
  },
  button: { borderWidth: 2 },
});
