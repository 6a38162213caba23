/** A frame as a file holds it, before validation. */
export interface RawFrame {
  /** Brightness, 0-255, of the LEDs or of the full square, row by row. */
  values: unknown[];
  durationMs: number;
}

/** What the reader of each file format extracts. */
export interface RawDrawing {
  frames: RawFrame[];
  meta?: unknown;
}
