import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { BottomSheet } from "../../../components/BottomSheet";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { spacing } from "../../../theme/spacing";
import { getLicenseText, type LicenseEntry, loadLicenseCatalog } from "../logic/licenseCatalog";

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t("settings.routes.licenses")} />
      <FlatList
        data={loadLicenseCatalog().entries}
        keyExtractor={(entry) => entry.name}
        contentContainerStyle={styles.list}
        renderItem={({ item: entry }) => (
          <Card isPadded={false}>
            <ListRow
              title={entry.name}
              subtitle={entry.license}
              onPress={() => setSelectedEntry(entry)}
            />
          </Card>
        )}
      />
      {selectedEntry && (
        <BottomSheet title={selectedEntry.name} onDismiss={() => setSelectedEntry(null)}>
          <ScrollView contentContainerStyle={styles.licenseText}>
            <Text selectable variant="bodyMedium">
              {getLicenseText(selectedEntry)}
            </Text>
          </ScrollView>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  licenseText: { paddingHorizontal: spacing.lg + spacing.xs, paddingBottom: spacing.xl },
});
