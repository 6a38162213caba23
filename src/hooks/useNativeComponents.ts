import { type ComponentType, createContext, type ReactNode, useContext } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface GradientProps {
  /** Evenly spaced, from top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Components that exist only as native views. The entry point passes them in. */
export interface NativeComponents {
  Gradient: ComponentType<GradientProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  const components = useContext(NativeComponentsContext);
  if (!components) {
    throw new Error("useNativeComponents requires a NativeComponentsContext provider");
  }
  return components;
}
