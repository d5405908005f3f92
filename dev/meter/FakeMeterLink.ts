import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SECOND } from '../../domain/units';
import { countUtf8Bytes } from '../../services/meter/frameCodec';
import { MeterError, throwIfAborted } from '../../services/meter/MeterError';
import {
  allowsConnection,
  type BluetoothState,
  type MeterConnection,
  type MeterLink,
  type ScanOptions,
} from '../../services/meter/MeterLink';
import { waitForDelay } from '../../services/meter/waitForDelay';
import type { Unsubscribe } from '../../services/Services';

import { FakeConnection } from './FakeConnection';
import type { FakeMeter } from './FakeMeter';
import { advanceFaults, type FaultCounter, type LinkFault } from './linkFaults';

/** Connection, MTU exchange and service discovery. */
const CONNECT_DURATION_MS = 1000;

export interface FakeLinkState {
  bluetoothState: BluetoothState;
  /** The user's answer to the permission prompt. */
  grantsPermission: boolean;
  /** Null makes every step instant, without timers. */
  bytesPerSecond: number | null;
  pendingFaults: LinkFault[];
}

interface FakeLinkOptions extends Partial<FakeLinkState> {
  /** Replaces the timer behind the link's speed, to run in simulated time. */
  waitForDelay?: typeof waitForDelay;
}

/** One phone's Bluetooth, carrying real frames to and from `meters`. */
export class FakeMeterLink implements MeterLink {
  readonly store: StoreApi<FakeLinkState>;
  /** The number of frames that meters have sent over this link. */
  replyFrameCount = 0;

  private readonly waitForDelay: typeof waitForDelay;
  private connection: FakeConnection | undefined;

  constructor(
    readonly meters: FakeMeter[],
    options: FakeLinkOptions = {},
  ) {
    this.waitForDelay = options.waitForDelay ?? waitForDelay;
    this.store = createStore<FakeLinkState>(() => ({
      bluetoothState: options.bluetoothState ?? 'ready',
      grantsPermission: options.grantsPermission ?? true,
      bytesPerSecond: options.bytesPerSecond ?? null,
      pendingFaults: options.pendingFaults ?? [],
    }));
    this.store.subscribe(({ bluetoothState }) => {
      if (!allowsConnection(bluetoothState)) this.connection?.dropLink();
    });
  }

  get state(): FakeLinkState {
    return this.store.getState();
  }

  setState(changes: Partial<FakeLinkState>): void {
    this.store.setState(changes);
  }

  injectFault(fault: LinkFault): void {
    this.setState({ pendingFaults: [...this.state.pendingFaults, fault] });
  }

  clearFaults(): void {
    this.setState({ pendingFaults: [] });
  }

  async getBluetoothState(): Promise<BluetoothState> {
    return this.state.bluetoothState;
  }

  subscribeToBluetoothState(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.bluetoothState !== previous.bluetoothState) listener();
    });
  }

  async requestPermission(): Promise<void> {
    if (this.state.bluetoothState !== 'permission_not_requested') return;
    this.setState({ bluetoothState: this.state.grantsPermission ? 'ready' : 'permission_denied' });
  }

  async scanForMeters({ onAdvertisement, signal, durationMs }: ScanOptions): Promise<void> {
    if (this.state.bluetoothState !== 'ready') throw this.createUnavailableError();

    function advertiseMeter({ deviceId, name, state, isConnected }: FakeMeter): void {
      if (!state.isInRange || isConnected) return;
      onAdvertisement({ deviceId, name, rssiDbm: state.rssiDbm });
    }

    const subscriptions = this.meters.map((meter) =>
      meter.store.subscribe(() => advertiseMeter(meter)),
    );
    this.meters.forEach(advertiseMeter);
    await (durationMs ? this.simulateDelay(durationMs, signal) : waitForDelay(Infinity, signal));
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async connect(deviceId: string, signal: AbortSignal): Promise<MeterConnection> {
    if (!allowsConnection(this.state.bluetoothState)) throw this.createUnavailableError();

    await this.simulateDelay(CONNECT_DURATION_MS, signal);
    throwIfAborted(signal);
    const meter = this.meters.find((candidate) => candidate.deviceId === deviceId);
    if (!meter?.state.isInRange || meter.isConnected) {
      throw new MeterError('unreachable', `Device ${deviceId} is not advertising`);
    }
    this.connection = new FakeConnection(meter, {
      waitForTransmission: (frame) => this.waitForTransmission(frame),
      takeDueFault: (counter) => this.takeDueFault(counter),
    });
    return this.connection;
  }

  private async simulateDelay(delayMs: number, signal: AbortSignal): Promise<void> {
    if (this.state.bytesPerSecond) await this.waitForDelay(delayMs, signal);
  }

  private async waitForTransmission(frame: string): Promise<void> {
    const { bytesPerSecond } = this.state;
    if (!bytesPerSecond) return;
    await this.waitForDelay((countUtf8Bytes(frame) / bytesPerSecond) * MS_PER_SECOND);
  }

  private takeDueFault(counter: FaultCounter): LinkFault | undefined {
    if (counter === 'frame') this.replyFrameCount += 1;
    if (this.state.pendingFaults.length === 0) return undefined;

    const { dueFault, pendingFaults } = advanceFaults(this.state.pendingFaults, counter);
    this.setState({ pendingFaults });
    return dueFault;
  }

  private createUnavailableError(): MeterError {
    return new MeterError(
      'bluetooth_unavailable',
      `bluetoothState is ${this.state.bluetoothState}`,
    );
  }
}
