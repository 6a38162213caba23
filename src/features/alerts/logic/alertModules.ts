import type { EngineModule } from "../../../engine/types";
import { bluetoothModule } from "./bluetoothModule";
import { callModule } from "./callModule";

export const ALERT_MODULES: readonly EngineModule[] = [callModule, bluetoothModule];
