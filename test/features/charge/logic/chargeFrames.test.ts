import { encodeLevels } from "../../../../src/core/matrix/encodeClip";
import {
  renderGaugeAnimation,
  renderGaugeStill,
} from "../../../../src/features/charge/logic/chargeFrames";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { CHARGE_STYLES } from "../../../../src/models/toys/ChargeSettings";
import { countPixelsOutsideMask } from "../../../helpers/frames";

const ANIMATION_NAMES = ["charging", "plugIn", "done"];

/** Counts the pixels that differ by at least one shade. */
function countVisibleDifferences(first, second) {
  return first.filter((level, index) => Math.abs(level - second[index]) >= 5).length;
}

describe.each(CHARGE_STYLES)("the %s style", (style) => {
  it("differs visibly at every 10% at size 25", () => {
    const renderLevels = (level) =>
      renderGaugeStill({ style, size: 25, level }, false).frames[0].levels;

    const differences = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100].map((level) =>
      countVisibleDifferences(renderLevels(level - 10), renderLevels(level)),
    );

    expect(Math.min(...differences)).toBeGreaterThanOrEqual(8);
  });

  describe.each(MATRIX_SIZES)("at size %i", (size) => {
    const renderAnimation = (name) => renderGaugeAnimation({ style, size, level: 65 }, name);

    it.each(ANIMATION_NAMES)("has a moving %s animation", (name) => {
      const distinctFrames = new Set(
        renderAnimation(name).map(({ levels }) => encodeLevels(levels)),
      );

      expect(distinctFrames.size).toBeGreaterThan(1);
    });

    it("lights no cell outside the mask", () => {
      const frames = ANIMATION_NAMES.flatMap(renderAnimation);

      expect(frames.filter(({ levels }) => countPixelsOutsideMask(levels) > 0)).toEqual([]);
    });
  });
});
