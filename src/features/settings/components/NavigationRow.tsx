import { useTranslation } from "react-i18next";

import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import type { IconName } from "../../../components/types";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

const ROUTE_ICONS = {
  matrixTest: "cellphone-check",
  permissions: "shield-key-outline",
  backup: "archive-arrow-down-outline",
  about: "information-outline",
  licenses: "license",
} satisfies Record<string, IconName>;

interface NavigationRowProps {
  route: keyof typeof ROUTE_ICONS;
  subtitle: string;
}

export function NavigationRow({ route, subtitle }: NavigationRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t(`settings.routes.${route}`)}
      subtitle={subtitle}
      leading={<IconTile icon={ROUTE_ICONS[route]} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}
