import { useCallback, useRef, useSyncExternalStore } from "react";

import { isShallowEqual } from "../core/isShallowEqual";
import type { EngineModule, ModuleContext } from "../engine/types";
import { useEngine } from "./useEngine";
import { useIsScreenActive } from "./useIsScreenActive";

/** How often a value that depends on `context.timeMs` is selected again. */
const REFRESH_INTERVAL_MS = 250;

/**
 * Derives a value from a module's state and context, and renders again only when it changes.
 * `selectValue` must return a primitive, or an object or array of stable values, and must round
 * anything that it derives from `context.timeMs`.
 */
export function useModuleValue<State extends object, Value>(
  module: EngineModule<State>,
  selectValue: (state: State, context: ModuleContext) => Value,
): Value {
  const engine = useEngine();
  const isScreenActive = useIsScreenActive();
  const snapshotRef = useRef<{ value: Value } | null>(null);

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isScreenActive) return () => undefined;

      const unsubscribe = engine.subscribe(onChange);
      const intervalId = setInterval(onChange, REFRESH_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(intervalId);
      };
    },
    [engine, isScreenActive],
  );

  return useSyncExternalStore(subscribe, () => {
    const value = selectValue(engine.getState(module), engine.getContext(module.id));
    if (!snapshotRef.current || !isShallowEqual(snapshotRef.current.value, value)) {
      snapshotRef.current = { value };
    }
    return snapshotRef.current.value;
  });
}
