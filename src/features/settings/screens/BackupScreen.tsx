import { ScrollScreen } from "../../../components/ScrollScreen";

export function BackupScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
