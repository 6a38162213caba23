import type {
  FileService,
  ImageDecoder,
  InputFile,
  OutputFile,
  RgbaImage,
} from "../../src/core/platform/types/files";
import type { Listener, Unsubscribe } from "../../src/core/platform/types/subscription";
import { Emitter } from "./Emitter";

/** Files in memory. It records what the app shares and saves. */
export class FakeFiles extends Emitter<InputFile> implements FileService {
  /** What the picker returns; null is a cancelled picker. */
  pickedFile: InputFile | null = null;
  isSaveCancelled = false;
  readonly sharedFiles: OutputFile[] = [];
  readonly savedFiles: OutputFile[] = [];
  private readonly bytesByUri = new Map<string, Uint8Array>();
  private readonly undeliveredFiles: InputFile[] = [];

  createFile(name: string, content: string | Uint8Array): InputFile {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    const uri = `memory:${this.bytesByUri.size}`;
    this.bytesByUri.set(uri, bytes);
    return { uri, name, byteCount: bytes.length };
  }

  /** "Share to Dotling" or "Open with Dotling" in another app. */
  receiveFile(file: InputFile): void {
    if (this.listenerCount > 0) this.emitValue(file);
    else this.undeliveredFiles.push(file);
  }

  async pickFile(): Promise<InputFile | null> {
    return this.pickedFile;
  }

  async readText(file: InputFile): Promise<string> {
    // Android's decoder retains a byte-order mark.
    return new TextDecoder("utf-8", { ignoreBOM: true }).decode(
      await this.readBytes(file, file.byteCount),
    );
  }

  async readBytes(file: InputFile, maxByteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = this.bytesByUri.get(file.uri);
    if (!bytes) throw new Error(`No file has uri "${file.uri}"`);
    return new Uint8Array(bytes.subarray(0, maxByteCount));
  }

  async shareFile(file: OutputFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async saveFile(file: OutputFile): Promise<boolean> {
    if (!this.isSaveCancelled) this.savedFiles.push(file);
    return !this.isSaveCancelled;
  }

  subscribeToIncomingFiles(listener: Listener<InputFile>): Unsubscribe {
    for (const file of this.undeliveredFiles.splice(0)) listener(file);
    return this.subscribe(listener);
  }
}

/** Returns the image that was registered for a file, and rejects any other file. */
export class FakeImageDecoder implements ImageDecoder {
  readonly imagesByUri = new Map<string, RgbaImage>();

  async decodeImage(file: InputFile): Promise<RgbaImage> {
    const image = this.imagesByUri.get(file.uri);
    if (!image) throw new Error(`No image is registered for uri "${file.uri}"`);
    return image;
  }
}
