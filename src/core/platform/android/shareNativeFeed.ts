import type { Listener, Unsubscribe } from "../types/subscription";

interface NativeFeed {
  /** Called for every new listener, so it must be idempotent. */
  startUpdates(): void;
  stopUpdates(): void;
}

type Subscribe<Value> = (listener: Listener<Value>) => Unsubscribe;

/** Returns a subscribe function that runs `feed` only while it has at least one listener. */
export function shareNativeFeed<Value>(
  feed: NativeFeed,
  addListener: (listener: Listener<Value>) => { remove(): void },
): Subscribe<Value> {
  const subscriptions = new Set<object>();
  return (listener) => {
    const subscription = addListener((value) => {
      // React Native still delivers an event that was in flight when its listener was removed.
      if (subscriptions.has(subscription)) listener(value);
    });
    subscriptions.add(subscription);
    feed.startUpdates();

    return () => {
      subscription.remove();
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) feed.stopUpdates();
    };
  };
}
