import { ScrollScreen } from "../../../components/ScrollScreen";

export function AboutScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
