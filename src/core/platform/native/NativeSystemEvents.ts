import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type QueuedEvent = {
  /** Increases by one per event, starting at 1. */
  sequenceNumber: number;
  source: string;
  payload: CodegenTypes.UnsafeObject;
};

interface Spec extends TurboModule {
  readonly onEvent: CodegenTypes.EventEmitter<QueuedEvent>;
  startDelivery(): void;
  /** Releases every event up to and including `sequenceNumber`. */
  acknowledgeEvents(sequenceNumber: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingSystemEvents");
