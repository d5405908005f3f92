import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, type ApiErrorKind } from '../services/api/ApiError';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { Unsubscribe } from '../services/Services';
import type { AccountData } from '../services/storage/AccountData';
import { DatabaseClosedError } from '../services/storage/LocalDatabase';
import { StorageWriteError } from '../services/storage/UserStorage';
import { calculateBackoffMs } from '../services/sync/backoff';
import { pullChanges } from '../services/sync/pullChanges';
import { pushChanges } from '../services/sync/pushChanges';

import type { AccountDependencies } from './AccountDependencies';

type BackupFailure = ApiErrorKind | 'storage' | 'unexpected';

export interface BackupState {
  isRunning: boolean;
  /** Why the last run failed. It is kept until a run has pushed the queue and pulled a page. */
  failure: BackupFailure | null;
  /** The number of records that the current pull has yet to fetch. */
  remainingCount: number;
  /** Pushes the queue, then pulls. It never rejects: a failure is reported in `failure`. */
  runBackup: () => Promise<void>;
  /** Like `runBackup`, and also sends the records that the server has rejected. */
  retryBackup: () => Promise<void>;
  /** Runs now, and after every local change, reconnection and failure, until stopped. */
  startAutomaticBackup: () => Unsubscribe;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore({ services, database, http }: AccountDependencies): BackupStore {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isAutomatic = false;

  const store = createStore<BackupState>(() => ({
    isRunning: false,
    failure: null,
    remainingCount: 0,
    runBackup,
    retryBackup,
    startAutomaticBackup,
  }));

  /** Calls that arrive during a run share one further run. */
  function runBackup(): Promise<void> {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return pushAndPull();
    });
    return queuedRun;
  }

  async function retryBackup(): Promise<void> {
    const rejectedEntries = database.cache.getState().queue.filter(({ isRejected }) => isRejected);
    await database.runExclusive((records) => records.setRejected(rejectedEntries, false));
    await runBackup();
  }

  /** Pulls even after a failed push, so that the other phones' changes still arrive. */
  async function pushAndPull(): Promise<void> {
    clearTimeout(retryTimer);
    store.setState({ isRunning: true });

    const isPushed = await runPhase(() => pushChanges(database, http));
    const isPulled = await runPhase(() =>
      pullChanges(database, http, ({ remainingCount }) => {
        store.setState({ remainingCount });
        if (isPushed) clearFailure();
      }),
    );

    if (!isPushed || !isPulled) scheduleRetry();
    store.setState({ isRunning: false });
  }

  /** Resolves to whether `phase` succeeded. */
  async function runPhase(phase: () => Promise<void>): Promise<boolean> {
    try {
      await phase();
      return true;
    } catch (error) {
      if (!(error instanceof DatabaseClosedError)) reportFailure(error);
      return false;
    }
  }

  function reportFailure(error: unknown): void {
    if (!(error instanceof ApiError)) services.crashReporter.recordError(error);
    store.setState({ failure: classifyFailure(error) });
  }

  function clearFailure(): void {
    failureCount = 0;
    store.setState({ failure: null });
  }

  function scheduleRetry(): void {
    failureCount += 1;
    if (isAutomatic) retryTimer = setTimeout(runBackup, calculateBackoffMs(failureCount));
  }

  function runBackupIf(condition: boolean): void {
    if (condition) void runBackup();
  }

  function startAutomaticBackup(): Unsubscribe {
    isAutomatic = true;
    const unsubscribe = combineSubscriptions([
      database.cache.subscribe((data, previous) => runBackupIf(hasNewQueueEntry(data, previous))),
      services.deviceEvents.subscribeToNetwork(runBackupIf),
      services.deviceEvents.subscribeToForeground(runBackupIf),
    ]);
    void runBackup();

    return () => {
      isAutomatic = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return store;
}

function classifyFailure(error: unknown): BackupFailure {
  if (error instanceof ApiError) return error.kind;
  return error instanceof StorageWriteError ? 'storage' : 'unexpected';
}

function hasNewQueueEntry(data: AccountData, previous: AccountData): boolean {
  if (data.queue === previous.queue) return false;
  const previousEntries = new Set(previous.queue);
  return data.queue.some((entry) => !entry.isRejected && !previousEntries.has(entry));
}
