import type { Frame as GifFrameInfo } from "omggif";

const MAX_LITERAL_BIT_COUNT = 8;
const MAX_CODE_COUNT = 4096;

/** Concatenates a frame's sub-blocks. Each starts with its length, and an empty one is the last. */
function readLzwData(bytes: Uint8Array, frame: GifFrameInfo): Uint8Array {
  const data = new Uint8Array(frame.data_length);
  let byteCount = 0;
  for (let offset = frame.data_offset + 1; bytes[offset] > 0; offset += bytes[offset] + 1) {
    data.set(bytes.subarray(offset + 1, offset + 1 + bytes[offset]), byteCount);
    byteCount += bytes[offset];
  }
  return data.subarray(0, byteCount);
}

/**
 * Returns true when a frame's LZW data uses only defined codes and covers all of its pixels.
 * omggif checks neither, and an undefined code can send its decoder into an infinite loop.
 */
export function hasValidLzwData(bytes: Uint8Array, frame: GifFrameInfo): boolean {
  const literalBitCount = bytes[frame.data_offset];
  if (literalBitCount < 1 || literalBitCount > MAX_LITERAL_BIT_COUNT) return false;

  const data = readLzwData(bytes, frame);
  const byteCount = data.length;
  const clearCode = 2 ** literalBitCount;
  const endCode = clearCode + 1;
  const sequenceLengths = new Uint16Array(MAX_CODE_COUNT).fill(1, 0, clearCode);
  let offset = 0;
  let unreadBits = 0;
  let unreadBitCount = 0;
  let codeBitCount = literalBitCount + 1;
  let nextCode = endCode + 1;
  let previousLength = 0;
  let remainingPixelCount = frame.width * frame.height;

  while (remainingPixelCount > 0) {
    // Codes are packed least significant bit first.
    while (unreadBitCount < codeBitCount) {
      if (offset === byteCount) return false;
      unreadBits |= data[offset++] << unreadBitCount;
      unreadBitCount += 8;
    }
    const codeRange = 1 << codeBitCount;
    const code = unreadBits & (codeRange - 1);
    unreadBits >>= codeBitCount;
    unreadBitCount -= codeBitCount;

    if (code === clearCode) {
      codeBitCount = literalBitCount + 1;
      nextCode = endCode + 1;
      previousLength = 0;
      continue;
    }
    // Each code after the first defines a new one: the previous sequence plus one pixel.
    if (previousLength > 0 && nextCode < MAX_CODE_COUNT) {
      sequenceLengths[nextCode++] = previousLength + 1;
      if (nextCode >= codeRange && codeRange < MAX_CODE_COUNT) codeBitCount++;
    }
    if (code === endCode || code >= nextCode) return false;

    previousLength = sequenceLengths[code];
    remainingPixelCount -= previousLength;
  }
  return true;
}
