import { install as installFakeTimers } from "@sinonjs/fake-timers";

import { createFakePhone } from "../../../dev/fakes/createFakePhone";
import { ATTITUDES } from "../../../dev/fakes/FakeSensors";
import { ScriptedSystemScreens } from "../../../dev/fakes/SystemScreens";
import { TOYS } from "../../../src/app/toys";
import { customBadgesAtom, toyConfigsAtom } from "../../../src/atoms/collectionAtoms";
import { interpolateLinear } from "../../../src/core/math";
import { encodeClip } from "../../../src/core/matrix/encodeClip";
import { LED_INDICES } from "../../../src/core/matrix/mask";
import { findPosterFrameIndex } from "../../../src/core/matrix/playback";
import { createEngine } from "../../../src/engine/createEngine";
import type { Toy } from "../../../src/engine/types";
import { type Clip, MAX_LEVEL } from "../../../src/models/Matrix";
import { patchToySettings } from "../../../src/models/ToyConfig";
import { createBlackDisc, encodeImage, type RoundedSquare } from "./ledImage";

/** The vendor's specification for a picker image. Lengths are in pixels. */
const PICKER_IMAGE = { discDiameter: 512, gridLength: 440, ledLength: 13.05, unlitGray: 0x1c };
const MATRIX_SIZE = 25;

/** The capture is at 10:09:35, when the three clock hands are apart and the sand has partly run. */
const START_TIME = new Date(2026, 5, 21, 10, 7, 34);
const SETTLE_DURATION_MS = 1000;
const RUN_DURATION_MS = 120_000;

/** Every preset scrolls, so a still of one would cut its text. */
const SHORT_BADGE = { id: "short", text: "BRB", iconId: "coffee" };

/** Runs the toy's preview on a fake Phone (3) that is turned upright, and returns its last clip. */
async function recordClip(toy: Toy): Promise<Clip> {
  const clock = installFakeTimers({
    now: START_TIME,
    toFake: ["Date", "setTimeout", "clearTimeout", "setInterval", "clearInterval"],
  });
  const phone = createFakePhone("phone3", new ScriptedSystemScreens());
  phone.sensors.rotatePhone(ATTITUDES.down, 0);

  const clips: Clip[] = [];
  const engine = createEngine(phone, { toys: [toy], alerts: [] });
  await engine.store.set(customBadgesAtom, () => [SHORT_BADGE]);
  await engine.store.set(toyConfigsAtom, (configs) =>
    patchToySettings(configs, "badge", { selectedBadgeId: SHORT_BADGE.id }),
  );
  engine.watchToy({ toyId: toy.id, isToyScreen: true, onClip: (clip) => clips.push(clip) });
  await clock.tickAsync(SETTLE_DURATION_MS);
  phone.sensors.rotatePhone(ATTITUDES.up);
  await clock.tickAsync(RUN_DURATION_MS);
  clock.uninstall();
  return clips[clips.length - 1];
}

function encodePickerImage(levels: Uint8Array): Buffer {
  const { discDiameter, gridLength, ledLength, unlitGray } = PICKER_IMAGE;
  const pitch = (gridLength - ledLength) / (MATRIX_SIZE - 1);
  const centerIndex = (MATRIX_SIZE - 1) / 2;
  const leds = LED_INDICES[MATRIX_SIZE].map((pixelIndex): RoundedSquare => {
    const gray = interpolateLinear(unlitGray, 255, levels[pixelIndex] / MAX_LEVEL);
    return {
      x: ((pixelIndex % MATRIX_SIZE) - centerIndex) * pitch,
      y: (Math.floor(pixelIndex / MATRIX_SIZE) - centerIndex) * pitch,
      sideLength: ledLength,
      cornerRadius: 0,
      color: [gray, gray, gray, 255],
    };
  });
  return encodeImage(discDiameter, [createBlackDisc(discDiameter), ...leds]);
}

/** Returns each toy's PNG by its resource name. */
export async function renderPickerImages(): Promise<Record<string, Buffer>> {
  const images: Record<string, Buffer> = {};
  for (const toy of TOYS) {
    const clip = await recordClip(toy);
    // Canvas starts on an unfinished drawing.
    const frameIndex = toy.id === "canvas" ? findPosterFrameIndex(encodeClip(clip).frames) : 0;
    images[`toy_${toy.id}`] = encodePickerImage(clip.frames[frameIndex].levels);
  }
  return images;
}
