import { ScrollScreen } from "../../../components/ScrollScreen";

export function StudioScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
