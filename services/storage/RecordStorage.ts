import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Workout } from '../../domain/entities';
import { getRecordId, type RecordKind, type RecordTypes } from '../../domain/records';
import type { AccountData, CachedKind } from './AccountData';
import { checkFormatVersion, getRecordKey, PAIRING_KEY, PULL_STATE_KEY, QUEUE_KEY } from './layout';
import { readAccountData } from './readAccountData';
import { SummaryIndex } from './SummaryIndex';
import type { UserStorage } from './UserStorage';

const STATE_KEYS = { queue: QUEUE_KEY, pullState: PULL_STATE_KEY, pairing: PAIRING_KEY };

/**
 * Reads and writes an account's records. `cache` changes only after a write has succeeded.
 * It does no locking: reach it through `LocalDatabase.runExclusive`.
 */
export class RecordStorage {
  private constructor(
    private readonly storage: UserStorage,
    private readonly summaryIndex: SummaryIndex,
    readonly cache: StoreApi<AccountData>,
  ) {}

  static async load(storage: UserStorage): Promise<RecordStorage> {
    await checkFormatVersion(storage);
    const storedKeys = await storage.listKeys();
    const summaryIndex = await SummaryIndex.load(storage, storedKeys);
    const data = await readAccountData(storage, storedKeys);
    const cache = createStore(() => ({ ...data, summaries: summaryIndex.listSummaries() }));
    return new RecordStorage(storage, summaryIndex, cache);
  }

  getKnownWorkoutIds(): Set<string> {
    return this.summaryIndex.getKnownIds();
  }

  readRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<RecordTypes[Kind] | undefined> {
    return this.storage.readValue(getRecordKey(kind, id));
  }

  /** Skips the `ids` that are not stored. */
  async readRecords<Kind extends RecordKind>(
    kind: Kind,
    ids: string[],
  ): Promise<RecordTypes[Kind][]> {
    const keys = ids.map((id) => getRecordKey(kind, id));
    return [...(await this.storage.readValues<RecordTypes[Kind]>(keys)).values()];
  }

  async writeRecords<Kind extends RecordKind>(
    kind: Kind,
    records: RecordTypes[Kind][],
  ): Promise<void> {
    if (records.length === 0) return;

    const entries = records.map((record) => [getRecordId(kind, record), record] as const);
    for (const [id, record] of entries) {
      await this.storage.writeValue(getRecordKey(kind, id), record);
    }

    if (kind === 'workouts') {
      await this.indexWorkouts(records as Workout[]);
    } else {
      const cachedRecords = this.cache.getState()[kind as CachedKind];
      this.cache.setState({ [kind]: { ...cachedRecords, ...Object.fromEntries(entries) } });
    }
  }

  async indexWorkouts(workouts: Workout[]): Promise<void> {
    if (workouts.length === 0) return;

    await this.summaryIndex.indexWorkouts(workouts);
    this.cache.setState({ summaries: this.summaryIndex.listSummaries() });
  }

  async writeState<Name extends keyof typeof STATE_KEYS>(
    name: Name,
    value: AccountData[Name],
  ): Promise<void> {
    await this.storage.writeValue(STATE_KEYS[name], value);
    this.cache.setState({ [name]: value });
  }

  removeAllRecords(): Promise<void> {
    return this.storage.removeAllValues();
  }
}
