import { format } from "date-fns/format";

import {
  addUserDataAtom,
  countDrawingKeysAtom,
  readUserDataAtom,
} from "../../../atoms/backupAtoms";
import { servicesAtom } from "../../../atoms/databaseAtoms";
import { i18n } from "../../../core/i18n";
import type { Store } from "../../../engine/types";
import { type Backup, MAX_BACKUP_BYTE_COUNT, type UserData } from "../../../models/Backup";
import { BackupError } from "../logic/BackupError";
import { parseBackup, serializeBackup } from "../logic/backupFile";
import { planRestore, type RestorePlan } from "../logic/restorePlan";

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

async function readUserData(store: Store): Promise<UserData> {
  const data = await store.set(readUserDataAtom);
  if (!data) throw new BackupError("storageReadFailed");
  return data;
}

async function createRestorePlan(store: Store, backup: Backup): Promise<RestorePlan> {
  return planRestore(await readUserData(store), backup.data, i18n.t("backup.copySuffix"));
}

/** Asks where to save a backup and writes it. Resolves to null when the user cancels. */
export async function exportBackup(
  store: Store,
): Promise<{ corruptedDrawingCount: number } | null> {
  const { files, scheduler } = store.get(servicesAtom);
  const data = await readUserData(store);
  const corruptedDrawingCount = (await store.set(countDrawingKeysAtom)) - data.drawings.length;
  const timeMs = scheduler.getTimeMs();
  const isSaved = await files.saveFile({
    name: `dotling-backup-${format(timeMs, "yyyy-MM-dd")}.json`,
    mimeType: "application/json",
    content: serializeBackup(data, timeMs),
  });
  return isSaved ? { corruptedDrawingCount } : null;
}

/** Asks for a file and validates it, without applying it. Resolves to null when the user cancels. */
export async function pickBackup(store: Store): Promise<RestorePreview | null> {
  const { files } = store.get(servicesAtom);
  const file = await files.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError("fileTooLarge");

  const backup = parseBackup(await files.readText(file));
  return { backup, plan: await createRestorePlan(store, backup) };
}

/** Plans again, because the phone's data can change while the preview is shown. */
export async function restoreBackup(store: Store, backup: Backup): Promise<void> {
  const { changes } = await createRestorePlan(store, backup);
  await store.set(addUserDataAtom, changes);
}
