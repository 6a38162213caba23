import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceAlertsAtom } from "../../../atoms/collectionAtoms";
import { LoadingState } from "../../../components/LoadingState";
import { useServices } from "../../../hooks/useEngine";
import { useBluetoothStatus } from "../hooks/useBluetoothStatus";
import { listDevices } from "../logic/deviceAlerts";
import { AlertsEmptyState } from "./AlertsEmptyState";
import { DeviceList } from "./DeviceList";

/** The Devices tab once its permission is granted. */
export function DeviceAlerts() {
  const { t } = useTranslation();
  const { bluetooth } = useServices();
  const alerts = useAtomValue(deviceAlertsAtom);
  const query = useBluetoothStatus();

  if (query.status === "loading") return <LoadingState />;
  if (!query.value) {
    return (
      <AlertsEmptyState
        animationId="headphones"
        title={t("alerts.devices.failedTitle")}
        message={t("alerts.devices.failedMessage")}
        action={{ label: t("common.retry"), onPress: query.retryQuery }}
      />
    );
  }

  const { isEnabled, pairedDevices } = query.value;
  const devices = listDevices(pairedDevices, alerts);
  if (isEnabled && devices.length > 0) return <DeviceList devices={devices} />;

  const cause = isEnabled ? "empty" : "off";
  return (
    <AlertsEmptyState
      animationId={isEnabled ? "watch" : "headphones"}
      title={t(`alerts.devices.${cause}Title`)}
      message={t(`alerts.devices.${cause}Message`)}
      action={{
        label: t("alerts.devices.openSettings"),
        onPress: () => bluetooth.openBluetoothSettings(),
      }}
    />
  );
}
