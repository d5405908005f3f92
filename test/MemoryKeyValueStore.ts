import type { KeyValueStore } from '../services/storage/KeyValueStore';

/** AsyncStorage in memory, with injectable write failures. */
export class MemoryKeyValueStore implements KeyValueStore {
  /** The key of each successful `setItem`, in order. */
  readonly writtenKeys: string[] = [];
  /** While true, every `setItem` fails. */
  isFull = false;

  private readonly values = new Map<string, string>();
  private writeCountUntilFailure = Infinity;
  private writeCountUntilKill = Infinity;

  /** Lets `writeCount` more writes succeed, fails the next one, and then works again. */
  failWriteAfter(writeCount: number): void {
    this.writeCountUntilFailure = writeCount;
  }

  /** Lets `writeCount` more writes succeed. Nothing after them is stored until `restartProcess`. */
  killProcessAfter(writeCount: number): void {
    this.writeCountUntilKill = writeCount;
  }

  restartProcess(): void {
    this.writeCountUntilKill = Infinity;
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    this.countWrite();
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  /** Not atomic, as on iOS. */
  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  private countWrite(): void {
    if (this.writeCountUntilKill === 0) throw new Error('The process was killed');
    if (this.writeCountUntilFailure === 0) {
      this.writeCountUntilFailure = Infinity;
      throw new Error('disk I/O error');
    }
    this.writeCountUntilKill -= 1;
    this.writeCountUntilFailure -= 1;
  }
}
