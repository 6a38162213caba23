import { encodeLevels } from "../../src/core/matrix/encodeClip";
import { getMatrixSize, hasLed } from "../../src/core/matrix/mask";

/** Brightness levels, or their hex digits. */
type FrameData = Uint8Array | string;

/** Returns the frame as rows of hex digits, with "." for off. */
export function formatRows(frame: FrameData) {
  const digits = typeof frame === "string" ? frame : encodeLevels(frame.slice());
  return digits.replace(/0/g, ".").match(new RegExp(`.{${getMatrixSize(digits.length)}}`, "g"));
}

export function listLitPixels(frame: FrameData) {
  return formatRows(frame).flatMap((row, y) =>
    [...row].flatMap((digit, x) => (digit === "." ? [] : [{ x, y, level: parseInt(digit, 16) }])),
  );
}

export function countPixelsOutsideMask(frame: FrameData) {
  const size = getMatrixSize(frame.length);
  return listLitPixels(frame).filter(({ x, y }) => !hasLed(size, x, y)).length;
}
