import { ScrollScreen } from "../../../components/ScrollScreen";

export function ContactPickerScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
