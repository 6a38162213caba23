import { useMemo } from "react";
import {
  type GestureTouchEvent,
  type PanGestureConfig,
  usePanGesture,
} from "react-native-gesture-handler";

import { cancelGesture, reducePointers } from "../../logic/editor/gesture";
import type { CanvasLayout } from "./useCanvasLayout";
import { useEditorReducer } from "./useEditorState";

/** Forwards the touches on the canvas to the gesture state machine. */
export function useCanvasGesture({ width, height, diameter }: CanvasLayout) {
  const applyReducer = useEditorReducer();

  const config = useMemo((): PanGestureConfig => {
    function applyTouches(touches: GestureTouchEvent["allTouches"]) {
      const pointers = touches.map(({ x, y }) => ({
        x: (x - width / 2) / diameter,
        y: (y - height / 2) / diameter,
      }));
      const canvas = { width: width / diameter, height: height / diameter };
      applyReducer((state) => reducePointers(state, pointers, canvas));
    }

    return {
      // The callbacks update React state, so they run on the JavaScript thread.
      disableReanimated: true,
      minDistance: 0,
      onTouchesDown: ({ allTouches }) => applyTouches(allTouches),
      onTouchesMove: ({ allTouches }) => applyTouches(allTouches),
      // `allTouches` still contains the released touches.
      onTouchesUp: ({ allTouches, changedTouches }) =>
        applyTouches(
          allTouches.filter(({ id }) => changedTouches.every((touch) => touch.id !== id)),
        ),
      onTouchesCancel: () => applyReducer(cancelGesture),
    };
  }, [applyReducer, width, height, diameter]);

  return usePanGesture(config);
}
