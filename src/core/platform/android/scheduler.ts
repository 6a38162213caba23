import NativeScheduler from "../native/NativeScheduler";
import type { Scheduler } from "../types/system";
import type { AndroidEventQueue } from "./AndroidEventQueue";

export function createScheduler(eventQueue: AndroidEventQueue): Scheduler {
  const callbacksByTimerId = new Map<number, () => void>();
  let lastTimerId = 0;

  NativeScheduler.onTimer((timerId) => {
    // The callback is absent when the timer was cancelled while its event was in flight.
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  // Hermes caches the UTC offset and React Native never resets it. This subscription is the first,
  // so every other listener reads local times in the new zone.
  eventQueue.subscribe("scheduler", ({ type }) => {
    if (type === "timeChanged") NativeScheduler.resetTimeZoneCache();
  });

  return {
    getTimeMs: () => Date.now(),
    startTimer(delayMs, callback) {
      const timerId = ++lastTimerId;
      callbacksByTimerId.set(timerId, callback);
      NativeScheduler.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        if (callbacksByTimerId.delete(timerId)) NativeScheduler.cancelTimer(timerId);
      };
    },
    setAlarm(timeMs) {
      if (timeMs === null) NativeScheduler.cancelAlarm();
      else NativeScheduler.setAlarm(Math.ceil(timeMs));
    },
    subscribe: (listener) => eventQueue.subscribe("scheduler", listener),
  };
}
