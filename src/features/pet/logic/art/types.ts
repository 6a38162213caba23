import type { Sprite } from "../../../../core/matrix/sprite";
import type { MatrixSize } from "../../../../models/Matrix";

/** Alternative sprites that share one position. */
export interface PlacedSheet {
  left: number;
  top: number;
  sprites: readonly Sprite[];
}

/** Drawn in front of the pet, unaffected by its offsets and brightness. */
export type Overlay = Record<MatrixSize, PlacedSheet>;

type Expression = "closed" | "asleep" | "happy" | "bored" | "squint" | "dizzy" | "wide";

/** The left and the right eye of each expression. */
export type EyeSet = Record<Expression, readonly Sprite[]>;

/** One species at one size. */
export interface Figure {
  /** Without eyes: at rest, then with its limbs raised. */
  body: PlacedSheet;
  /** Open, then flat. Each covers the body's resting mouth. */
  mouth: PlacedSheet;
  eyes: {
    /** The position of the left eye. The right eye's position is its reflection. */
    left: number;
    top: number;
    /** The left and the right eye. */
    open: readonly Sprite[];
    expressions: EyeSet;
    /** True when the eyes are drawn in their own shades. Otherwise they are cut out of the face. */
    isLit?: boolean;
  };
  /** `squash` and `lean` move the rows above this one, so that the face keeps its shape. */
  pivotRow: number;
}

/** One frame of a pet. Distances are in pixels at size 25, and are halved at size 13. */
export interface Keyframe {
  durationMs: number;
  /** Open when omitted. */
  eyes?: Expression;
  /** The horizontal offset of the eyes. */
  gaze?: number;
  mouth?: "open" | "flat";
  hasRaisedLimbs?: boolean;
  x?: number;
  y?: number;
  /** How far the upper body moves down. A negative value stretches it. */
  squash?: number;
  /** How far the upper body moves to the right. */
  lean?: number;
  /** 0-1. */
  brightness?: number;
  overlay?: Overlay;
  overlayIndex?: number;
}

export interface SpeciesArt {
  figures: Record<MatrixSize, Figure>;
  /** The move that only this species has. It starts and ends near the resting pose. */
  trick: readonly Keyframe[];
}
