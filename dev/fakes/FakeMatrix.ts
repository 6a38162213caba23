import { getFrameIndex } from "../../src/core/matrix/playback";
import type { MatrixDevice, MatrixLayer } from "../../src/core/platform/types/matrix";
import type { Listener, Unsubscribe } from "../../src/core/platform/types/subscription";
import type { Scheduler } from "../../src/core/platform/types/system";
import {
  createDeviceProfile,
  type DeviceProfile,
  type PhoneModel,
} from "../../src/models/DeviceProfile";
import type { EncodedClip } from "../../src/models/Matrix";
import { Emitter } from "./Emitter";

export interface MatrixOutput {
  clip: EncodedClip;
  layer: MatrixLayer;
}

export class FakeMatrix extends Emitter<DeviceProfile> implements MatrixDevice {
  /** Emits the arguments of every `showFrames` call. */
  readonly sentOutputs = new Emitter<MatrixOutput>();
  output: MatrixOutput | null = null;
  brightnessPercent = 100;
  isAvailable = true;

  constructor(
    private readonly model: PhoneModel,
    private readonly scheduler: Scheduler,
  ) {
    super();
  }

  getPhoneModel(): PhoneModel {
    return this.model;
  }

  async detectProfile(): Promise<DeviceProfile> {
    return createDeviceProfile(this.model, this.isAvailable);
  }

  subscribeToProfile(listener: Listener<DeviceProfile>): Unsubscribe {
    return this.subscribe(listener);
  }

  showFrames(clip: EncodedClip, layer: MatrixLayer): void {
    this.output = { clip, layer };
    this.sentOutputs.emitValue(this.output);
  }

  clearMatrix(): void {
    this.output = null;
  }

  setBrightness(percent: number): void {
    this.brightnessPercent = percent;
  }

  /** Makes the matrix service fail or return. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.emitValue(createDeviceProfile(this.model, isAvailable));
  }

  /** Returns the hex digits that the LEDs show now, or null while they are off. */
  getCurrentFrame(): string | null {
    if (!this.output || !this.isAvailable) return null;

    const { clip } = this.output;
    return clip.frames[getFrameIndex(clip, this.scheduler.getTimeMs())];
  }
}
