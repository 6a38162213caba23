import { ScrollScreen } from "../../../components/ScrollScreen";

export function EditorScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
