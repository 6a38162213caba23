import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { lastBindingAtom } from "../../../atoms/collectionAtoms";
import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { SecondaryText } from "../../../components/SecondaryText";
import { ToyPickerButton } from "../../../components/ToyPickerButton";
import type { IconName } from "../../../components/types";
import { spacing } from "../../../theme/spacing";
import { useEnabledToys } from "../hooks/useEnabledToys";
import { PhoneBack } from "./PhoneBack";

interface StatusLineProps {
  icon: IconName;
  title: string;
  detail: string;
}

function StatusLine({ icon, title, detail }: StatusLineProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <Icon source={icon} size={24} color={colors.primary} />
      <View style={styles.statusText}>
        <Text variant="titleMedium">{title}</Text>
        <SecondaryText>{detail}</SecondaryText>
      </View>
    </View>
  );
}

export function DeviceCard() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);
  const hasBoundToy = useAtomValue(lastBindingAtom) !== null;
  const hasEnabledToy = useEnabledToys().length > 0;

  return (
    <Card>
      <PhoneBack />
      <StatusLine
        icon={mode === "preview" ? "eye" : "check-circle"}
        title={t(`home.status.${mode}.title`)}
        detail={t(`home.status.${mode}.detail`)}
      />
      {!hasEnabledToy && (
        <StatusLine
          icon="power-sleep"
          title={t("home.allOffTitle")}
          detail={t("home.allOffHint")}
        />
      )}
      {hasEnabledToy && mode !== "preview" && !hasBoundToy && (
        <StatusLine
          icon="arrow-down-circle-outline"
          title={t("home.setup.title")}
          detail={t(`home.setup.${mode}`)}
        />
      )}
      {mode !== "preview" && <ToyPickerButton kind={mode === "full" ? "live" : "alwaysOn"} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  statusText: { flex: 1 },
});
