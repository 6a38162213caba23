import { useAtom } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, useTheme } from "react-native-paper";
import { v4 as createUuid } from "uuid";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { ListRow } from "../../../components/ListRow";
import type { Contact } from "../../../core/platform/types/alerts";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useSnackbar } from "../../../hooks/useSnackbar";
import { truncateText } from "../../../models/text";
import { createContactAlert, findExistingAlert, formatPhoneNumbers } from "../logic/contactAlerts";

/** One of the phone's contacts. Pressing it opens its alert, after creating one if necessary. */
export const ContactRow = memo(({ contact }: { contact: Contact }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [alerts, updateAlerts] = useAtom(contactAlertsAtom);

  const existingAlert = findExistingAlert(alerts, contact);
  const hasNumber = contact.phoneNumbers.length > 0;

  function getSubtitle() {
    if (!existingAlert) return formatPhoneNumbers(contact, t);
    return existingAlert.displayLabel === contact.displayLabel
      ? t("alerts.picker.alreadyAdded")
      : t("alerts.picker.alreadyAddedAs", { label: existingAlert.displayLabel });
  }

  async function addAlert() {
    const alert = createContactAlert(createUuid(), contact);
    navigation.replace("contactAlert", { alertId: alert.id });
    const isSaved = await updateAlerts((currentAlerts) => [...currentAlerts, alert]);
    if (isSaved) showSnackbar(t("alerts.contactAlert.added"));
  }

  function selectContact() {
    // A second press can arrive before the list is unmounted.
    if (!navigation.isFocused()) return;

    if (existingAlert) {
      navigation.replace("contactAlert", { alertId: existingAlert.id });
    } else if (hasNumber) {
      addAlert();
    } else {
      showSnackbar(t("alerts.picker.noNumberExplanation", { label: contact.displayLabel }));
    }
  }

  return (
    <ListRow
      title={contact.displayLabel}
      subtitle={getSubtitle()}
      needsAttention={existingAlert !== undefined}
      hasChevron={false}
      leading={
        <Avatar.Text
          size={44}
          label={truncateText(contact.displayLabel.trim(), 1).toUpperCase()}
          maxFontSizeMultiplier={1.3}
          labelStyle={styles.initial}
          color={hasNumber ? colors.onPrimaryContainer : colors.onSurfaceVariant}
          style={{ backgroundColor: hasNumber ? colors.primaryContainer : colors.surfaceVariant }}
        />
      }
      onPress={selectContact}
    />
  );
});

const styles = StyleSheet.create({
  initial: { fontSize: 20, lineHeight: 28 },
});
