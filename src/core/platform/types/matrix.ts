import type { DeviceProfile, PhoneModel } from "../../../models/DeviceProfile";
import type { EncodedClip } from "../../../models/Matrix";
import type { ToyId } from "../../../models/ToyConfig";
import type { Listener, Unsubscribe } from "./subscription";

export type MatrixLayer =
  /** The bound toy, on the vendor's toy channel. A live toy holds a wake lock. */
  | { kind: "toy"; isLive: boolean }
  /** The app channel, plus the toy channel while a toy is bound. Ends natively at `endsAtMs`. */
  | { kind: "overlay"; endsAtMs: number };

/** No method throws or rejects: a hardware failure is reported as a profile in preview mode. */
export interface MatrixDevice {
  getPhoneModel(): PhoneModel;
  /** Asks the matrix service to answer, with a timeout. */
  detectProfile(): Promise<DeviceProfile>;
  /** Reports that the matrix service failed or returned. */
  subscribeToProfile(listener: Listener<DeviceProfile>): Unsubscribe;
  /** Replaces the current clip. A toy clip that replaces an overlay releases the app channel. */
  showFrames(clip: EncodedClip, layer: MatrixLayer): void;
  /** Stops playback and releases both channels. */
  clearMatrix(): void;
  /** Applies to the current frame and to all later frames. */
  setBrightness(percent: number): void;
}

export interface ToyHostEvent {
  type: "toyBound" | "toyUnbound" | "alwaysOnTick" | "longPress" | "touchDown" | "touchUp";
  toyId: ToyId;
}

export type ToyPickerKind = "live" | "alwaysOn";

export interface ToyHost {
  subscribe(listener: Listener<ToyHostEvent>): Unsubscribe;
  /** Adds the toy's service to the system's toy picker, or removes it. */
  setToyEnabled(toyId: ToyId, isEnabled: boolean): void;
  /** Opens the requested picker, or else the other one. Resolves to false when neither exists. */
  openToyPicker(kind: ToyPickerKind): Promise<boolean>;
  openSystemSettings(): void;
}
