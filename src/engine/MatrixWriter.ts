import { isShallowEqual } from "../core/isShallowEqual";
import { encodeClip, isSameClip } from "../core/matrix/encodeClip";
import type { MatrixDevice, MatrixLayer } from "../core/platform/types/matrix";
import type { EncodedClip } from "../models/Matrix";
import type { Output } from "./selectOutput";

/** Sends only changes to the matrix, and nothing on a phone model that has none. */
export class MatrixWriter {
  private readonly hasMatrix: boolean;
  private sentOutput: { clip: EncodedClip; layer: MatrixLayer } | null = null;
  private sentBrightnessPercent: number | null = null;

  constructor(private readonly matrix: MatrixDevice) {
    this.hasMatrix = matrix.getPhoneModel() !== "other";
  }

  writeOutput(output: Output | null, brightnessPercent: number): void {
    if (!this.hasMatrix) return;

    if (!output) {
      if (this.sentOutput) this.matrix.clearMatrix();
      this.sentOutput = null;
      return;
    }

    if (brightnessPercent !== this.sentBrightnessPercent) {
      this.sentBrightnessPercent = brightnessPercent;
      this.matrix.setBrightness(brightnessPercent);
    }

    const clip = encodeClip(output.clip);
    const sent = this.sentOutput;
    if (sent && isSameClip(sent.clip, clip) && isShallowEqual(sent.layer, output.layer)) return;

    this.sentOutput = { clip, layer: output.layer };
    this.matrix.showFrames(clip, output.layer);
  }
}
