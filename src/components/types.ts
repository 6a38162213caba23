import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons/static";

export type IconName = MaterialDesignIconsIconName;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}
