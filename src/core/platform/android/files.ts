import { errorCodes, isErrorWithCode, pick, saveDocuments } from "@react-native-documents/picker";
import { fromByteArray, toByteArray } from "base64-js";
import { CachesDirectoryPath, unlink, writeFile } from "react-native-fs";
import Share from "react-native-share";

import NativeFiles from "../native/NativeFiles";
import NativeImageDecoder from "../native/NativeImageDecoder";
import type { FileService, ImageDecoder, InputFile, OutputFile } from "../types/files";
import { createIncomingFileFeed, createInputFile } from "./incomingFiles";

const TEMPORARY_FILE_NAME = "save.tmp";

/** Returns the file's URI. `name` is percent-encoded in it, so "#", "?" and "%" stay text. */
async function writeCacheFile(name: string, content: OutputFile["content"]): Promise<string> {
  const uri = `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`;
  if (typeof content === "string") await NativeFiles.writeText(uri, content);
  else await writeFile(uri, fromByteArray(content), "base64");
  return uri;
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** A double tap makes a second call while the picker is open. */
function ignoreConcurrentCall(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.IN_PROGRESS) return null;
  throw error;
}

async function pickFile(): Promise<InputFile | null> {
  const results = await pick().catch(ignoreCancellation).catch(ignoreConcurrentCall);
  return results && createInputFile(results[0].uri);
}

async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  // The receiving app reads the file after the sheet has closed, so it stays in the cache.
  const url = await writeCacheFile(name, content);
  await Share.open({ url, type: mimeType, failOnCancel: false });
}

async function saveFile({ name, mimeType, content }: OutputFile): Promise<boolean> {
  const uri = await writeCacheFile(TEMPORARY_FILE_NAME, content);
  try {
    const options = { sourceUris: [uri], fileName: name, mimeType };
    const results = await saveDocuments(options).catch(ignoreCancellation);
    if (results?.[0].error) throw new Error(`saveDocuments failed: ${results[0].error}`);
    return results !== null;
  } finally {
    await unlink(uri);
  }
}

export function createFileService(): FileService {
  return {
    pickFile,
    readText: (file) => NativeFiles.readText(file.uri, file.byteCount),
    readBytes: async (file, maxByteCount) =>
      toByteArray(await NativeFiles.readBase64(file.uri, maxByteCount)),
    shareFile,
    saveFile,
    subscribeToIncomingFiles: createIncomingFileFeed(),
  };
}

export function createImageDecoder(): ImageDecoder {
  return {
    async decodeImage(file, maxSideLength) {
      const { rgbaBase64, ...size } = await NativeImageDecoder.decodeImage(file.uri, maxSideLength);
      return { ...size, pixels: toByteArray(rgbaBase64) };
    },
  };
}
