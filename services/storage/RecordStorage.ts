import { createStore, type StoreApi } from 'zustand/vanilla';

import { splitIntoBatches } from '../../domain/batches';
import type { Workout } from '../../domain/entities';
import { getRecordId, type RecordKind, type RecordTypes } from '../../domain/records';

import type { AccountData, CachedKind, QueueEntry, RecordReference } from './AccountData';
import { checkFormatVersion, getQueueKey, getRecordKey } from './layout';
import { readAccountData } from './readAccountData';
import { SummaryIndex } from './SummaryIndex';
import type { UserStorage } from './UserStorage';

/**
 * iOS rewrites its list of all keys for each write call, so workouts are written in batches.
 * Summarising a larger batch would block the UI.
 */
const WORKOUT_BATCH_SIZE = 25;

/**
 * Reads and writes an account's records. `cache` shows a record only once it is stored.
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
    // Nearly all keys are those of full workouts, which start-up does not read.
    const workoutKeyPrefix = getRecordKey('workouts', '');
    const storedKeys = (await storage.listKeys()).filter(
      (key) => !key.startsWith(workoutKeyPrefix),
    );
    const summaryIndex = await SummaryIndex.load(storage, storedKeys);
    const data = await readAccountData(storage, storedKeys);
    const cache = createStore(() => ({ ...data, ...summaryIndex.getSummaryLists() }));
    const records = new RecordStorage(storage, summaryIndex, cache);
    await records.rebuildOutdatedSummaries();
    return records;
  }

  /** It writes nothing, so it succeeds with full storage. The next flush stores the result. */
  private async rebuildOutdatedSummaries(): Promise<void> {
    for (const ids of splitIntoBatches(this.summaryIndex.listOutdatedIds(), WORKOUT_BATCH_SIZE)) {
      this.rebuildSummaries(await this.readRecords('workouts', ids));
    }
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
    if (kind === 'workouts') return this.writeWorkouts(records as Workout[]);

    await this.storeRecords(kind, records);
    const recordsById = Object.fromEntries(
      records.map((record) => [getRecordId(kind, record), record]),
    );
    this.cache.setState((data) => ({ [kind]: { ...data[kind as CachedKind], ...recordsById } }));
  }

  private async writeWorkouts(workouts: Workout[]): Promise<void> {
    for (const batch of splitIntoBatches(workouts, WORKOUT_BATCH_SIZE)) {
      await this.storeRecords('workouts', batch);
      this.summaryIndex.indexWorkouts(batch);
    }
    this.publishSummaries();
  }

  private storeRecords<Kind extends RecordKind>(
    kind: Kind,
    records: RecordTypes[Kind][],
  ): Promise<void> {
    return this.storage.writeValues(
      records.map((record) => [getRecordKey(kind, getRecordId(kind, record)), record]),
    );
  }

  /** Like `writeRecords`, it changes summaries in memory only. `flushSummaries` stores them. */
  rebuildSummaries(workouts: Workout[]): void {
    this.summaryIndex.indexWorkouts(workouts);
    this.publishSummaries();
  }

  private publishSummaries(): void {
    this.cache.setState(this.summaryIndex.getSummaryLists());
  }

  flushSummaries(): Promise<void> {
    return this.summaryIndex.flushShards();
  }

  /** Replaces the record's entry with a new object, so an entry stands for one version. */
  async addQueueEntry({ kind, id }: RecordReference): Promise<void> {
    await this.storage.writeValue(getQueueKey(kind, id), { kind, id });
    const { queue } = this.cache.getState();
    const otherEntries = queue.filter((entry) => entry.id !== id || entry.kind !== kind);
    this.cache.setState({ queue: [...otherEntries, { kind, id, isRejected: false }] });
  }

  /** Skips those `entries` whose record has changed since they were read. */
  async removeQueueEntries(entries: QueueEntry[]): Promise<void> {
    // Start-up rebuilds a missing summary only while its workout is in the queue.
    await this.flushSummaries();

    const { queue } = this.cache.getState();
    const removedEntries = new Set(entries.filter((entry) => queue.includes(entry)));
    if (removedEntries.size === 0) return;

    await this.storage.removeValues(
      [...removedEntries].map(({ kind, id }) => getQueueKey(kind, id)),
    );
    this.cache.setState({ queue: queue.filter((entry) => !removedEntries.has(entry)) });
  }

  setRejected(entries: QueueEntry[], isRejected: boolean): void {
    this.cache.setState(({ queue }) => ({
      queue: queue.map((entry) => (entries.includes(entry) ? { ...entry, isRejected } : entry)),
    }));
  }

  async writeState<Key extends 'pullState' | 'pairing'>(
    key: Key,
    value: AccountData[Key],
  ): Promise<void> {
    await this.storage.writeValue(key, value);
    this.cache.setState({ [key]: value });
  }
}
