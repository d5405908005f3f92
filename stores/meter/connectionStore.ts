import { createStore, type StoreApi } from 'zustand/vanilla';

import { combineSubscriptions } from '../../services/combineSubscriptions';
import type { Unsubscribe } from '../../services/Services';
import type { AccountData } from '../../services/storage/AccountData';
import type { AccountDependencies } from '../AccountDependencies';

import { type BluetoothStore, type BluetoothStoreState, selectCanConnect } from './bluetoothStore';
import { classifyFailure, type MeterFailure } from './meterFailure';
import type { MeterSession, SessionState } from './MeterSession';
import { selectActiveMeter, selectPendingDeletionIds } from './selectors';
import { watchForMeter } from './watchForMeter';

export interface ConnectionState extends SessionState {
  /** How many of `workoutIds` the phone lacks, without the unreadable ones. */
  newWorkoutCount: number;
  /** How many of `workoutIds` the phone lacks because their download has failed. */
  unreadableWorkoutCount: number;
  /** Connects if needed, and reads the meter's status and its list of workouts. */
  refreshMeter: () => Promise<'refreshed' | MeterFailure>;
  switchMeter: (serial: string) => Promise<void>;
  /** Removes the meter from every phone of the account. Its workouts stay. */
  forgetMeter: (serial: string) => Promise<void>;
  /** Keeps the active meter connected in the foreground only, until stopped. */
  startAutomaticConnection: () => Unsubscribe;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  dependencies: AccountDependencies,
  session: MeterSession,
  bluetoothStore: BluetoothStore,
): ConnectionStore {
  const { services, database } = dependencies;
  const store = createStore<ConnectionState>(() => ({
    ...session.store.getState(),
    newWorkoutCount: 0,
    unreadableWorkoutCount: 0,
    refreshMeter,
    switchMeter: (activeSerial) =>
      database.editPairing((pairing) => ({ ...pairing, activeSerial })),
    forgetMeter,
    startAutomaticConnection,
  }));

  async function refreshMeter(): Promise<'refreshed' | MeterFailure> {
    try {
      await session.runOperation((client) => session.listWorkouts(client));
      return 'refreshed';
    } catch (error) {
      return classifyFailure(error, services.crashReporter);
    }
  }

  async function forgetMeter(serial: string): Promise<void> {
    await database.editRecord('meters', serial, (stored) => ({ ...stored, paired: false }));
    await database.editPairing((pairing) => {
      const { [serial]: removedDeviceId, ...deviceIdsBySerial } = pairing.deviceIdsBySerial;
      const activeSerial = pairing.activeSerial === serial ? null : pairing.activeSerial;
      return { ...pairing, activeSerial, deviceIdsBySerial };
    });
  }

  function updateState(): void {
    const { status, workoutIds } = session.store.getState();
    const knownIds = database.getKnownWorkoutIds();
    const { unreadableWorkoutIds } = database.cache.getState().pairing;
    const missingIds = workoutIds?.filter((id) => !knownIds.has(id)) ?? [];
    const newWorkoutCount = missingIds.filter((id) => !unreadableWorkoutIds.includes(id)).length;
    const unreadableWorkoutCount = missingIds.length - newWorkoutCount;
    store.setState({ status, workoutIds, newWorkoutCount, unreadableWorkoutCount });
  }

  function refreshIfAvailable(): void {
    if (selectCanConnect(bluetoothStore.getState())) void refreshMeter();
  }

  function handleBluetoothChange(state: BluetoothStoreState, previous: BluetoothStoreState): void {
    if (selectCanConnect(state) === selectCanConnect(previous)) return;

    refreshIfAvailable();
    // A meter takes one connection, so releasing it lets the user's other device connect.
    // This waits for running operations, by which time the app may be in the foreground again.
    void session.runExclusive(async (connector) => {
      if (!selectCanConnect(bluetoothStore.getState())) await connector.disconnect();
    });
  }

  function handleDataChange(data: AccountData, previous: AccountData): void {
    const { newWorkoutCount, unreadableWorkoutCount } = store.getState();
    const affectsCounts =
      data.summaries !== previous.summaries || data.pairing !== previous.pairing;
    // `updateState` reads every workout ID, and the counts cannot fall below 0.
    if (affectsCounts && newWorkoutCount + unreadableWorkoutCount > 0) updateState();

    const activeSerial = selectActiveMeter(data)?.serial;
    if (activeSerial !== selectActiveMeter(previous)?.serial) {
      void session.resetSession(activeSerial);
      refreshIfAvailable();
    } else if (store.getState().status === 'connected' && hasNewDeletion(data, previous)) {
      // Every operation starts by sending the pending deletions.
      void refreshMeter();
    }
  }

  function startAutomaticConnection(): Unsubscribe {
    const unsubscribe = combineSubscriptions([
      session.store.subscribe(updateState),
      bluetoothStore.subscribe(handleBluetoothChange),
      database.cache.subscribe(handleDataChange),
      watchForMeter(dependencies, session, bluetoothStore, refreshIfAvailable),
    ]);
    refreshIfAvailable();

    return () => {
      unsubscribe();
      void session.resetSession();
    };
  }

  return store;
}

function hasNewDeletion(data: AccountData, previous: AccountData): boolean {
  const serial = selectActiveMeter(data)?.serial;
  if (!serial) return false;

  const previousIds = selectPendingDeletionIds(previous, serial);
  return selectPendingDeletionIds(data, serial).some((id) => !previousIds.includes(id));
}
