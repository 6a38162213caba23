type DrawingFileErrorCode =
  | "emptyFile"
  | "fileTooLarge"
  | "unknownFormat"
  | "invalidJson"
  | "backupFile"
  | "lottieFile"
  | "unsupportedVersion"
  | "noFrames"
  | "invalidFrameSize"
  | "mixedFrameSizes"
  | "invalidBrightness"
  | "invalidImage"
  | "gifFrameTooLarge"
  | "gifTooManyFrames"
  | "gifTooManyPixels";

/** The numbers that the user's message for a code contains. */
interface DrawingFileErrorDetails {
  /** Counts from 1. */
  frameNumber?: number;
  actual?: number;
  limit?: number;
}

/** A file that cannot be imported. `message` is for developers; the UI translates `code`. */
export class DrawingFileError extends Error {
  override readonly name = "DrawingFileError";

  constructor(
    readonly code: DrawingFileErrorCode,
    message: string,
    readonly details: DrawingFileErrorDetails = {},
  ) {
    super(message);
  }
}

/** Throws when `value` exceeds `limit`. */
export function checkLimit(
  code: DrawingFileErrorCode,
  value: number,
  limit: number,
  unit: string,
): void {
  if (value <= limit) return;

  // Rounded up, so that a message never shows two equal numbers.
  const actual = Math.ceil(value * 10) / 10;
  const message = `The file has ${actual} ${unit}; expected at most ${limit}`;
  throw new DrawingFileError(code, message, { actual, limit });
}
