import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { PillButton } from "../../../components/PillButton";
import { SecondaryText } from "../../../components/SecondaryText";
import type { IconName } from "../../../components/types";
import { usePermissions } from "../../../hooks/usePermissions";
import type { PermissionName } from "../../../models/Permission";
import { spacing } from "../../../theme/spacing";

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  location: "map-marker-outline",
  microphone: "microphone-outline",
  contacts: "account-outline",
  phoneState: "phone-outline",
  callLog: "phone-log-outline",
  bluetooth: "bluetooth",
  exactAlarm: "alarm",
};

export function PermissionCard({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, requestPermissions } = usePermissions([name]);
  const title = t(`settings.permissions.names.${name}`);

  const requestButton = status !== "blocked" && (
    <PillButton
      mode="contained-tonal"
      label={t("common.permission.allow")}
      accessibilityLabel={t("settings.permissions.allowLabel", { name: title })}
      style={styles.button}
      onPress={requestPermissions}
    />
  );
  const grantedIcon = (
    <View style={styles.icon}>
      <Icon source="check-circle" size={24} color={colors.primary} />
    </View>
  );

  return (
    <Card isPadded={false}>
      <ListRow
        title={title}
        subtitle={t(`settings.permissions.statuses.${status}`)}
        needsAttention={status === "blocked"}
        leading={<IconTile icon={PERMISSION_ICONS[name]} />}
        trailing={status === "granted" ? grantedIcon : requestButton}
      />
      <SecondaryText style={styles.purpose}>
        {t(`settings.permissions.purposes.${name}`)}
      </SecondaryText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
  icon: { marginRight: spacing.sm },
  purpose: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
