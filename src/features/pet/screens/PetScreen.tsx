import { ScrollScreen } from "../../../components/ScrollScreen";

export function PetScreen() {
  return <ScrollScreen title="">{null}</ScrollScreen>;
}
