import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";

import { MissedCallCards } from "../features/alerts/components/MissedCallCards";
import { ContactAlertScreen } from "../features/alerts/screens/ContactAlertScreen";
import { ContactPickerScreen } from "../features/alerts/screens/ContactPickerScreen";
import { BadgeEditorScreen } from "../features/badge/screens/BadgeEditorScreen";
import { BadgeScreen } from "../features/badge/screens/BadgeScreen";
import { CanvasScreen } from "../features/canvas/screens/CanvasScreen";
import { ChargeScreen } from "../features/charge/screens/ChargeScreen";
import { ClockScreen } from "../features/clock/screens/ClockScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { MusicScreen } from "../features/music/screens/MusicScreen";
import { PetScreen } from "../features/pet/screens/PetScreen";
import { SandScreen } from "../features/sand/screens/SandScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { BackupScreen } from "../features/settings/screens/BackupScreen";
import { LicensesScreen } from "../features/settings/screens/LicensesScreen";
import { MatrixTestScreen } from "../features/settings/screens/MatrixTestScreen";
import { PermissionsScreen } from "../features/settings/screens/PermissionsScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { ImportHost } from "../features/studio/components/ImportHost";
import { EditorScreen } from "../features/studio/screens/EditorScreen";
import { ImageImportScreen } from "../features/studio/screens/ImageImportScreen";
import { StudioScreen } from "../features/studio/screens/StudioScreen";
import type { StackRoutes } from "../models/Routes";
import { AlertsTabNavigator } from "./AlertsTabNavigator";
import { renderScreenFocusProvider } from "./ScreenFocusProvider";

const Stack = createNativeStackNavigator<StackRoutes>();

function HomeRoute() {
  return <HomeScreen notices={<MissedCallCards />} />;
}

export function AppNavigator() {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={renderScreenFocusProvider}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="home" component={HomeRoute} />
        <Stack.Screen name="clock" component={ClockScreen} />
        <Stack.Screen name="music" component={MusicScreen} />
        <Stack.Screen name="charge" component={ChargeScreen} />
        <Stack.Screen name="pet" component={PetScreen} />
        <Stack.Screen name="sand" component={SandScreen} />
        <Stack.Screen name="badge" component={BadgeScreen} />
        <Stack.Screen name="canvas" component={CanvasScreen} />
        <Stack.Screen name="badgeEditor" component={BadgeEditorScreen} />
        <Stack.Screen name="studio" component={StudioScreen} />
        <Stack.Screen name="editor" component={EditorScreen} />
        <Stack.Screen name="imageImport" component={ImageImportScreen} />
        <Stack.Screen name="alerts" component={AlertsTabNavigator} />
        <Stack.Screen name="contactPicker" component={ContactPickerScreen} />
        <Stack.Screen name="contactAlert" component={ContactAlertScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
        <Stack.Screen name="permissions" component={PermissionsScreen} />
        <Stack.Screen name="backup" component={BackupScreen} />
        <Stack.Screen name="matrixTest" component={MatrixTestScreen} />
        <Stack.Screen name="about" component={AboutScreen} />
        <Stack.Screen name="licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <ImportHost />
    </NavigationContainer>
  );
}
