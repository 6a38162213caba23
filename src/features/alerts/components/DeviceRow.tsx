import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { MatrixStill } from "../../../components/matrix/MatrixStill";
import { type BuiltInAnimationId, renderBuiltInAnimation } from "../../../core/matrix/animations";
import type { DeviceAlert } from "../../../models/Alert";
import { useAlertAnimation } from "../hooks/useAlertAnimation";
import { useTestAlert } from "../hooks/useTestAlert";
import { createBluetoothEffect } from "../logic/alertOneShots";
import { bluetoothModule } from "../logic/bluetoothModule";
import type { ListedDevice } from "../logic/deviceAlerts";

const PREVIEW_DIAMETER = 72;
const PLACEHOLDER_BRIGHTNESS = 0.3;

const PLACEHOLDER_IDS: Record<ListedDevice["category"], BuiltInAnimationId> = {
  audio: "headphones",
  wearable: "watch",
  car: "car",
  other: "planet",
};

interface DeviceRowProps {
  device: ListedDevice;
  onPress: () => void;
}

function RowWithoutAlert({ device: { category, label }, onPress }: DeviceRowProps) {
  const { t } = useTranslation();
  const levels = useMemo(() => {
    const [frame] = renderBuiltInAnimation(PLACEHOLDER_IDS[category], 25);
    return frame.levels.map((level) => Math.round(level * PLACEHOLDER_BRIGHTNESS));
  }, [category]);

  return (
    <ListRow
      title={label}
      subtitle={t("alerts.devices.noAnimation")}
      leading={<MatrixStill levels={levels} diameter={PREVIEW_DIAMETER} />}
      onPress={onPress}
    />
  );
}

function RowWithAlert({ device, alert, onPress }: DeviceRowProps & { alert: DeviceAlert }) {
  const { t } = useTranslation();
  const { name, frames } = useAlertAnimation(alert);
  const testAlert = useTestAlert(bluetoothModule, createBluetoothEffect);

  return (
    <ListRow
      title={device.label}
      subtitle={device.isPaired ? name : t("alerts.devices.unpaired")}
      needsAttention={!device.isPaired}
      leading={<LoopPreview frames={frames} diameter={PREVIEW_DIAMETER} />}
      trailing={
        <IconAction
          icon="play-circle-outline"
          label={t("alerts.devices.test", { label: device.label })}
          onPress={() => testAlert(alert)}
        />
      }
      onPress={onPress}
    />
  );
}

export function DeviceRow(props: DeviceRowProps) {
  const { alert } = props.device;
  return alert ? <RowWithAlert alert={alert} {...props} /> : <RowWithoutAlert {...props} />;
}
