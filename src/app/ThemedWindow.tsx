import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";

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
      {/* Portals are positioned absolutely and would ignore the padding of their direct parent. */}
      <View style={styles.fill}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
