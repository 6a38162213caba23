import { ScrollScreen } from "../../../components/ScrollScreen";

export function BadgeEditorScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
