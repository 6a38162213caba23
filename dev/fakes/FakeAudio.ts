import type { AudioLevels, AudioSpectrum } from "../../src/core/platform/types/feeds";
import { SampleEmitter } from "./Emitter";
import type { FakePermissions } from "./FakePermissions";

const CAPTURE_INTERVAL_MS = 50;
const CAPTURE_SIZE = 1024;
const SAMPLE_RATE_HZ = 48_000;
const SWEEP_DURATION_MS = 4000;
const BEAT_DURATION_MS = 500;

type AudioSource = "silence" | "sweep" | "music";

/** A bell curve over log frequency, `widthOctaves` wide, that peaks at 1. */
function computePeak(frequencyHz: number, centerHz: number, widthOctaves: number): number {
  return Math.exp(-((Math.log2(frequencyHz / centerHz) / widthOctaves) ** 2));
}

function computeMagnitude(source: AudioSource, frequencyHz: number, timeMs: number): number {
  if (source === "silence") return 0;
  if (source === "sweep") {
    const sweepHz = 60 * 250 ** ((timeMs % SWEEP_DURATION_MS) / SWEEP_DURATION_MS);
    return 110 * computePeak(frequencyHz, sweepHz, 0.4);
  }

  const beat = timeMs / BEAT_DURATION_MS;
  const melodyHz = 330 * 2 ** (((Math.floor(beat * 2) * 7) % 5) / 2);
  const kick = 110 * (1 - (beat % 1)) ** 3 * computePeak(frequencyHz, 70, 1.3);
  const snare = 22 * (1 - ((beat / 2 + 0.5) % 1)) ** 6 * computePeak(frequencyHz, 2500, 1.6);
  const hiHat = 9 * (1 - ((beat * 2) % 1)) ** 2 * computePeak(frequencyHz, 10_000, 1);
  return kick + snare + hiHat + 45 * computePeak(frequencyHz, melodyHz, 0.7);
}

/** Emits FFT captures in the layout of Android's Visualizer. */
export class FakeAudio extends SampleEmitter<AudioSpectrum> implements AudioLevels {
  source: AudioSource = "sweep";
  /** Android may stop its callbacks during silence, instead of sending zeros. */
  isSuspended = false;

  constructor(private readonly permissions: FakePermissions) {
    super(CAPTURE_INTERVAL_MS);
  }

  override emitValue(spectrum: AudioSpectrum): void {
    if (!this.isSuspended) super.emitValue(spectrum);
  }

  protected createSample(): AudioSpectrum {
    const source = this.permissions.grantedNames.has("microphone") ? this.source : "silence";
    const timeMs = Date.now();
    const fft = new Int8Array(CAPTURE_SIZE);
    for (let bin = 1; bin < CAPTURE_SIZE / 2; bin++) {
      fft[2 * bin] = Math.min(
        computeMagnitude(source, (bin * SAMPLE_RATE_HZ) / CAPTURE_SIZE, timeMs),
        127,
      );
    }
    return { fft, sampleRateHz: SAMPLE_RATE_HZ };
  }
}
