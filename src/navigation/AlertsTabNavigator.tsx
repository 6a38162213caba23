import { ScrollScreen } from "../components/ScrollScreen";

export function AlertsTabNavigator() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
