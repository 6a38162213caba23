import { contactAlertsAtom } from "../../../../src/atoms/collectionAtoms";
import { callModule } from "../../../../src/features/alerts/logic/callModule";
import {
  HOME_ALERT,
  HOME_NUMBER,
  listPlayedAnimations,
  missCall,
  ringPhone,
  SCHOOL_ALERT,
  SCHOOL_NUMBER,
  startAlertDevice,
} from "../../../helpers/alerts";
import { createDrawing, storeDrawings } from "../../../helpers/drawings";
import { listLitPixels } from "../../../helpers/frames";
import { MINUTE_MS } from "../../../helpers/time";

it("plays the caller's animation from a cold start", async () => {
  const device = await startAlertDevice();
  await device.killProcess();

  await ringPhone(device, SCHOOL_NUMBER);

  expect(listPlayedAnimations(device)).toEqual(["rocket"]);
});

it("releases the matrix and the wake lock after 5 s", async () => {
  const device = await startAlertDevice();

  await ringPhone(device, HOME_NUMBER, 5000);

  expect(device.getActiveResources()).toEqual([]);
});

it.each(["+447700900999", ""])("plays nothing for the number %j", async (phoneNumber) => {
  const device = await startAlertDevice();

  await ringPhone(device, phoneNumber);

  expect(device.overlays).toEqual([]);
});

it("ignores a duplicate broadcast that reaches a new process", async () => {
  const device = await startAlertDevice();
  await ringPhone(device, HOME_NUMBER, 8000);
  await device.killProcess();

  await ringPhone(device);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("plays again when the contact calls straight back", async () => {
  const device = await startAlertDevice();
  await ringPhone(device);
  device.phone.calls.endCall();

  await ringPhone(device);

  expect(listPlayedAnimations(device)).toEqual(["bell", "bell"]);
});

it("plays the next call when the end of the previous one was never reported", async () => {
  const device = await startAlertDevice();
  await ringPhone(device, HOME_NUMBER, MINUTE_MS);

  await ringPhone(device);

  expect(listPlayedAnimations(device)).toEqual(["bell", "bell"]);
});

it.each([
  ["answered", "connectCall"],
  ["declined", "endCall"],
])("stops the animation when the call is %s", async (_case, methodName) => {
  const device = await startAlertDevice();
  await ringPhone(device, HOME_NUMBER, 1000);

  device.phone.calls[methodName]();

  expect(device.phone.matrix.output).toBeNull();
});

it("interrupts the bound toy, which then resumes", async () => {
  const device = await startAlertDevice();
  await device.bindToy("canvas");

  await ringPhone(device);

  expect(device.outputs.map((output) => output.layer.kind)).toEqual(["toy", "overlay", "toy"]);
});

it("plays a drawing at the size of the matrix", async () => {
  const drawing = createDrawing();
  const device = await startAlertDevice({
    model: "phone4aPro",
    contactAlerts: [{ ...HOME_ALERT, animationId: drawing.id }],
    preparePhone: (phone) => storeDrawings(phone, [drawing]),
  });

  await ringPhone(device, HOME_NUMBER, 1000);

  expect(listLitPixels(device.phone.matrix.getCurrentFrame())).toHaveLength(137);
});

it("plays the default animation when the drawing cannot be read", async () => {
  const device = await startAlertDevice({
    contactAlerts: [{ ...HOME_ALERT, animationId: createDrawing().id }],
  });

  await ringPhone(device);

  expect(listPlayedAnimations(device)).toEqual(["heart"]);
});

it("runs nothing for a call to a closed app on a phone without a matrix", async () => {
  const device = await startAlertDevice({ model: "other" });

  await ringPhone(device, HOME_NUMBER, 100);

  expect(device.getActiveResources()).toEqual([]);
});

it("stores one call per contact", async () => {
  const device = await startAlertDevice();

  for (let callIndex = 0; callIndex < 20; callIndex++) await missCall(device);

  expect(device.engine.getState(callModule).calls).toHaveLength(1);
});

it("drops the stored call of a removed alert at the next call", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await device.engine.store.set(contactAlertsAtom, () => [SCHOOL_ALERT]);

  await ringPhone(device, SCHOOL_NUMBER);

  expect(device.engine.getState(callModule).calls).toMatchObject([
    { contactAlertId: "school-alert" },
  ]);
});
