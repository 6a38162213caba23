import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { contactAlertsAtom, deviceAlertsAtom } from "../../../atoms/collectionAtoms";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { spacing } from "../../../theme/spacing";
import { useDrawingCount } from "../hooks/useDrawingCount";

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drawingCount = useDrawingCount();
  const alertCount = useAtomValue(contactAlertsAtom).length + useAtomValue(deviceAlertsAtom).length;

  return (
    <View style={styles.row}>
      <Card isPadded={false} style={styles.shortcut}>
        <ListRow
          title={t("home.studio")}
          subtitle={
            drawingCount === null ? undefined : t("home.drawingCount", { count: drawingCount })
          }
          leading={<IconTile icon="draw" />}
          hasChevron={false}
          onPress={() => navigation.navigate("studio")}
        />
      </Card>
      <Card isPadded={false} style={styles.shortcut}>
        <ListRow
          title={t("home.alerts")}
          subtitle={t("home.alertCount", { count: alertCount })}
          leading={<IconTile icon="bell-ring-outline" />}
          hasChevron={false}
          onPress={() => navigation.navigate("alerts")}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  shortcut: { flex: 1, justifyContent: "center" },
});
