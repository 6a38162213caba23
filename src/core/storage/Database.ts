import { v4 as createUuid } from "uuid";

import type { KeyValueStorage } from "../platform/types/services";
import { parseEnvelope, serializeEnvelope } from "./envelope";
import type { StorageFormat } from "./formats";

/** Versioned JSON values over key-value storage. Reads and writes reject when the storage fails. */
export class Database {
  /** Stored text that did not load whole, by key. It is copied before that key is overwritten. */
  private readonly damagedTexts = new Map<string, string>();
  private writeQueue: Promise<unknown> = Promise.resolve();
  private pendingWriteCount = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Returns one value per key, in the order of `keys`. */
  async readValues<Value>(keys: string[], format: StorageFormat<Value>): Promise<Value[]> {
    const texts = await this.storage.getMany(keys);
    return keys.map((key) => {
      const text = texts[key] ?? null;
      if (text === null) return format.emptyValue;

      const { value, isIntact } = parseEnvelope(text, format);
      if (!isIntact) this.damagedTexts.set(key, text);
      return value;
    });
  }

  /** Writes every value or none. */
  writeValues(valuesByKey: Record<string, unknown>): Promise<void> {
    return this.enqueueWrite(async () => {
      const texts: Record<string, string> = {};
      for (const [key, value] of Object.entries(valuesByKey)) {
        await this.preserveDamagedText(key);
        texts[key] = serializeEnvelope(value);
      }
      await this.storage.setMany(texts);
    });
  }

  removeValue(key: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.removeItem(key));
  }

  hasPendingWrites(): boolean {
    return this.pendingWriteCount > 0;
  }

  /** Resolves when every write that has been requested so far has succeeded or failed. */
  async waitForWrites(): Promise<void> {
    await this.writeQueue;
  }

  private enqueueWrite(performWrite: () => Promise<void>): Promise<void> {
    this.pendingWriteCount++;
    const result = this.writeQueue.then(performWrite).finally(() => this.pendingWriteCount--);
    // The caller handles the rejection; the queue only has to continue after it.
    this.writeQueue = result.catch(() => undefined);
    return result;
  }

  private async preserveDamagedText(key: string): Promise<void> {
    const text = this.damagedTexts.get(key);
    if (text === undefined) return;

    await this.storage.setMany({ [`recovery/${key}/${createUuid()}`]: text });
    this.damagedTexts.delete(key);
  }
}
