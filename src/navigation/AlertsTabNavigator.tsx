import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { BottomNavigation, Icon, useTheme } from "react-native-paper";

import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import type { IconName } from "../components/types";
import { PreviewModeHint } from "../features/alerts/components/PreviewModeHint";
import { ContactsScreen } from "../features/alerts/screens/ContactsScreen";
import { DevicesScreen } from "../features/alerts/screens/DevicesScreen";
import type { AlertsTabRoutes } from "../models/Routes";
import { renderScreenFocusProvider } from "./ScreenFocusProvider";

const Tab = createBottomTabNavigator<AlertsTabRoutes>();

const ICONS_BY_ROUTE: Record<string, IconName> = { contacts: "account", devices: "bluetooth" };

function TabBar({ state, descriptors, insets, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <BottomNavigation.Bar
      navigationState={state}
      safeAreaInsets={insets}
      style={{ backgroundColor: colors.surface }}
      getLabelText={({ route }) => descriptors[route.key].options.title}
      getAccessibilityLabel={({ route }) => descriptors[route.key].options.title}
      renderIcon={({ route, color }) => (
        <Icon source={ICONS_BY_ROUTE[route.name]} size={24} color={color} />
      )}
      onTabPress={({ route }) => navigation.navigate(route.name)}
    />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function AlertsTabNavigator() {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={t("alerts.title")} />
      <PreviewModeHint />
      <Tab.Navigator
        backBehavior="none"
        screenLayout={renderScreenFocusProvider}
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tab.Screen
          name="contacts"
          component={ContactsScreen}
          options={{ title: t("alerts.tabs.contacts") }}
        />
        <Tab.Screen
          name="devices"
          component={DevicesScreen}
          options={{ title: t("alerts.tabs.devices") }}
        />
      </Tab.Navigator>
    </Screen>
  );
}
