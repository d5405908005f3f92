import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Meter } from '../../domain/entities';
import { CommandClient } from '../../services/meter/CommandClient';
import type { Advertisement } from '../../services/meter/MeterLink';
import { INFO_REQUEST } from '../../services/meter/requests';
import type { AccountDependencies } from '../AccountDependencies';

import { classifyFailure, type MeterFailure } from './meterFailure';
import type { MeterSession } from './MeterSession';

type PairingTarget = Pick<Advertisement, 'deviceId' | 'name'>;

export type PairingStatus =
  | { kind: 'idle' }
  | { kind: 'pairing'; deviceId: string }
  | { kind: 'paired'; meter: Meter }
  | { kind: 'failed'; target: PairingTarget; failure: MeterFailure };

export interface PairingState {
  status: PairingStatus;
  /** Adds the meter to the account and makes it this phone's active meter. */
  pairMeter: (target: PairingTarget) => Promise<void>;
  /** Cancels a pairing in progress, or dismisses its result. */
  resetPairing: () => void;
}

export type PairingStore = StoreApi<PairingState>;

export function createPairingStore(
  { services, database }: AccountDependencies,
  session: MeterSession,
): PairingStore {
  const store = createStore<PairingState>(() => ({
    status: { kind: 'idle' },
    pairMeter,
    resetPairing,
  }));

  async function pairMeter(target: PairingTarget): Promise<void> {
    if (store.getState().status.kind === 'pairing') return;

    const pendingStatus: PairingStatus = { kind: 'pairing', deviceId: target.deviceId };
    store.setState({ status: pendingStatus });
    // An attempt to reach the previous meter would otherwise have to time out first.
    session.cancelOperations();
    let status: PairingStatus;
    try {
      status = { kind: 'paired', meter: await addMeter(target) };
    } catch (error) {
      status = { kind: 'failed', target, failure: classifyFailure(error, services.crashReporter) };
      // The connection status describes the active meter, which this one has not become.
      await session.runExclusive((connector) => connector.disconnect());
    }
    if (store.getState().status === pendingStatus) store.setState({ status });
  }

  function addMeter({ deviceId, name }: PairingTarget): Promise<Meter> {
    return session.runExclusive(async (connector, signal) => {
      const { serial } = await connector.connectToDevice(deviceId, signal);
      const client = new CommandClient(connector, { serial, name, deviceId }, signal);
      const info = await client.sendRequest(INFO_REQUEST);
      await session.saveActiveDevice(serial, deviceId);
      return database.saveRecord('meters', serial, (stored) => ({
        ...info,
        serial,
        name,
        lastSyncAt: stored?.lastSyncAt ?? null,
        paired: true,
      }));
    });
  }

  function resetPairing(): void {
    if (store.getState().status.kind === 'pairing') session.cancelOperations();
    store.setState({ status: { kind: 'idle' } });
  }

  return store;
}
