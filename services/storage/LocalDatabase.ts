import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Workout } from '../../domain/entities';
import {
  getRecordId,
  type RecordDraft,
  type RecordKind,
  type RecordTypes,
} from '../../domain/records';
import { getNextUpdatedAt, isTombstone } from '../../domain/versions';
import type { Clock } from '../clock';

import type { AccountData, Pairing } from './AccountData';
import { RecordStorage } from './RecordStorage';
import { StorageWriteError, type UserStorage } from './UserStorage';

/** The record was deleted, possibly on another phone, before the edit reached it. */
export class RecordDeletedError extends Error {
  override readonly name = 'RecordDeletedError';
}

/** The user signed out while a task was still running. */
export class DatabaseClosedError extends Error {
  override readonly name = 'DatabaseClosedError';
}

/**
 * An account's data on this phone. One mutex serialises all writes, and a local change writes its
 * queue entry, then its record, then its summary, so a process killed at any point loses nothing.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(
    private readonly records: RecordStorage,
    private readonly clock: Clock,
  ) {}

  static async open(storage: UserStorage, clock: Clock): Promise<LocalDatabase> {
    const records = await RecordStorage.load(storage);
    // The previous process may have ended between writing a workout and writing its summary.
    const { queue } = records.cache.getState();
    const queuedIds = queue.filter(({ kind }) => kind === 'workouts').map(({ id }) => id);
    records.rebuildSummaries(await records.readRecords('workouts', queuedIds));
    return new LocalDatabase(records, clock);
  }

  get cache(): StoreApi<AccountData> {
    return this.records.cache;
  }

  runExclusive<Result>(
    task: (records: RecordStorage) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new DatabaseClosedError('The database is closed');
      return task(this.records);
    });
  }

  /** Completes the tasks requested so far and refuses later ones. Await it before opening again. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Includes the IDs of deleted workouts, which must not be downloaded again. */
  getKnownWorkoutIds(): Set<string> {
    return this.records.getKnownWorkoutIds();
  }

  /** Undefined if the workout is unknown or deleted. */
  async readWorkout(id: string): Promise<Workout | undefined> {
    const workout = await this.records.readRecord('workouts', id);
    return workout?.deleted ? undefined : workout;
  }

  /** Stores a workout from the meter, unless a pull has stored its ID in the meantime. */
  insertWorkout(workout: Workout): Promise<void> {
    return this.runExclusive(async (records) => {
      const stored = await records.readRecord('workouts', workout.id);
      if (stored) {
        // An interrupted pull may have stored the workout without its summary.
        records.rebuildSummaries([stored]);
        await records.flushSummaries();
      } else {
        await writeLocalChange(records, 'workouts', workout);
      }
    });
  }

  /** Creates or replaces a record. `buildDraft` gets the stored version, never a screen's copy. */
  saveRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    buildDraft: (stored: RecordTypes[Kind] | undefined) => RecordDraft<Kind>,
  ): Promise<RecordTypes[Kind]> {
    return this.runExclusive(async (records) => {
      const stored = await records.readRecord(kind, id);
      if (stored && isTombstone(stored)) {
        throw new RecordDeletedError(`Cannot edit a tombstone of kind ${kind}`);
      }
      const updatedAt = getNextUpdatedAt(stored, this.clock.getNowMs());
      const record = { ...buildDraft(stored), updatedAt } as RecordTypes[Kind];
      await writeLocalChange(records, kind, record);
      return record;
    });
  }

  /** Like `saveRecord`, for a record that must exist. */
  editRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    applyEdit: (stored: RecordTypes[Kind]) => RecordDraft<Kind>,
  ): Promise<RecordTypes[Kind]> {
    return this.saveRecord(kind, id, (stored) => {
      if (!stored) throw new RecordDeletedError(`Cannot edit a missing record of kind ${kind}`);
      return applyEdit(stored);
    });
  }

  editPairing(applyEdit: (pairing: Pairing) => Pairing): Promise<void> {
    return this.runExclusive((records) =>
      records.writeState('pairing', applyEdit(records.cache.getState().pairing)),
    );
  }
}

async function writeLocalChange<Kind extends RecordKind>(
  records: RecordStorage,
  kind: Kind,
  record: RecordTypes[Kind],
): Promise<void> {
  await records.addQueueEntry({ kind, id: getRecordId(kind, record) });
  await records.writeRecords(kind, [record]);
  try {
    await records.flushSummaries();
  } catch (error) {
    // The change is saved, and rejecting here would make the user apply it twice. The push repeats
    // this write, reports its failure, and keeps the queue entry until it succeeds.
    if (!(error instanceof StorageWriteError)) throw error;
  }
}
