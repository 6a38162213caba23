import { type TurboModule, TurboModuleRegistry } from "react-native";

type DecodedImage = { width: number; height: number; rgbaBase64: string };

interface Spec extends TurboModule {
  decodeImage(uri: string, maxSideLength: number): Promise<DecodedImage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingImageDecoder");
