import { MotionDetector } from "../core/motion/MotionDetector";
import type { DeviceServices } from "../core/platform/types/services";
import type { Listener, Unsubscribe } from "../core/platform/types/subscription";
import type { FeedEvent, FeedName } from "./events";

function subscribeToFeed(
  name: FeedName,
  services: DeviceServices,
  emitEvent: Listener<FeedEvent>,
): Unsubscribe {
  switch (name) {
    case "power": {
      let readingCount = 0;
      return services.power.subscribe((status) => {
        readingCount++;
        emitEvent({ type: "powerStatus", status, isInitial: readingCount === 1 });
      });
    }
    case "audio":
      return services.audio.subscribe((spectrum) => emitEvent({ type: "audioSpectrum", spectrum }));
    case "unlock":
      return services.lockScreen.subscribeToUnlock(() => emitEvent({ type: "deviceUnlocked" }));
    case "motion": {
      // A detector per subscription, so that motion before it never completes a gesture.
      const detector = new MotionDetector();
      return services.sensors.subscribe((sample) => {
        for (const event of detector.processSample(sample)) emitEvent(event);
      });
    }
  }
}

/** The feeds that one module is subscribed to. */
export class FeedSubscriptions {
  private readonly subscriptions = new Map<FeedName, Unsubscribe>();

  constructor(
    private readonly services: DeviceServices,
    private readonly onEvent: Listener<FeedEvent>,
  ) {}

  setRequiredFeeds(names: FeedName[]): void {
    for (const [name, unsubscribe] of this.subscriptions) {
      if (names.includes(name)) continue;
      unsubscribe();
      this.subscriptions.delete(name);
    }
    for (const name of names) {
      if (this.subscriptions.has(name)) continue;
      this.subscriptions.set(name, subscribeToFeed(name, this.services, this.onEvent));
    }
  }
}
