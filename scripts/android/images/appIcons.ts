import { parseSprite } from "../../../src/core/matrix/sprite";
import { type Color, createBlackDisc, encodeImage, type RoundedSquare } from "./ledImage";

/** The density of drawable-xxxhdpi. */
const PIXELS_PER_DP = 4;

/** Every launcher mask keeps the central circle of 66 dp, which the creature fits at this pitch. */
const LAUNCHER = { sideLengthDp: 108, pitchDp: 4 };
const SPLASH = { sideLengthDp: 288, discDiameterDp: 176, pitchDp: 10 };

/** "w" is white and "a" is the accent colour. */
const CREATURE = parseSprite(`
  ......aa...
  .....a.....
  ...wwwww...
  ..wwwwwww..
  .wwwwwwwww.
  www.www.www
  www.www.www
  waawwwwwaaw
  wwww...wwww
  wwwww.wwwww
  .wwwwwwwww.
  ..ww...ww..
`);

const WHITE: Color = [255, 255, 255, 255];
const COLOR_PALETTE: Record<string, Color> = { w: WHITE, a: [255, 138, 76, 255] };

/** The system tints a monochrome icon and uses only its alpha. */
const MONOCHROME_PALETTE: Record<string, Color> = { w: WHITE, a: WHITE };

function listLeds(pitchDp: number, palette: Record<string, Color>): RoundedSquare[] {
  const pitch = pitchDp * PIXELS_PER_DP;
  return CREATURE.rows.flatMap((row, rowIndex) =>
    Array.from(row).flatMap((symbol, columnIndex) =>
      symbol in palette
        ? {
            x: (columnIndex - (CREATURE.width - 1) / 2) * pitch,
            // Half a row above the centre, because the antenna weighs less than the body.
            y: (rowIndex - CREATURE.height / 2) * pitch,
            sideLength: 0.9 * pitch,
            cornerRadius: 0.22 * pitch,
            color: palette[symbol],
          }
        : [],
    ),
  );
}

/** Returns each PNG by its resource name. */
export function renderAppIcons(): Record<string, Buffer> {
  const launcherLength = LAUNCHER.sideLengthDp * PIXELS_PER_DP;
  return {
    launcher_foreground: encodeImage(launcherLength, listLeds(LAUNCHER.pitchDp, COLOR_PALETTE)),
    launcher_monochrome: encodeImage(launcherLength, listLeds(LAUNCHER.pitchDp, MONOCHROME_PALETTE)),
    splash_icon: encodeImage(SPLASH.sideLengthDp * PIXELS_PER_DP, [
      createBlackDisc(SPLASH.discDiameterDp * PIXELS_PER_DP),
      ...listLeds(SPLASH.pitchDp, COLOR_PALETTE),
    ]),
  };
}
