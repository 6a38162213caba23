import { parseSpriteSheet } from "../../../../core/matrix/sprite";
import type { EyeSet } from "./types";

/** For size 25. */
export const LARGE_EYES: EyeSet = {
  closed: parseSpriteSheet(`
    ... ...
    333 333
    ... ...
  `),
  asleep: parseSpriteSheet(`
    ... ...
    ... ...
    333 333
  `),
  happy: parseSpriteSheet(`
    ... ...
    .3. .3.
    3.3 3.3
  `),
  bored: parseSpriteSheet(`
    ... ...
    333 333
    .33 .33
  `),
  squint: parseSpriteSheet(`
    33. .33
    ..3 3..
    33. .33
  `),
  dizzy: parseSpriteSheet(`
    3.3 3.3
    .3. .3.
    3.3 3.3
  `),
  wide: parseSpriteSheet(`
    333 333
    3.3 3.3
    333 333
  `),
};

/** For size 13, on a face with room for 2x2 pixels per eye. */
export const SMALL_EYES: EyeSet = {
  closed: parseSpriteSheet(`
    .. ..
    33 33
  `),
  asleep: parseSpriteSheet(`
    .. ..
    33 33
  `),
  happy: parseSpriteSheet(`
    33 33
    .. ..
  `),
  bored: parseSpriteSheet(`
    33 33
    3. .3
  `),
  squint: parseSpriteSheet(`
    .. ..
    33 33
  `),
  dizzy: parseSpriteSheet(`
    33 ..
    33 3.
  `),
  wide: parseSpriteSheet(`
    33 33
    33 33
  `),
};

/** For size 13, covering a 3x3 eyeball. */
export const ROUND_EYES: EyeSet = {
  closed: parseSpriteSheet(`
    222 222
    111 111
    222 222
  `),
  asleep: parseSpriteSheet(`
    222 222
    101 101
    333 333
  `),
  happy: parseSpriteSheet(`
    333 333
    303 303
    212 212
  `),
  bored: parseSpriteSheet(`
    111 111
    303 303
    333 333
  `),
  squint: parseSpriteSheet(`
    222 222
    300 003
    222 222
  `),
  dizzy: parseSpriteSheet(`
    313 313
    131 131
    313 313
  `),
  wide: parseSpriteSheet(`
    333 333
    303 303
    333 333
  `),
};

/** For size 13, on a face with one lit pixel outside each pupil. */
export const NARROW_EYES: EyeSet = {
  closed: parseSpriteSheet(`
    .. ..
    12 21
    .. ..
  `),
  asleep: parseSpriteSheet(`
    .. ..
    00 00
    .. ..
  `),
  happy: parseSpriteSheet(`
    .. ..
    02 20
    2. .2
  `),
  bored: parseSpriteSheet(`
    22 22
    01 10
    .. ..
  `),
  squint: parseSpriteSheet(`
    .. ..
    01 10
    .. ..
  `),
  dizzy: parseSpriteSheet(`
    .. ..
    0. ..
    0. .0
  `),
  wide: parseSpriteSheet(`
    .. ..
    0. .0
    0. .0
  `),
};
