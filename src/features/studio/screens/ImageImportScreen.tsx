import { ScrollScreen } from "../../../components/ScrollScreen";

export function ImageImportScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
