import { ScrollScreen } from "../../../components/ScrollScreen";

export function CanvasScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
