import type { Vibrator } from "../../src/core/platform/types/system";

export class FakeVibrator implements Vibrator {
  vibrationCount = 0;

  vibrateDevice(): void {
    this.vibrationCount++;
  }
}
