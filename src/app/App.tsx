import { AppNavigator } from "../navigation/AppNavigator";
import { AppProviders, type AppProvidersProps } from "./AppProviders";
import { AppSnackbar } from "./AppSnackbar";
import { OneShotBanner } from "./OneShotBanner";

export function App(props: Omit<AppProvidersProps, "children">) {
  return (
    <AppProviders {...props}>
      <AppNavigator />
      <OneShotBanner />
      <AppSnackbar />
    </AppProviders>
  );
}
