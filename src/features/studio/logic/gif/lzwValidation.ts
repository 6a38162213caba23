import type { Frame as GifFrameInfo } from "omggif";

const MAX_CODE_COUNT = 4096;
const MAX_LITERAL_BIT_COUNT = 8;
const END_OF_DATA = -1;

/**
 * Returns a function that reads the next code, least significant bit first, from the sub-blocks at
 * `startOffset`. Its `codeRange` is 2 to the power of the code's bit count.
 */
function createCodeReader(bytes: Uint8Array, startOffset: number) {
  let offset = startOffset;
  let blockEndOffset = startOffset;
  let buffer = 0;
  let bufferRange = 1;

  return (codeRange: number): number => {
    while (bufferRange < codeRange) {
      if (offset === blockEndOffset) {
        const blockLength = bytes[offset++];
        if (blockLength === 0) return END_OF_DATA;
        blockEndOffset = offset + blockLength;
      }
      buffer += bytes[offset++] * bufferRange;
      bufferRange *= 256;
    }
    const code = buffer % codeRange;
    buffer = (buffer - code) / codeRange;
    bufferRange /= codeRange;
    return code;
  };
}

/**
 * Returns true when a frame's LZW data uses only defined codes and covers all of its pixels.
 * omggif checks neither, and an undefined code can send its decoder into an infinite loop.
 */
export function hasValidLzwData(bytes: Uint8Array, frame: GifFrameInfo): boolean {
  const literalBitCount = bytes[frame.data_offset];
  if (literalBitCount < 1 || literalBitCount > MAX_LITERAL_BIT_COUNT) return false;

  const readCode = createCodeReader(bytes, frame.data_offset + 1);
  const clearCode = 2 ** literalBitCount;
  const endCode = clearCode + 1;
  const sequenceLengths = new Uint16Array(MAX_CODE_COUNT).fill(1, 0, clearCode);
  let codeRange = 2 * clearCode;
  let nextCode = endCode + 1;
  let previousLength = 0;
  let remainingPixelCount = frame.width * frame.height;

  while (remainingPixelCount > 0) {
    const code = readCode(codeRange);
    if (code === clearCode) {
      codeRange = 2 * clearCode;
      nextCode = endCode + 1;
      previousLength = 0;
      continue;
    }
    // Each code after the first defines a new one: the previous sequence plus one pixel.
    if (previousLength > 0 && nextCode < MAX_CODE_COUNT) {
      sequenceLengths[nextCode++] = previousLength + 1;
      if (nextCode >= codeRange && codeRange < MAX_CODE_COUNT) codeRange *= 2;
    }
    if (code === END_OF_DATA || code === endCode || code >= nextCode) return false;

    previousLength = sequenceLengths[code];
    remainingPixelCount -= previousLength;
  }
  return true;
}
