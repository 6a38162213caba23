import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ToyPreview } from "../../../components/matrix/ToyPreview";
import { ToySwitch } from "../../../components/ToySwitch";
import type { Toy } from "../../../engine/types";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { useAlwaysOnToy } from "../hooks/useAlwaysOnToy";

export function ToyRow({ toy }: { toy: Toy }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isAlwaysOnToy = useAlwaysOnToy() === toy;
  const summary = useModuleValue(toy, (state, context) => toy.getSummary(state, context, t));

  const name = t(`toys.names.${toy.id}`);

  return (
    <Card
      isPadded={false}
      style={isAlwaysOnToy && [styles.selected, { borderColor: colors.primary }]}
    >
      <ListRow
        title={isAlwaysOnToy ? t("home.lastBound", { name }) : name}
        subtitle={summary.text}
        needsAttention={summary.needsAttention}
        leading={<ToyPreview toyId={toy.id} diameter={72} />}
        trailing={<ToySwitch toy={toy} />}
        onPress={() => navigation.navigate(toy.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2 },
});
