import { screen } from "@testing-library/react-native";

import { requestPermissionAtom } from "../../src/atoms/permissionAtoms";
import { PERMISSION_NAMES, type PermissionName } from "../../src/models/Permission";
import type { ToyId } from "../../src/models/ToyConfig";
import {
  EARBUDS_ALERT,
  HOME_NUMBER,
  listPlayedAnimations,
  startAlertDevice,
} from "../helpers/alerts";
import { importFile, listDrawings } from "../helpers/gallery";
import { createDrawingJson } from "../helpers/importFiles";
import {
  advanceAppTime,
  openApp,
  performAction,
  pressButton,
  pressRow,
} from "../helpers/renderApp";
import { pressTab } from "../helpers/tabs";
import type { TestDevice } from "../helpers/TestDevice";
import { MINUTE_MS } from "../helpers/time";

interface FeatureCheck {
  name: string;
  /** The row on Home that opens the feature, when it differs from `name`. */
  rowTitle?: string;
  isWorking: (device: TestDevice) => Promise<boolean>;
}

function hasText(text: string) {
  return screen.queryByText(text) !== null;
}

function createToyCheck(name: string, toyId: ToyId): FeatureCheck {
  return {
    name,
    async isWorking({ phone }) {
      await performAction(() => phone.toyHost.bindToy(toyId));
      return /[^0]/.test(phone.matrix.getCurrentFrame() ?? "");
    },
  };
}

const FEATURE_CHECKS: FeatureCheck[] = [
  {
    name: "Day ring",
    rowTitle: "Clock",
    async isWorking() {
      return hasText("51.51° N, 0.13° W");
    },
  },
  {
    name: "Music",
    async isWorking() {
      await advanceAppTime(200);
      return hasText("Moving to your music");
    },
  },
  createToyCheck("Charge", "charge"),
  createToyCheck("Pet", "pet"),
  createToyCheck("Badge", "badge"),
  createToyCheck("Canvas", "canvas"),
  {
    name: "Sand",
    async isWorking({ phone }) {
      await pressButton("Start");
      await performAction(() => phone.scheduler.skipTime(5 * MINUTE_MS));
      return phone.vibrator.vibrationCount === 1;
    },
  },
  {
    name: "Studio",
    async isWorking(device) {
      await importFile(device, "dot.json", createDrawingJson());
      return listDrawings(device).length === 1;
    },
  },
  {
    name: "Contact alerts",
    rowTitle: "Alerts",
    async isWorking(device) {
      await performAction(() => device.phone.calls.startIncomingCall(HOME_NUMBER));
      await performAction(() => device.phone.calls.endCall());
      return hasText("Plays when they call") && listPlayedAnimations(device).includes("bell");
    },
  },
  {
    name: "Device alerts",
    rowTitle: "Alerts",
    async isWorking(device) {
      await pressTab("Devices");
      await performAction(() =>
        device.phone.bluetooth.connectDevice(EARBUDS_ALERT.bluetoothAddress),
      );
      return hasText("Family car") && listPlayedAnimations(device).includes("headphones");
    },
  },
];

async function openAppWithDenial(deniedName: PermissionName) {
  const permissions = PERMISSION_NAMES.filter((name) => name !== deniedName);
  const device = await startAlertDevice({ permissions });
  device.screens.permissionAnswers[deniedName] = "denied";
  await device.engine.store.set(requestPermissionAtom, deniedName);
  await device.updateSettings("clock", { style: "dayRing", locationSource: "lastKnown" });
  await openApp(device);
  return device;
}

/** Uses every feature. Returns those that fail or that show "Permission needed". */
async function listAffectedFeatures(device: TestDevice) {
  const affectedFeatures = [];
  for (const { name, rowTitle = name, isWorking } of FEATURE_CHECKS) {
    await pressRow(rowTitle);
    const hasFailed = !(await isWorking(device));
    const hasNotice = hasText("Permission needed");
    if (hasFailed || hasNotice) affectedFeatures.push({ name, hasNotice });
    await pressButton("Back");
  }
  return affectedFeatures;
}

it.each([
  ["location", "Day ring"],
  ["microphone", "Music"],
  ["contacts", "Contact alerts"],
  ["phoneState", "Contact alerts"],
  ["callLog", "Contact alerts"],
  ["bluetooth", "Device alerts"],
] as const)("with %s denied, only %s needs a permission", async (deniedName, name) => {
  const device = await openAppWithDenial(deniedName);

  expect(await listAffectedFeatures(device)).toEqual([{ name, hasNotice: true }]);
});

it("with exactAlarm denied, every feature works", async () => {
  const device = await openAppWithDenial("exactAlarm");

  expect(await listAffectedFeatures(device)).toEqual([]);
});
