import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconAction } from "../../../components/IconAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useSnackbar } from "../../../hooks/useSnackbar";
import type { ContactAlert } from "../../../models/Alert";

export function RemoveAlertButton({ alert }: { alert: ContactAlert }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const updateAlerts = useSetAtom(contactAlertsAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeAlert() {
    navigation.popTo("alerts");
    const isSaved = await updateAlerts((alerts) => alerts.filter(({ id }) => id !== alert.id));
    if (isSaved) showSnackbar(t("alerts.contactAlert.removed"));
  }

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={t("alerts.contactAlert.remove")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("alerts.contactAlert.removeTitle")}
          message={t("alerts.contactAlert.removeMessage", { label: alert.displayLabel })}
          confirmLabel={t("alerts.contactAlert.removeConfirm")}
          onConfirm={removeAlert}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
