import { denyLocation, getDial, openDayRing, submitCoordinates } from "../helpers/clock";
import { createDeviceScenes, type Scene } from "../helpers/scenes";

const SKIES = [
  { name: "day", time: "2026-04-01T09:09Z", latitude: "51.51", is24HourClock: true },
  { name: "golden-hour", time: "2026-04-01T18:15Z", latitude: "51.51", is24HourClock: false },
  { name: "twilight", time: "2026-12-21T07:35Z", latitude: "51.51", is24HourClock: true },
  { name: "polar-day", time: "2026-06-21T23:30Z", latitude: "78.22", is24HourClock: true },
  { name: "polar-night", time: "2026-12-21T21:00Z", latitude: "78.22", is24HourClock: true },
];

export const scenes: Scene[] = [
  ...createDeviceScenes({ name: "clock", openScene: (preview) => preview.pressRow("Clock") }),
  ...createDeviceScenes({ name: "clock-day-ring", hasSampleData: true, openScene: openDayRing }),
  { name: "clock-no-location", openScene: openDayRing },
  {
    name: "clock-location-denied",
    async openScene(preview) {
      await openDayRing(preview);
      await denyLocation(preview);
    },
  },
  {
    name: "clock-last-known",
    hasSampleData: true,
    async openScene(preview) {
      await openDayRing(preview);
      await preview.selectOption("Last known");
      await preview.getText("Updates while this screen is open").waitFor();
    },
  },
  {
    name: "clock-coordinates-empty",
    async openScene(preview) {
      await openDayRing(preview);
      await preview.pressRow("Set location");
    },
  },
  {
    name: "clock-coordinates-invalid",
    async openScene(preview) {
      await openDayRing(preview);
      await submitCoordinates(preview, "48.85, 2.35", "200");
    },
  },
  ...SKIES.map(({ name, time, latitude, is24HourClock }): Scene => ({
    name: `clock-sky-${name}`,
    async openScene(preview) {
      await preview.page.clock.setSystemTime(time);
      await preview.reloadApp();
      await preview.setPanelSwitch("24-hour clock", is24HourClock);
      await openDayRing(preview);
      await submitCoordinates(preview, latitude, "-0.13");
      await getDial(preview).evaluate((element) => element.scrollIntoView({ block: "center" }));
    },
  })),
];
