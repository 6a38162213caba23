import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";

import { ChargeScreen } from "../features/charge/screens/ChargeScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import type { StackRoutes } from "../models/Routes";
import { renderScreenFocusProvider } from "./ScreenFocusProvider";

const Stack = createNativeStackNavigator<StackRoutes>();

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
        <Stack.Screen name="home" component={HomeScreen} />
        <Stack.Screen name="charge" component={ChargeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
