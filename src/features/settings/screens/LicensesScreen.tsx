import { ScrollScreen } from "../../../components/ScrollScreen";

export function LicensesScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
