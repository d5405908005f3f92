import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculateDownloadFraction } from '../../domain/meter/downloadProgress';
import { listLiveTransfers } from '../../domain/meter/transfers';
import type { CommandClient } from '../../services/meter/CommandClient';
import { downloadWorkouts, filterNewWorkouts } from '../../services/meter/downloadWorkouts';
import { eraseFlash } from '../../services/meter/eraseFlash';
import type { ListedWorkout } from '../../services/meter/requests';
import type { AccountDependencies } from '../AccountDependencies';

import type { ConnectionStore } from './connectionStore';
import { classifyFailure, type MeterFailure } from './meterFailure';
import type { MeterSession } from './MeterSession';
import { resetTransfers } from './transferRecords';

/** What clearing the flash would erase. */
export interface ClearPlan {
  serial: string;
  savedWorkoutIds: string[];
  unreadableWorkouts: ListedWorkout[];
  programCount: number;
  courseCount: number;
}

export type ClearFlashStatus =
  | { kind: 'idle' }
  | { kind: 'preparing'; fraction: number }
  | { kind: 'confirming'; plan: ClearPlan }
  /** The second confirmation, for a plan with unreadable workouts. */
  | { kind: 'confirming_loss'; plan: ClearPlan }
  | { kind: 'erasing' }
  | { kind: 'cleared' }
  | { kind: 'failed'; failure: MeterFailure };

export interface ClearFlashState {
  status: ClearFlashStatus;
  /** Downloads the workouts that the phone lacks, then asks for confirmation. */
  prepareClear: () => Promise<void>;
  /** Answers whichever confirmation `status` asks for. */
  confirmClear: () => Promise<void>;
  /** Cancels the preparation or dismisses a confirmation or result. Erasing cannot be cancelled. */
  dismissClear: () => void;
}

export type ClearFlashStore = StoreApi<ClearFlashState>;

export function createClearFlashStore(
  { services, database }: AccountDependencies,
  session: MeterSession,
  connectionStore: ConnectionStore,
): ClearFlashStore {
  const { clock } = services;
  const store = createStore<ClearFlashState>(() => ({
    status: { kind: 'idle' },
    prepareClear,
    confirmClear,
    dismissClear,
  }));

  async function prepareClear(): Promise<void> {
    const { kind } = store.getState().status;
    if (kind === 'preparing' || kind === 'erasing') return;
    await runStep({ kind: 'preparing', fraction: 0 }, downloadNewWorkouts);
  }

  async function confirmClear(): Promise<void> {
    const { status } = store.getState();
    if (status.kind === 'confirming' && status.plan.unreadableWorkouts.length > 0) {
      store.setState({ status: { kind: 'confirming_loss', plan: status.plan } });
    } else if (status.kind === 'confirming' || status.kind === 'confirming_loss') {
      await runStep({ kind: 'erasing' }, (client) => executePlan(client, status.plan));
      const isCleared = store.getState().status.kind === 'cleared';
      if (isCleared) await connectionStore.getState().refreshMeter();
    }
  }

  function dismissClear(): void {
    const { kind } = store.getState().status;
    if (kind === 'erasing') return;
    if (kind === 'preparing') session.cancelOperations();
    store.setState({ status: { kind: 'idle' } });
  }

  async function runStep(
    pendingStatus: ClearFlashStatus,
    task: (client: CommandClient) => Promise<ClearFlashStatus>,
  ): Promise<void> {
    store.setState({ status: pendingStatus });
    const releaseWakeLock = services.keepScreenAwake();
    try {
      updateUnlessDismissed(await session.runOperation(task));
    } catch (error) {
      const failure = classifyFailure(error, services.crashReporter);
      updateUnlessDismissed({ kind: 'failed', failure });
    } finally {
      releaseWakeLock();
    }
  }

  function updateUnlessDismissed(status: ClearFlashStatus): void {
    if (store.getState().status.kind !== 'idle') store.setState({ status });
  }

  async function downloadNewWorkouts(client: CommandClient): Promise<ClearFlashStatus> {
    const workouts = await session.listWorkouts(client);
    await downloadWorkouts(client, filterNewWorkouts(workouts, database), {
      database,
      clock,
      onProgress: (rows) =>
        updateUnlessDismissed({ kind: 'preparing', fraction: calculateDownloadFraction(rows) }),
    });
    return { kind: 'confirming', plan: createPlan(client.serial, workouts) };
  }

  async function executePlan(client: CommandClient, plan: ClearPlan): Promise<ClearFlashStatus> {
    const { serial } = client;
    // Another phone can change the active meter, by forgetting it, while the dialog is open.
    if (serial !== plan.serial) return { kind: 'failed', failure: 'cancelled' };

    const outcome = await eraseFlash(client, {
      database,
      clock,
      discardedWorkoutIds: plan.unreadableWorkouts.map(({ workoutId }) => workoutId),
      // If the acknowledgement is lost, an erased course must not still appear as published.
      onBeforeClear: () => resetTransfers(database, serial),
    });
    if (outcome === 'blocked') {
      const workouts = await session.listWorkouts(client);
      return { kind: 'confirming_loss', plan: createPlan(serial, workouts) };
    }
    session.store.setState({ workoutIds: [] });
    return { kind: 'cleared' };
  }

  /** Call it after a download, when only the unreadable ones of `workouts` are still unknown. */
  function createPlan(serial: string, workouts: ListedWorkout[]): ClearPlan {
    const knownIds = database.getKnownWorkoutIds();
    const { transfers } = database.cache.getState();
    return {
      serial,
      savedWorkoutIds: workouts.map(({ workoutId }) => workoutId).filter((id) => knownIds.has(id)),
      unreadableWorkouts: filterNewWorkouts(workouts, database),
      programCount: listLiveTransfers(transfers, serial, 'program').length,
      courseCount: listLiveTransfers(transfers, serial, 'course').length,
    };
  }

  return store;
}
