import {
  type ConnectionEvent,
  type ConnectionStatus,
  getNextStatus,
} from '../../domain/meter/connectionStatus';

import {
  findMeter,
  type IdentifiedConnection,
  openConnection,
  scanForDeviceIds,
} from './findMeter';
import { isMeterError, MeterError, throwIfAborted } from './MeterError';
import type { MeterLink } from './MeterLink';

export interface MeterAddress {
  serial: string;
  name: string;
  /** Undefined if the meter was paired on another phone. */
  deviceId: string | undefined;
}

/** Holds the phone's one connection and drives its state machine. Calls must not overlap. */
export class MeterConnector {
  private current: IdentifiedConnection | null = null;
  private status: ConnectionStatus = 'disconnected';

  constructor(
    private readonly link: MeterLink,
    private readonly onStatusChange?: (status: ConnectionStatus) => void,
  ) {}

  isConnectedTo(serial: string): boolean {
    return this.current?.serial === serial;
  }

  /** Reuses the open connection if it leads to the same meter. */
  async connectToMeter(address: MeterAddress, signal: AbortSignal): Promise<IdentifiedConnection> {
    throwIfAborted(signal);
    if (this.current?.serial === address.serial) return this.current;
    return this.replaceConnection(() => this.locateMeter(address, signal));
  }

  /** For pairing, when the serial is not known yet. */
  connectToDevice(deviceId: string, signal: AbortSignal): Promise<IdentifiedConnection> {
    return this.replaceConnection(() => openConnection(this.link, deviceId, signal));
  }

  async disconnect(): Promise<void> {
    const connection = this.current?.connection;
    this.current = null;
    this.dispatchEvent('release');
    await connection?.disconnect();
  }

  private async replaceConnection(
    createConnection: () => Promise<IdentifiedConnection>,
  ): Promise<IdentifiedConnection> {
    if (this.current) await this.disconnect();
    this.dispatchEvent('connect');
    try {
      this.current = await createConnection();
    } catch (error) {
      const wasAttempted = !isMeterError(error, 'cancelled', 'bluetooth_unavailable');
      this.dispatchEvent(wasAttempted ? 'fail' : 'release');
      throw error;
    }
    this.current.connection.subscribeToDrop(() => {
      this.current = null;
      this.dispatchEvent('drop');
    });
    this.dispatchEvent('succeed');
    return this.current;
  }

  private async locateMeter(
    { serial, name, deviceId }: MeterAddress,
    signal: AbortSignal,
  ): Promise<IdentifiedConnection> {
    const known =
      deviceId && (await findMeter(this.link, { serial, deviceIds: [deviceId] }, signal));
    if (known) return known;

    this.dispatchEvent('search');
    const deviceIds = await scanForDeviceIds(this.link, name, signal);
    const found = await findMeter(this.link, { serial, deviceIds }, signal);
    if (found) return found;
    throw new MeterError('unreachable', `None of ${deviceIds.length} candidates has the serial`);
  }

  private dispatchEvent(event: ConnectionEvent): void {
    this.status = getNextStatus(this.status, event);
    this.onStatusChange?.(this.status);
  }
}
