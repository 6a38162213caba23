import {
  createFakePhone,
  type FakePhone,
  killProcess,
  listActiveResources,
} from "../../dev/fakes/createFakePhone";
import type { MatrixOutput } from "../../dev/fakes/FakeMatrix";
import { ScriptedSystemScreens } from "../../dev/fakes/SystemScreens";
import { startEngine } from "../../src/app/startEngine";
import { toyConfigsAtom } from "../../src/atoms/collectionAtoms";
import { createEngine } from "../../src/engine/createEngine";
import type { Engine, EngineModules } from "../../src/engine/Engine";
import type { PhoneModel } from "../../src/models/DeviceProfile";
import type { PermissionName } from "../../src/models/Permission";
import { patchToySettings, type ToyId, type ToySettings } from "../../src/models/ToyConfig";
import { advanceTime } from "./time";

export interface TestDeviceOptions {
  model?: PhoneModel;
  permissions?: readonly PermissionName[];
  /** Replaces the app's toys and alerts. */
  modules?: EngineModules;
  /** Runs before the engine starts. */
  preparePhone?: (phone: FakePhone) => unknown;
}

/** A fake phone that runs the real engine, and restarts it for an event as Android does. */
export class TestDevice {
  readonly screens = new ScriptedSystemScreens();
  readonly phone: FakePhone;
  /** Every clip that was sent to the matrix. */
  readonly outputs: MatrixOutput[] = [];
  private runningEngine: Engine | null = null;

  constructor(private readonly options: TestDeviceOptions) {
    this.phone = createFakePhone(options.model ?? "phone3", this.screens);
    options.permissions?.forEach((name) => this.phone.permissions.setGranted(name, true));
    this.phone.matrix.sentOutputs.subscribe((output) => this.outputs.push(output));
    this.phone.eventQueue.processStartRequests.subscribe(() => this.startProcess());
  }

  get engine() {
    if (!this.runningEngine) throw new Error("The process is not running");
    return this.runningEngine;
  }

  /** The outputs on the app channel: one-shots and "Send to back". */
  get overlays() {
    return this.outputs.filter((output) => output.layer.kind === "overlay");
  }

  startProcess() {
    const { modules } = this.options;
    this.runningEngine ??= modules ? createEngine(this.phone, modules) : startEngine(this.phone);
  }

  async killProcess() {
    await advanceTime();
    killProcess(this.phone);
    this.runningEngine = null;
  }

  async restartProcess() {
    await this.killProcess();
    this.startProcess();
    await advanceTime();
  }

  async rebootPhone() {
    await this.killProcess();
    this.phone.scheduler.clearAlarm();
    await advanceTime();
  }

  async bindToy(toyId: ToyId, { isAlwaysOn = this.phone.toyHost.isAlwaysOn } = {}) {
    this.phone.toyHost.isAlwaysOn = isAlwaysOn;
    this.phone.toyHost.bindToy(toyId);
    await advanceTime();
  }

  getSettings<Id extends ToyId>(toyId: Id): ToySettings<Id> {
    return this.engine.store.get(toyConfigsAtom)[toyId].settings;
  }

  async updateSettings<Id extends ToyId>(toyId: Id, patch: Partial<ToySettings<Id>>) {
    await this.engine.store.set(toyConfigsAtom, (configs) =>
      patchToySettings(configs, toyId, patch),
    );
  }

  getActiveResources() {
    return listActiveResources(this.phone);
  }
}

/** Starts the engine with no React tree. */
export async function startDevice(options: TestDeviceOptions = {}) {
  const device = new TestDevice(options);
  await options.preparePhone?.(device.phone);
  device.startProcess();
  await advanceTime();
  return device;
}
