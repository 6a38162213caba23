import { useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";
import { Searchbar, useTheme } from "react-native-paper";

import type { Contact } from "../../../core/platform/types/alerts";
import { spacing } from "../../../theme/spacing";
import { createSearchIndex, searchContacts } from "../logic/contactSearch";
import { AlertsEmptyState } from "./AlertsEmptyState";
import { ContactRow } from "./ContactRow";

function renderContact({ item }: ListRenderItemInfo<Contact>) {
  return <ContactRow contact={item} />;
}

function getContactKey(contact: Contact): string {
  return contact.contactKey;
}

export function ContactSearch({ contacts }: { contacts: Contact[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<Contact>>(null);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => createSearchIndex(contacts), [contacts]);
  const results = useMemo(
    () => searchContacts(searchIndex, deferredQuery),
    [deferredQuery, searchIndex],
  );

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Searchbar
        icon="magnify"
        clearIcon="close"
        value={query}
        placeholder={t("alerts.picker.searchPlaceholder")}
        accessibilityLabel={t("alerts.picker.searchPlaceholder")}
        searchAccessibilityLabel={t("alerts.picker.search")}
        clearAccessibilityLabel={t("alerts.picker.clearSearch")}
        autoCorrect={false}
        placeholderTextColor={colors.onSurfaceVariant}
        inputStyle={{ color: colors.onSurface }}
        style={styles.searchBar}
        onChangeText={changeQuery}
      />
      {results.length > 0 ? (
        <FlatList
          ref={listRef}
          data={results}
          keyExtractor={getContactKey}
          renderItem={renderContact}
          initialNumToRender={14}
          windowSize={7}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <AlertsEmptyState
          animationId="planet"
          title={t("alerts.picker.noMatchTitle")}
          message={t("alerts.picker.noMatchMessage")}
          action={{ label: t("alerts.picker.showAll"), onPress: () => changeQuery("") }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
