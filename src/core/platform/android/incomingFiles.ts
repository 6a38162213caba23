import { logError } from "../../logError";
import NativeFiles from "../native/NativeFiles";
import type { FileService, InputFile } from "../types/files";
import type { Listener } from "../types/subscription";

export async function createInputFile(uri: string): Promise<InputFile> {
  return { uri, ...(await NativeFiles.getMetadata(uri)) };
}

/** Returns a subscribe function that retains each incoming file until a listener has received it. */
export function createIncomingFileFeed(): FileService["subscribeToIncomingFiles"] {
  const listeners = new Set<Listener<InputFile>>();
  const pendingFiles: InputFile[] = [];

  function deliverPendingFiles() {
    if (listeners.size === 0) return;
    for (const file of pendingFiles.splice(0)) listeners.forEach((listener) => listener(file));
  }

  NativeFiles.onIncomingUri(async (uri) => {
    const file = await createInputFile(uri).catch((error: unknown) => {
      logError("Reading the metadata of an incoming file failed", error);
      // Reading this file fails too, which the import reports to the user.
      return { uri, name: "", byteCount: 0 };
    });
    pendingFiles.push(file);
    deliverPendingFiles();
  });
  NativeFiles.startDelivery();

  return (listener) => {
    listeners.add(listener);
    deliverPendingFiles();
    return () => listeners.delete(listener);
  };
}
