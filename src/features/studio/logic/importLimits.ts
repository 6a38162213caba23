export const BYTES_PER_MEBIBYTE = 1024 * 1024;
export const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** In MiB. A still can be larger, because Android decodes it and JavaScript never reads it. */
export const MAX_FILE_SIZES = { drawing: 8, gif: 8, still: 64 } as const;

/** Bounds the longest pause of the UI, since a frame is decoded in one step. Allows 1920x1080. */
export const MAX_GIF_FRAME_MEGAPIXELS = 2.1;

/** The sum over all frames. A frame that stores only a changed rectangle counts only that. */
export const MAX_GIF_TOTAL_MEGAPIXELS = 50;

export const MAX_GIF_FRAME_COUNT = 2000;
