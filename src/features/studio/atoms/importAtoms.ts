import { atom } from "jotai/vanilla";

import type { InputFile } from "../../../core/platform/types/files";
import type { ImageFrame } from "../logic/image/types";

export interface ImportRequest {
  /** Increases with each request, so that a new file starts from a fresh state. */
  id: number;
  file: InputFile;
  origin: "picker" | "otherApp";
}

export interface DecodedImage {
  requestId: number;
  name: string;
  frames: ImageFrame[];
}

const requestCountAtom = atom(0);

/** The file that is being imported. A new request replaces an unfinished one. */
export const importRequestAtom = atom<ImportRequest | null>(null);

export const startImportAtom = atom(
  null,
  (get, set, file: InputFile, origin: ImportRequest["origin"]) => {
    set(requestCountAtom, (count) => count + 1);
    set(importRequestAtom, { id: get(requestCountAtom), file, origin });
  },
);

/** The input of the conversion screen. Pixel buffers are not valid route parameters. */
export const decodedImageAtom = atom<DecodedImage | null>(null);
