import { ScrollScreen } from "../../../components/ScrollScreen";

export function SandScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
