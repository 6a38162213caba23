import { useAtomValue } from "jotai";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { Notice } from "../../../components/Notice";
import { AlertsEmptyState } from "../components/AlertsEmptyState";
import { ContactAlertList } from "../components/ContactAlertList";
import { ContactAlerts } from "../components/ContactAlerts";
import { useContactPermissionRequest } from "../hooks/useContactPermissionRequest";

export function ContactsScreen() {
  const alerts = useAtomValue(contactAlertsAtom);
  const request = useContactPermissionRequest();

  if (!request) return <ContactAlerts alerts={alerts} />;
  if (alerts.length === 0) return <AlertsEmptyState animationId="phone" {...request} />;

  // Existing alerts stay listed, so that they can be removed without granting anything.
  return (
    <ContactAlertList alerts={alerts} notice={<Notice icon="phone-lock-outline" {...request} />} />
  );
}
