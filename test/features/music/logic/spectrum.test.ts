import {
  computeBandLevelsDb,
  computeBarHeights,
  updateReferenceDb,
} from "../../../../src/features/music/logic/spectrum";

function createTone(frequencyHz: number, { sampleRateHz = 48_000, parts = [100, 0] } = {}) {
  const fft = new Int8Array(1024);
  fft.set(parts, 2 * Math.round((frequencyHz * 1024) / sampleRateHz));
  return { fft, sampleRateHz };
}

describe("computeBandLevelsDb", () => {
  it("moves a tone up by one of 8 bands per octave", () => {
    const bandIndices = [60, 140, 280, 560, 1120, 2240, 4480, 8960].map((frequencyHz) =>
      computeBandLevelsDb(createTone(frequencyHz), 8).findIndex(Number.isFinite),
    );

    expect(bandIndices).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it.each([44_100, 96_000])("puts 1.2 kHz in band 4 at a sample rate of %d Hz", (sampleRateHz) => {
    expect(computeBandLevelsDb(createTone(1200, { sampleRateHz }), 8)[4]).toBe(40);
  });

  it("combines signed real and imaginary parts", () => {
    expect(computeBandLevelsDb(createTone(1200, { parts: [-60, -80] }), 8)[4]).toBe(40);
  });

  it.each([
    ["the DC and Nyquist terms", createTone(0, { parts: [100, 100] })],
    ["rounding noise", createTone(1200, { parts: [-1, 1] })],
  ])("treats %s as silence", (_description, spectrum) => {
    expect(Math.max(...computeBandLevelsDb(spectrum, 8))).toBe(-Infinity);
  });

  it.each([8000, 48_000, 192_000])("gives each of 12 bands a bin at %d Hz", (sampleRateHz) => {
    const levelsDb = computeBandLevelsDb({ fft: new Int8Array(1024).fill(9), sampleRateHz }, 12);

    expect(levelsDb.filter(Number.isFinite)).toHaveLength(12);
  });
});

describe("updateReferenceDb", () => {
  it.each([
    ["rises at once to the loudest band", 50, [30, 52], 52],
    ["falls by 5 dB a second", 1000, [20, 10], 35],
    ["stops falling at 24 dB", 60_000, [6, -Infinity], 24],
  ])("%s", (_description, elapsedMs, levelsDb, expectedDb) => {
    expect(updateReferenceDb(40, elapsedMs, levelsDb)).toBe(expectedDb);
  });
});

describe("computeBarHeights", () => {
  it("maps the reference level to 1 and silence to 0", () => {
    expect(computeBarHeights([40, -Infinity], 40, 3)).toEqual([1, 0]);
  });

  it.each([
    [1, 0.125],
    [3, 0.5],
    [5, 0.65],
  ])("at sensitivity %d maps -14 dB to %d", (sensitivity, expectedHeight) => {
    expect(computeBarHeights([26], 40, sensitivity)[0]).toBeCloseTo(expectedHeight);
  });
});
