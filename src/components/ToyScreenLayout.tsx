import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import { getToyAvailability } from "../engine/toyAvailability";
import type { Toy } from "../engine/types";
import { useModuleValue } from "../hooks/useModuleValue";
import { useSendToMatrix } from "../hooks/useSendToMatrix";
import { spacing } from "../theme/spacing";
import { ActionChips, type ChipAction } from "./ActionChips";
import { ToyPreview } from "./matrix/ToyPreview";
import { PillButton } from "./PillButton";
import { ScrollScreen } from "./ScrollScreen";
import { SecondaryText } from "./SecondaryText";
import { ToySwitch } from "./ToySwitch";

const MAX_PREVIEW_DIAMETER = 232;
const PREVIEW_HEIGHT_RATIO = 0.25;

interface ToyScreenLayoutProps {
  toy: Toy;
  status: string;
  detail?: string;
  /** Chips that try the toy's gestures and animations. */
  chips?: ChipAction[];
  /** Wraps the live preview, for a toy that draws something around it. */
  renderPreviewFrame?: (preview: ReactNode, diameter: number) => ReactNode;
  /** The toy's settings. */
  children: ReactNode;
}

export function ToyScreenLayout({
  toy,
  status,
  detail,
  chips,
  renderPreviewFrame,
  children,
}: ToyScreenLayoutProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const sendToMatrix = useSendToMatrix();
  const availability = useModuleValue(toy, (_state, context) => getToyAvailability(toy, context));

  const name = t(`toys.names.${toy.id}`);
  const diameter = Math.min(Math.round(height * PREVIEW_HEIGHT_RATIO), MAX_PREVIEW_DIAMETER);
  const preview = (
    <ToyPreview
      toyId={toy.id}
      isToyScreen
      diameter={diameter}
      accessibilityLabel={t("toys.previewLabel", { name })}
    />
  );
  const sendButton = sendToMatrix && availability === "available" && (
    <PillButton
      icon="cellphone-arrow-down"
      label={t("common.sendToBack.label")}
      onPress={() => sendToMatrix({ toyId: toy.id })}
    />
  );

  return (
    <ScrollScreen title={name} actions={<ToySwitch toy={toy} />} footer={sendButton}>
      <View style={styles.header}>
        {renderPreviewFrame ? renderPreviewFrame(preview, diameter) : preview}
        <View style={styles.statusGroup}>
          <Text variant="titleMedium" style={styles.status}>
            {status}
          </Text>
          {detail !== undefined && <SecondaryText style={styles.status}>{detail}</SecondaryText>}
        </View>
      </View>
      {chips && <ActionChips actions={chips} />}
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
  statusGroup: { alignSelf: "stretch" },
  status: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
