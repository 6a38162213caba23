import { ScrollScreen } from "../../../components/ScrollScreen";

export function PermissionsScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
