import type { EngineModule } from "../../../engine/types";

export const ALERT_MODULES: readonly EngineModule[] = [];
