import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { PillButton } from "../../../components/PillButton";
import { SectionTitle } from "../../../components/SectionTitle";
import { useServices } from "../../../hooks/useEngine";
import { spacing } from "../../../theme/spacing";
import type { ListedDevice } from "../logic/deviceAlerts";
import { DeviceAnimationPicker } from "./DeviceAnimationPicker";
import { DeviceRow } from "./DeviceRow";

export function DeviceList({ devices }: { devices: ListedDevice[] }) {
  const { t } = useTranslation();
  const { bluetooth } = useServices();
  const [editedDevice, setEditedDevice] = useState<ListedDevice | null>(null);

  return (
    <ScrollView contentContainerStyle={styles.list}>
      <SectionTitle>{t("alerts.devices.section")}</SectionTitle>
      {devices.map((device) => (
        <Card key={device.address} isPadded={false}>
          <DeviceRow device={device} onPress={() => setEditedDevice(device)} />
        </Card>
      ))}
      <PillButton
        mode="text"
        icon="open-in-new"
        label={t("alerts.devices.pairAnother")}
        onPress={() => bluetooth.openBluetoothSettings()}
      />
      {editedDevice && (
        <DeviceAnimationPicker device={editedDevice} onDismiss={() => setEditedDevice(null)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
