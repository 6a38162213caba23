import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { appSettingsAtom } from "../atoms/collectionAtoms";
import type { IconName } from "../components/types";
import { darkTheme, lightTheme } from "../theme/themes";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

/** Applies the theme, and keeps screens, dialogs and sheets above the keyboard. */
export function ThemedWindow({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const preference = useAtomValue(appSettingsAtom).theme;
  const theme =
    (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;

  return (
    // An edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: theme.colors.background }]}
    >
      <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
      {/* This view ends at the keyboard: portals stay above it, and the bottom inset becomes 0. */}
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
