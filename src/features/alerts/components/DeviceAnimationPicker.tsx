import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { deviceAlertsAtom } from "../../../atoms/collectionAtoms";
import { AnimationPicker } from "../../../components/animationPicker/AnimationPicker";
import { renderIllustration } from "../../../core/matrix/illustration";
import { type ListedDevice, setDeviceAlert } from "../logic/deviceAlerts";

const NO_ANIMATION_FRAMES = renderIllustration(`
  ....11111....
  ..111111111..
  .111.....111.
  .11.....1111.
  11.....111.11
  11....111..11
  11...111...11
  11..111....11
  11.111.....11
  .1111.....11.
  .111.....111.
  ..111111111..
  ....11111....
`);

interface DeviceAnimationPickerProps {
  device: ListedDevice;
  onDismiss: () => void;
}

export function DeviceAnimationPicker({ device, onDismiss }: DeviceAnimationPickerProps) {
  const { t } = useTranslation();
  const updateAlerts = useSetAtom(deviceAlertsAtom);

  function selectAnimation(animationId: string | null) {
    const id = device.alert?.id ?? createUuid();
    updateAlerts((alerts) => setDeviceAlert(alerts, device, { id, animationId }));
  }

  return (
    <AnimationPicker
      title={device.label}
      selectedId={device.alert?.animationId ?? null}
      nullOption={{ name: t("alerts.devices.none"), frames: NO_ANIMATION_FRAMES }}
      onSelect={selectAnimation}
      onDismiss={onDismiss}
    />
  );
}
