import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { i18n } from "../core/i18n";
import { isEngineReadyAtom } from "../engine/createEngine";
import type { Engine } from "../engine/Engine";
import { EngineContext } from "../hooks/useEngine";
import { type NativeComponents, NativeComponentsContext } from "../hooks/useNativeComponents";
import { ThemedWindow } from "./ThemedWindow";

export interface AppProvidersProps {
  engine: Engine;
  nativeComponents: NativeComponents;
  children: ReactNode;
}

export function AppProviders({ engine, nativeComponents, children }: AppProvidersProps) {
  // Until the settings are read, the window background shows instead of a flash of the defaults.
  const isEngineReady = useAtomValue(isEngineReadyAtom, { store: engine.store });
  return (
    <StoreProvider store={engine.store}>
      <EngineContext value={engine}>
        <NativeComponentsContext value={nativeComponents}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              {isEngineReady && <ThemedWindow>{children}</ThemedWindow>}
            </GestureHandlerRootView>
          </I18nextProvider>
        </NativeComponentsContext>
      </EngineContext>
    </StoreProvider>
  );
}
