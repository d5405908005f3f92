import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ConnectionStatus } from '../../domain/meter/connectionStatus';
import { CommandClient } from '../../services/meter/CommandClient';
import { MeterConnector } from '../../services/meter/MeterConnector';
import { isMeterError, MeterError, throwIfAborted } from '../../services/meter/MeterError';
import { createListRequest, INFO_REQUEST, type ListedWorkout } from '../../services/meter/requests';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';
import type { AccountDependencies } from '../AccountDependencies';

import { selectActiveMeter } from './selectors';
import { sendPendingDeletions } from './transferRecords';

export interface SessionState {
  status: ConnectionStatus;
  /** The workouts on the active meter at its last listing. Null before the first. */
  workoutIds: string[] | null;
}

/** Gives the stores the one connection in turn, so that one command is in flight at a time. */
export class MeterSession {
  readonly store = createStore<SessionState>(() => ({ status: 'disconnected', workoutIds: null }));

  private readonly mutex = new Mutex();
  private readonly connector: MeterConnector;
  private readonly database: LocalDatabase;
  private abortController = new AbortController();
  private lastTimeoutError: MeterError | null = null;

  constructor({ services, database }: AccountDependencies) {
    this.database = database;
    this.connector = new MeterConnector(services.meterLink, (status) =>
      this.store.setState({ status }),
    );
  }

  runExclusive<Result>(
    task: (connector: MeterConnector, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = this.abortController;
    return this.mutex.runExclusive(() => task(this.connector, signal));
  }

  /** Connects to the active meter if needed, brings it up to date, and then runs `task`. */
  runOperation<Result>(task: (client: CommandClient) => Promise<Result>): Promise<Result> {
    const errorAtEnqueue = this.lastTimeoutError;
    return this.runExclusive(async (connector, signal) => {
      throwIfAborted(signal);
      // An attempt timed out while this operation was queued. Repeating it would double the wait.
      if (this.lastTimeoutError !== errorAtEnqueue) throw this.lastTimeoutError;

      const client = await this.connectClient(connector, signal).catch((error: unknown) => {
        if (isMeterError(error, 'unreachable', 'no_reply')) this.lastTimeoutError = error;
        throw error;
      });
      await sendPendingDeletions(client, this.database);
      return task(client);
    });
  }

  /** Ends the running operation and the waiting ones with a `cancelled` error. */
  cancelOperations(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  /** Cancels all operations, discards the listing, and releases any meter but `nextSerial`. */
  async resetSession(nextSerial?: string): Promise<void> {
    this.cancelOperations();
    this.store.setState({ workoutIds: null });
    await this.runExclusive(async (connector) => {
      if (!nextSerial || !connector.isConnectedTo(nextSerial)) await connector.disconnect();
    });
  }

  async listWorkouts(client: CommandClient): Promise<ListedWorkout[]> {
    const workouts = await client.sendRequest(createListRequest(client.serial));
    this.store.setState({ workoutIds: workouts.map(({ workoutId }) => workoutId) });
    return workouts;
  }

  saveActiveDevice(serial: string, deviceId: string): Promise<void> {
    return this.database.editPairing((pairing) => ({
      ...pairing,
      activeSerial: serial,
      deviceIdsBySerial: { ...pairing.deviceIdsBySerial, [serial]: deviceId },
    }));
  }

  private async connectClient(
    connector: MeterConnector,
    signal: AbortSignal,
  ): Promise<CommandClient> {
    const data = this.database.cache.getState();
    const meter = selectActiveMeter(data);
    if (!meter) throw new MeterError('no_meter', 'The account has no paired meter');

    const { serial, name } = meter;
    const storedAddress = { serial, name, deviceId: data.pairing.deviceIdsBySerial[serial] };
    const { deviceId } = await connector.connectToMeter(storedAddress, signal);
    if (deviceId !== storedAddress.deviceId) await this.saveActiveDevice(serial, deviceId);

    const client = new CommandClient(connector, { serial, name, deviceId }, signal);
    // Nothing signals that notifications are enabled, so the first command must be read-only.
    await this.refreshInfo(client);
    return client;
  }

  private async refreshInfo(client: CommandClient): Promise<void> {
    const info = await client.sendRequest(INFO_REQUEST);
    const cached = this.database.cache.getState().meters[client.serial];
    // An edit that changes nothing would still be uploaded, at every connection.
    if (cached && shallow(cached, { ...cached, ...info })) return;
    await this.database.editRecord('meters', client.serial, (stored) => ({ ...stored, ...info }));
  }
}
