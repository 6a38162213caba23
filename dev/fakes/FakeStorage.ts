import type { KeyValueStorage } from "../../src/core/platform/types/services";

type KeyPredicate = (key: string) => boolean;

/** In-memory storage whose reads and writes can be made to fail. */
export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  shouldFailRead: KeyPredicate = () => false;
  shouldFailWrite: KeyPredicate = () => false;

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (keys.some(this.shouldFailRead)) throw new Error("Injected read error");
    return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (Object.keys(entries).some(this.shouldFailWrite)) throw new Error("Injected write error");
    for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.shouldFailWrite(key)) throw new Error("Injected write error");
    this.entries.delete(key);
  }
}
