import { ScrollScreen } from "../../../components/ScrollScreen";

export function ClockScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
