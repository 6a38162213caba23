import type { Listener, Unsubscribe } from "./subscription";

export interface InputFile {
  uri: string;
  /** Display name, with its extension. */
  name: string;
  byteCount: number;
}

export interface OutputFile {
  /** A valid file name, with its extension and without a directory. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileService {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickFile(): Promise<InputFile | null>;
  /** Decodes the file as UTF-8. */
  readText(file: InputFile): Promise<string>;
  /** Reads at most `maxByteCount` bytes from the start of the file. */
  readBytes(file: InputFile, maxByteCount: number): Promise<Uint8Array>;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFile(file: OutputFile): Promise<void>;
  /** Asks where to save the file. Resolves to false when the user cancels. */
  saveFile(file: OutputFile): Promise<boolean>;
  /** Emits each file that another app sends, once, including one sent before the subscription. */
  subscribeToIncomingFiles(listener: Listener<InputFile>): Unsubscribe;
}

export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes per pixel, row by row, with straight alpha. */
  pixels: Uint8Array;
}

export interface ImageDecoder {
  /** Decodes a still, upright, with no side over `maxSideLength`. Rejects on an invalid image. */
  decodeImage(file: InputFile, maxSideLength: number): Promise<RgbaImage>;
}
