import fc from "fast-check";

import { ATTITUDES } from "../../dev/fakes/FakeSensors";
import { SAMPLE_DEVICES } from "../../dev/sampleData/devices";
import {
  contactAlertsAtom,
  customBadgesAtom,
  deviceAlertsAtom,
  toyConfigsAtom,
} from "../../src/atoms/collectionAtoms";
import { deleteDrawingAtom, saveDrawingAtom } from "../../src/atoms/drawingAtoms";
import { setToyEnabled, toyIdSchema } from "../../src/models/ToyConfig";
import { createDrawing } from "../helpers/drawings";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../helpers/time";
import { setTimeZone } from "../helpers/timeZone";

const TOY_IDS = toyIdSchema.options;
const toyIdArbitrary = fc.constantFrom(...TOY_IDS);
const indexArbitrary = fc.nat(50);
const noArgument = fc.constant(null);

const KEY_FILTERS = {
  none: () => false,
  all: () => true,
  drawings: (key) => key.startsWith("drawing/"),
  alerts: (key) => key.endsWith("Alerts"),
  state: (key) => key.startsWith("state/"),
};
const keyFilterArbitrary = fc.constantFrom(...Object.keys(KEY_FILTERS));

function setOnEachItem(store, listAtom, patch) {
  return store.set(listAtom, (items) => items.map((item) => ({ ...item, ...patch })));
}

const REFERENCE_SETTERS = {
  canvas: ({ device }, id) => device.updateSettings("canvas", { drawingIds: [id] }),
  charge: ({ device }, id) => device.updateSettings("charge", { plugInAnimationId: id }),
  badge: ({ store }, id) => setOnEachItem(store, customBadgesAtom, { iconId: id }),
  contact: ({ store }, id) => setOnEachItem(store, contactAlertsAtom, { animationId: id }),
  device: ({ store }, id) => setOnEachItem(store, deviceAlertsAtom, { animationId: id }),
};

async function restartDevice(simulation, methodName) {
  const { device, allowedOneShots } = simulation;
  simulation.showToys([]);
  await advanceTime();
  const hadStorageFault = device.engine.storageLoader.needsRetry();
  // What was played is remembered only in storage, so a restart during a fault may forget it.
  if (hadStorageFault || device.phone.storage.shouldFailRead("state/")) {
    for (const kind of ["plugIn", "chargeDone", "sandDone", "reminder"]) allowedOneShots.add(kind);
  }
  await device[methodName]();
}

/** Each step pairs the arbitrary for its argument with the function that performs it. */
const STEPS = {
  bindToy: [
    fc.tuple(toyIdArbitrary, fc.boolean()),
    ({ device, phone }, [toyId, isAlwaysOn]) =>
      device.bindToy(toyId, {
        isAlwaysOn: isAlwaysOn || phone.matrix.getPhoneModel() === "phone4aPro",
      }),
  ],
  overlapBinding: [
    toyIdArbitrary,
    ({ phone }, toyId) => {
      phone.toyHost.sendEvent("toyBound", toyId);
      phone.toyHost.sendEvent("toyUnbound", toyId);
    },
  ],
  unbindToy: [noArgument, ({ phone }) => phone.toyHost.unbindToy()],
  pressRearButton: [
    fc.constantFrom("longPress", "touchDown"),
    ({ phone }, type) => phone.toyHost.sendEvent(type),
  ],
  rotatePhone: [
    fc.constantFrom(...Object.keys(ATTITUDES)),
    ({ phone }, name) => phone.sensors.rotatePhone(ATTITUDES[name], 0),
  ],
  shakePhone: [noArgument, ({ phone }) => phone.sensors.shakePhone()],
  flipHourglass: [
    noArgument,
    async (simulation) => {
      simulation.showToys(["sand"]);
      for (const attitude of [ATTITUDES.up, ATTITUDES.down]) {
        simulation.phone.sensors.rotatePhone(attitude, 0);
        await advanceTime(700);
      }
    },
  ],
  setBatteryLevel: [
    fc.integer({ min: 77, max: 83 }),
    ({ phone }, level) => phone.power.updateStatus({ level }),
  ],
  setPlugged: [
    fc.boolean(),
    ({ phone, allowedOneShots }, isPlugged) => {
      if (isPlugged && !phone.power.status.isPlugged) {
        allowedOneShots.add("plugIn").add("chargeDone");
      }
      phone.power.updateStatus({ isPlugged });
    },
  ],
  startCall: [
    fc.constantFrom("+442079460103", "020 7946 0107", "+447700900999", ""),
    ({ phone, allowedOneShots }, phoneNumber) => {
      allowedOneShots.add("call");
      phone.calls.startIncomingCall(phoneNumber);
    },
  ],
  finishCall: [
    fc.constantFrom("connectCall", "endCall", "missCall"),
    ({ phone }, methodName) => phone.calls[methodName](),
  ],
  connectDeviceTwice: [
    fc.constantFrom(...SAMPLE_DEVICES),
    ({ phone, allowedOneShots }, { address }) => {
      allowedOneShots.add("bluetooth");
      phone.bluetooth.connectDevice(address);
      phone.bluetooth.connectDevice(address);
    },
  ],
  disconnectDevice: [
    fc.constantFrom(...SAMPLE_DEVICES),
    ({ phone }, { address }) => phone.bluetooth.disconnectDevice(address),
  ],
  setLocked: [fc.boolean(), ({ phone }, isLocked) => phone.lockScreen.setLocked(isLocked)],
  openScreen: [
    fc.constantFrom(TOY_IDS, ...TOY_IDS.map((toyId) => [toyId])),
    (simulation, toyIds) => simulation.showToys(toyIds),
  ],
  sendToMatrix: [toyIdArbitrary, ({ device }, toyId) => device.engine.startTestPlayback({ toyId })],
  setToyEnabled: [
    fc.tuple(toyIdArbitrary, fc.boolean()),
    ({ store }, [toyId, isEnabled]) =>
      store.set(toyConfigsAtom, (configs) => setToyEnabled(configs, toyId, isEnabled)),
  ],
  saveDrawing: [
    fc.tuple(fc.boolean(), indexArbitrary, fc.constantFrom(13, 25)),
    async (simulation, [isEdit, index, size]) => {
      const drawing = createDrawing({ name: `Drawing ${simulation.createdDrawingCount++}`, size });
      if (isEdit) drawing.id = simulation.selectDrawingId(index) ?? drawing.id;
      if (await simulation.store.set(saveDrawingAtom, drawing)) {
        simulation.savedNamesById.set(drawing.id, drawing.name);
      }
    },
  ],
  referenceDrawing: [
    fc.tuple(fc.constantFrom(...Object.keys(REFERENCE_SETTERS)), indexArbitrary),
    async (simulation, [owner, index]) => {
      const drawingId = simulation.selectDrawingId(index);
      if (drawingId) await REFERENCE_SETTERS[owner](simulation, drawingId);
    },
  ],
  deleteDrawing: [
    indexArbitrary,
    async (simulation, index) => {
      const drawingId = simulation.selectDrawingId(index);
      if (drawingId && (await simulation.store.set(deleteDrawingAtom, drawingId))) {
        simulation.savedNamesById.delete(drawingId);
      }
    },
  ],
  advanceTime: [fc.nat(2500), (_simulation, durationMs) => advanceTime(durationMs)],
  skipTime: [
    fc.nat(20 * MINUTE_MS),
    ({ phone }, durationMs) => phone.scheduler.skipTime(durationMs),
  ],
  leavePhoneIdle: [
    noArgument,
    async (simulation) => {
      simulation.showToys([]);
      simulation.phone.toyHost.unbindToy();
      await advanceTime(11_000);
    },
  ],
  shiftClock: [
    fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }),
    ({ phone }, offsetMs) => phone.scheduler.shiftClock(offsetMs),
  ],
  changeTimeZone: [
    fc.constantFrom("Europe/London", "Pacific/Kiritimati", "America/St_Johns"),
    ({ phone }, timeZone) => {
      setTimeZone(timeZone);
      phone.scheduler.shiftClock(0);
    },
  ],
  restartDevice: [fc.constantFrom("restartProcess", "rebootPhone"), restartDevice],
  failStorage: [
    fc.tuple(fc.constantFrom("shouldFailRead", "shouldFailWrite"), keyFilterArbitrary),
    ({ phone }, [faultName, filterName]) =>
      Object.assign(phone.storage, { [faultName]: KEY_FILTERS[filterName] }),
  ],
  repairStorage: [
    noArgument,
    ({ phone }) =>
      Object.assign(phone.storage, {
        shouldFailRead: KEY_FILTERS.none,
        shouldFailWrite: KEY_FILTERS.none,
      }),
  ],
  setMatrixAvailable: [
    fc.boolean(),
    ({ phone }, isAvailable) => phone.matrix.setAvailable(isAvailable),
  ],
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [argumentArbitrary]]) =>
    fc.record({ name: fc.constant(name), argument: argumentArbitrary }),
  ),
);

export async function performStep(simulation, { name, argument }) {
  const [, runStep] = STEPS[name];
  await runStep(simulation, argument);
  await advanceTime(1);
}
