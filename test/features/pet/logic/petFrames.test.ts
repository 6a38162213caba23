import { getTotalDurationMs } from "../../../../src/core/matrix/clip";
import {
  getKeyframes,
  renderPetAnimation,
  renderPetStill,
} from "../../../../src/features/pet/logic/petFrames";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { PET_SPECIES } from "../../../../src/models/toys/PetSettings";
import { countPixelsOutsideMask } from "../../../helpers/frames";
import { encodeFrames, MOODS, REACTIONS } from "../petAnimations";

it("gives each of the six species its own trick", () => {
  const tricks = PET_SPECIES.map((species) => JSON.stringify(getKeyframes(species, "trick")));

  expect(new Set(tricks).size).toBe(6);
});

describe.each(PET_SPECIES)("%s", (species) => {
  it("ends every reaction within 5 s", () => {
    const durationsMs = REACTIONS.map((name) => getTotalDurationMs(getKeyframes(species, name)));

    expect(Math.max(...durationsMs)).toBeLessThanOrEqual(5000);
  });

  describe.each(MATRIX_SIZES)("at size %i", (size) => {
    const animations = [...MOODS, ...REACTIONS].map((name) =>
      encodeFrames(renderPetAnimation(species, size, name)),
    );

    it("has eight distinct animations", () => {
      expect(new Set(animations.map((frames) => frames.join())).size).toBe(8);
    });

    it("has at least five distinct frames in every animation", () => {
      expect(Math.min(...animations.map((frames) => new Set(frames).size))).toBeGreaterThanOrEqual(
        5,
      );
    });

    it("has a distinct still for each mood", () => {
      const stills = MOODS.map((mood) => renderPetStill(species, size, mood));

      expect(new Set(encodeFrames(stills)).size).toBe(3);
    });

    it("blinks visibly while idle", () => {
      const [idleFrames] = animations;
      const blinkIndex = getKeyframes(species, "happy").findIndex(({ eyes }) => eyes === "closed");

      expect(blinkIndex).toBeGreaterThan(0);
      expect(idleFrames[blinkIndex]).not.toBe(idleFrames[0]);
    });

    it("lights no pixel outside the mask", () => {
      expect(animations.flat().filter((frame) => countPixelsOutsideMask(frame) > 0)).toEqual([]);
    });
  });
});
