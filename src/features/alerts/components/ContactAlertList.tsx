import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { SectionTitle } from "../../../components/SectionTitle";
import type { ContactAlert } from "../../../models/Alert";
import { spacing } from "../../../theme/spacing";
import { ContactAlertRow } from "./ContactAlertRow";
import { MissedCallCards } from "./MissedCallCards";

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 88;

interface ContactAlertListProps {
  alerts: ContactAlert[];
  /** Shown above the rows. */
  notice?: ReactNode;
}

export function ContactAlertList({ alerts, notice }: ContactAlertListProps) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={alerts}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {notice}
          <MissedCallCards />
          <SectionTitle>{t("alerts.contacts.section")}</SectionTitle>
        </>
      }
      renderItem={({ item }) => <ContactAlertRow alert={item} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
  header: { gap: spacing.sm },
});
