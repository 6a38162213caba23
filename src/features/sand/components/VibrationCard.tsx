import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { useToySettings } from "../../../hooks/useToySettings";

export function VibrationCard() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("sand");
  return (
    <Card isPadded={false}>
      <ListRow
        title={t("sand.vibrate")}
        leading={<IconTile icon="vibrate" />}
        trailing={
          <ToggleSwitch
            label={t("sand.vibrate")}
            value={settings.shouldVibrate}
            onValueChange={(shouldVibrate) => updateSettings({ shouldVibrate })}
          />
        }
      />
    </Card>
  );
}
