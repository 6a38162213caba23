import { CONTACT_ALERT_PERMISSIONS } from "../../src/models/Permission";
import { listPlayedAnimations, ringPhone } from "../helpers/alerts";
import {
  closeApp,
  openApp,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../helpers/renderApp";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../helpers/time";

/** Gives Home the rocket and a 5-minute reminder, closes the app and misses a call from Home. */
async function missCallFromAddedContact() {
  const device = await renderApp({ permissions: CONTACT_ALERT_PERMISSIONS });
  await pressRow("Alerts");
  await pressButton("Add contact");
  await pressRow("Home");
  await pressRow("Animation");
  await pressByRole("radio", "Rocket");
  await pressByRole("radio", "5 min");
  await closeApp(device);

  await ringPhone(device);
  device.phone.calls.missCall();
  return device;
}

it("plays the contact's animation on the call and again 5 minutes after it is missed", async () => {
  const device = await missCallFromAddedContact();

  await advanceTime(5 * MINUTE_MS - 1000);
  expect(listPlayedAnimations(device)).toEqual(["rocket"]);

  await advanceTime(2000);
  expect(listPlayedAnimations(device)).toEqual(["rocket", "rocket"]);
});

it("plays the reminder when the engine restarts between the call and the reminder", async () => {
  const device = await missCallFromAddedContact();
  await advanceTime(MINUTE_MS);

  await device.killProcess();
  await advanceTime(5 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["rocket", "rocket"]);
});

it("repeats the reminder until the app is opened", async () => {
  const device = await missCallFromAddedContact();
  await advanceTime(11 * MINUTE_MS);

  await openApp(device);
  await closeApp(device);
  await advanceTime(HOUR_MS);

  expect(listPlayedAnimations(device)).toEqual(["rocket", "rocket", "rocket"]);
});
