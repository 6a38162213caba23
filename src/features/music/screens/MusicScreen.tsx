import { ScrollScreen } from "../../../components/ScrollScreen";

export function MusicScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
