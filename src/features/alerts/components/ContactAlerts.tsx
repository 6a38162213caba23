import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FAB, useTheme } from "react-native-paper";

import { LoadingState } from "../../../components/LoadingState";
import type { Action } from "../../../components/types";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import type { ContactAlert } from "../../../models/Alert";
import { spacing } from "../../../theme/spacing";
import { usePhoneContacts } from "../hooks/usePhoneContacts";
import { AlertsEmptyState } from "./AlertsEmptyState";
import { ContactAlertList } from "./ContactAlertList";
import { NoContactsState } from "./NoContactsState";

/** The Contacts tab once its permissions are granted. */
export function ContactAlerts({ alerts }: { alerts: ContactAlert[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const contactsQuery = usePhoneContacts();
  const addAction = {
    icon: "account-plus-outline",
    label: t("alerts.contacts.add"),
    onPress: () => navigation.navigate("contactPicker"),
  } satisfies Action;

  if (alerts.length > 0) {
    return (
      <>
        <ContactAlertList alerts={alerts} />
        <FAB
          mode="flat"
          color={colors.onPrimary}
          style={[styles.addButton, { backgroundColor: colors.primary }]}
          {...addAction}
        />
      </>
    );
  }
  if (contactsQuery.status === "loading") return <LoadingState />;
  if (contactsQuery.value?.length === 0) {
    return <NoContactsState onRetry={contactsQuery.retryQuery} />;
  }
  return (
    <AlertsEmptyState
      animationId="bell"
      title={t("alerts.contacts.emptyTitle")}
      message={t("alerts.contacts.emptyMessage")}
      action={addAction}
    />
  );
}

const styles = StyleSheet.create({
  addButton: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
});
