import type { KeyValueStore } from './KeyValueStore';

/** Android stores a value above about 2 MB, but cannot read it back. */
const MAX_VALUE_LENGTH = 1_800_000;

/** The phone refused a write, in practice because its storage is full. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** One user's JSON values, under keys that no other account on the phone shares. */
export class UserStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
  ) {
    this.keyPrefix = `users/${userId}/`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const json = await this.store.getItem(this.keyPrefix + key);
    return json === null ? undefined : JSON.parse(json);
  }

  /** The values of those `keys` that exist, by key. */
  async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (keys.length === 0) return values;

    const entries = await this.store.multiGet(keys.map((key) => this.keyPrefix + key));
    for (const [key, json] of entries) {
      if (json !== null) values.set(key.slice(this.keyPrefix.length), JSON.parse(json));
    }
    return values;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  /** Not atomic: after a failure, any subset of `entries` may be stored. */
  async writeValues(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;

    try {
      await this.store.multiSet(
        entries.map(([key, value]) => [this.keyPrefix + key, serializeValue(value)]),
      );
    } catch (cause) {
      throw new StorageWriteError(`multiSet failed for ${entries.length} keys`, { cause });
    }
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;

    try {
      await this.store.multiRemove(keys.map((key) => this.keyPrefix + key));
    } catch (cause) {
      throw new StorageWriteError(`multiRemove failed for ${keys.length} keys`, { cause });
    }
  }

  async removeAllValues(): Promise<void> {
    await this.removeValues(await this.listKeys());
  }
}

function serializeValue(value: unknown): string {
  const json = JSON.stringify(value);
  if (json.length > MAX_VALUE_LENGTH) {
    throw new RangeError(`Value length must be at most ${MAX_VALUE_LENGTH}, got ${json.length}`);
  }
  return json;
}
