import { ScrollScreen } from "../../../components/ScrollScreen";

export function MatrixTestScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
