import { useTranslation } from "react-i18next";

import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { AlertsEmptyState } from "../components/AlertsEmptyState";
import { ContactSearch } from "../components/ContactSearch";
import { NoContactsState } from "../components/NoContactsState";
import { useContactPermissionRequest } from "../hooks/useContactPermissionRequest";
import { usePhoneContacts } from "../hooks/usePhoneContacts";

function PhoneContacts() {
  const { t } = useTranslation();
  const { status, value: contacts, retryQuery } = usePhoneContacts();

  if (status === "loading") return <LoadingState />;
  if (!contacts) {
    return (
      <AlertsEmptyState
        animationId="phone"
        title={t("alerts.picker.failedTitle")}
        message={t("alerts.picker.failedMessage")}
        action={{ label: t("common.retry"), onPress: retryQuery }}
      />
    );
  }
  if (contacts.length === 0) return <NoContactsState onRetry={retryQuery} />;
  return <ContactSearch contacts={contacts} />;
}

export function ContactPickerScreen() {
  const { t } = useTranslation();
  const request = useContactPermissionRequest();
  return (
    <Screen>
      <ScreenHeader title={t("alerts.contacts.add")} />
      {request ? <AlertsEmptyState animationId="phone" {...request} /> : <PhoneContacts />}
    </Screen>
  );
}
