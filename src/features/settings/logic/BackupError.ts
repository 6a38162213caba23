/** Each code has a message under `backup.errors`. */
export type BackupErrorCode =
  | "fileTooLarge"
  | "notBackup"
  | "drawingFile"
  | "newerVersion"
  | "corrupted"
  | "dataTooLarge"
  | "fileReadFailed"
  | "fileWriteFailed"
  | "storageReadFailed"
  | "storageWriteFailed";

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`Backup operation failed with code "${code}"`);
  }
}
