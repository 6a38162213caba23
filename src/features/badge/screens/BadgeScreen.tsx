import { ScrollScreen } from "../../../components/ScrollScreen";

export function BadgeScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
