import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { AnimationField } from "../../../components/animationPicker/AnimationField";
import { Hint } from "../../../components/Hint";
import { PillButton } from "../../../components/PillButton";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { type ContactAlert, DEFAULT_CONTACT_ANIMATION_ID } from "../../../models/Alert";
import type { StackRoutes } from "../../../models/Routes";
import { ContactAlertHeader } from "../components/ContactAlertHeader";
import { ReminderField } from "../components/ReminderField";
import { RemoveAlertButton } from "../components/RemoveAlertButton";
import { useTestAlert } from "../hooks/useTestAlert";
import { createCallEffect } from "../logic/alertOneShots";
import { callModule } from "../logic/callModule";

export function ContactAlertScreen({ route }: NativeStackScreenProps<StackRoutes, "contactAlert">) {
  const { t } = useTranslation();
  const [alerts, updateAlerts] = useAtom(contactAlertsAtom);
  const hasMatrix = useAtomValue(deviceProfileAtom).mode !== "preview";
  const testAlert = useTestAlert(callModule, createCallEffect);

  const { alertId } = route.params;
  const alert = alerts.find(({ id }) => id === alertId);
  const title = t("alerts.contactAlert.title");

  function updateAlert(patch: Partial<ContactAlert>) {
    updateAlerts((items) =>
      items.map((item) => (item.id === alertId ? { ...item, ...patch } : item)),
    );
  }

  // The screen stays mounted during the transition that follows a removal.
  if (!alert) return <ScrollScreen title={title}>{null}</ScrollScreen>;
  return (
    <ScrollScreen
      title={title}
      actions={<RemoveAlertButton alert={alert} />}
      footer={
        <PillButton
          icon="play"
          label={t(`alerts.contactAlert.${hasMatrix ? "testOnMatrix" : "testOnScreen"}`)}
          onPress={() => testAlert(alert)}
        />
      }
    >
      <ContactAlertHeader alert={alert} />
      <AnimationField
        title={t("alerts.contactAlert.animation")}
        selectedId={alert.animationId}
        onSelect={(id) => updateAlert({ animationId: id ?? DEFAULT_CONTACT_ANIMATION_ID })}
      />
      <ReminderField
        reminderMin={alert.reminderMin}
        onChange={(reminderMin) => updateAlert({ reminderMin })}
      />
      {hasMatrix && <Hint>{t("alerts.contactAlert.ringtoneHint")}</Hint>}
    </ScrollScreen>
  );
}
