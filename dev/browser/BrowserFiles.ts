import type {
  ImageDecoder,
  InputFile,
  OutputFile,
  RgbaImage,
} from "../../src/core/platform/types/files";
import { FakeFiles } from "../fakes/FakeFiles";

function selectUpload(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

function downloadFile({ name, mimeType, content }: OutputFile): void {
  const part = typeof content === "string" ? content : new Uint8Array(content);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picking uploads a real file; sharing and saving download one; the browser decodes images. */
export class BrowserFiles extends FakeFiles implements ImageDecoder {
  override async pickFile(): Promise<InputFile | null> {
    const upload = await selectUpload();
    return upload ? this.createFile(upload.name, new Uint8Array(await upload.arrayBuffer())) : null;
  }

  override async shareFile(file: OutputFile): Promise<void> {
    downloadFile(file);
  }

  override async saveFile(file: OutputFile): Promise<boolean> {
    downloadFile(file);
    return true;
  }

  async decodeImage(file: InputFile, maxSideLength: number): Promise<RgbaImage> {
    const bitmap = await createImageBitmap(new Blob([await this.readBytes(file, file.byteCount)]));
    const scale = Math.min(maxSideLength / Math.max(bitmap.width, bitmap.height), 1);
    const width = Math.max(Math.round(bitmap.width * scale), 1);
    const height = Math.max(Math.round(bitmap.height * scale), 1);
    const context = new OffscreenCanvas(width, height).getContext("2d");
    if (!context) throw new Error("OffscreenCanvas has no 2d context");

    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    return {
      width,
      height,
      pixels: new Uint8Array(context.getImageData(0, 0, width, height).data),
    };
  }
}
