import { ScrollScreen } from "../../../components/ScrollScreen";

export function ContactAlertScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
