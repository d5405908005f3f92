import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculateDownloadFraction, estimateRemainingS } from '../../domain/meter/downloadProgress';
import type { CommandClient } from '../../services/meter/CommandClient';
import {
  type DownloadRow,
  downloadWorkouts,
  filterNewWorkouts,
} from '../../services/meter/downloadWorkouts';
import type { AccountDependencies } from '../AccountDependencies';

import { classifyFailure, type MeterFailure } from './meterFailure';
import type { MeterSession } from './MeterSession';

/** `unreadable` means that the sync ran to its end but at least one workout could not be read. */
export type SyncOutcome = 'synced' | 'nothing_new' | 'unreadable' | MeterFailure;

interface SyncProgress {
  phase: 'idle' | 'connecting' | 'downloading' | 'finished';
  /** Null until `phase` is `finished`. */
  outcome: SyncOutcome | null;
  /** One for each workout that the phone lacked. */
  rows: DownloadRow[];
  /** The share of all bytes that has arrived, from 0 to 1. */
  fraction: number;
  remainingS: number | null;
}

export interface SyncState extends SyncProgress {
  /** Downloads the active meter's new workouts. A call during a sync joins that sync. */
  startSync: () => Promise<void>;
  /** Like `startSync`, and keeps the rows that the previous sync saved, so that totals continue. */
  resumeSync: () => Promise<void>;
  stopSync: () => void;
}

export type SyncStore = StoreApi<SyncState>;

const INITIAL_PROGRESS: SyncProgress = {
  phase: 'idle',
  outcome: null,
  rows: [],
  fraction: 0,
  remainingS: null,
};

export function createSyncStore(
  { services, database }: AccountDependencies,
  session: MeterSession,
): SyncStore {
  const { clock } = services;
  let currentRun: Promise<void> | null = null;

  const store: SyncStore = createStore<SyncState>(() => ({
    ...INITIAL_PROGRESS,
    startSync: () => (currentRun ??= runSync([])),
    resumeSync: () => (currentRun ??= runSync(store.getState().rows)),
    stopSync,
  }));

  function stopSync(): void {
    if (currentRun) session.cancelOperations();
  }

  async function runSync(previousRows: DownloadRow[]): Promise<void> {
    store.setState({ ...INITIAL_PROGRESS, phase: 'connecting', rows: previousRows });
    const releaseWakeLock = services.keepScreenAwake();
    const outcome = await session
      .runOperation(downloadNewWorkouts)
      .catch((error: unknown) => classifyFailure(error, services.crashReporter));
    releaseWakeLock();
    currentRun = null;

    const rows = store.getState().rows.map(resetInterruptedRow);
    const fraction = calculateDownloadFraction(rows);
    store.setState({ phase: 'finished', outcome, rows, fraction, remainingS: null });
  }

  async function downloadNewWorkouts(client: CommandClient): Promise<SyncOutcome> {
    const newWorkouts = filterNewWorkouts(await session.listWorkouts(client), database);
    const savedRows = store.getState().rows.filter(({ status }) => status === 'saved');
    // The other previous rows are in `newWorkouts` again, unless another phone has synced them.
    if (newWorkouts.length === 0) store.setState({ rows: savedRows });

    const startMs = clock.getNowMs();
    const unreadableWorkouts = await downloadWorkouts(client, newWorkouts, {
      database,
      clock,
      onProgress: (newRows) => {
        const rows = [...savedRows, ...newRows];
        const fraction = calculateDownloadFraction(rows);
        const elapsedMs = clock.getNowMs() - startMs;
        const remainingS = estimateRemainingS(calculateDownloadFraction(newRows), elapsedMs);
        store.setState({ phase: 'downloading', rows, fraction, remainingS });
      },
    });

    const lastSyncAt = new Date(clock.getNowMs()).toISOString();
    await database.editRecord('meters', client.serial, (stored) => ({ ...stored, lastSyncAt }));
    if (unreadableWorkouts.length > 0) return 'unreadable';
    return store.getState().rows.length > 0 ? 'synced' : 'nothing_new';
  }

  return store;
}

function resetInterruptedRow(row: DownloadRow): DownloadRow {
  return row.status === 'downloading' ? { ...row, status: 'waiting', fraction: 0 } : row;
}
