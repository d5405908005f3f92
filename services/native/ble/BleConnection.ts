import { decode, encode } from 'js-base64';
import { BleError, type BleManager, type Subscription } from 'react-native-ble-plx';

import { ListenerSet } from '../../meter/ListenerSet';
import type { MeterConnection } from '../../meter/MeterLink';

import { translateBleError } from './bleErrors';
import {
  COMMAND_CHARACTERISTIC_UUID,
  DATA_CHARACTERISTIC_UUID,
  DEVICE_INFORMATION_SERVICE_UUID,
  METER_SERVICE_UUID,
  SERIAL_CHARACTERISTIC_UUID,
} from './gattProfile';

/** A connected device whose services have been discovered. */
export class BleConnection implements MeterConnection {
  private readonly frameListeners = new ListenerSet<string>();
  private readonly dropListeners = new ListenerSet();
  private readonly subscriptions: Subscription[];
  private isOpen = true;

  readonly subscribeToFrames = this.frameListeners.subscribe;
  readonly subscribeToDrop = this.dropListeners.subscribe;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    readonly maxFrameBytes: number,
  ) {
    this.subscriptions = [
      // This event's error is always null, so only `isOpen` tells a drop from our own disconnect.
      manager.onDeviceDisconnected(deviceId, () => this.handleDrop()),
      manager.monitorCharacteristicForDevice(
        deviceId,
        METER_SERVICE_UUID,
        DATA_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) this.handleDrop();
          const base64Frame = characteristic?.value;
          if (this.isOpen && base64Frame) this.frameListeners.emit(decode(base64Frame));
        },
      ),
    ];
  }

  async readSerial(): Promise<string> {
    const { value } = await this.runOperation(
      this.manager.readCharacteristicForDevice(
        this.deviceId,
        DEVICE_INFORMATION_SERVICE_UUID,
        SERIAL_CHARACTERISTIC_UUID,
      ),
    );
    return decode(value ?? '');
  }

  async writeFrame(frame: string): Promise<void> {
    await this.runOperation(
      this.manager.writeCharacteristicWithResponseForDevice(
        this.deviceId,
        METER_SERVICE_UUID,
        COMMAND_CHARACTERISTIC_UUID,
        encode(frame),
      ),
    );
  }

  async disconnect(): Promise<void> {
    if (!this.isOpen) return;

    this.isOpen = false;
    this.subscriptions.forEach((subscription) => subscription.remove());
    await cancelConnection(this.manager, this.deviceId);
  }

  private async runOperation<Result>(operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      // The meter may hold part of a command, which only a new connection discards.
      this.handleDrop();
      throw translateBleError(error, 'link_dropped');
    }
  }

  private handleDrop(): void {
    if (!this.isOpen) return;

    void this.disconnect();
    this.dropListeners.emit();
  }
}

/** Ends a connection or an attempt to connect. */
export async function cancelConnection(manager: BleManager, deviceId: string): Promise<void> {
  try {
    await manager.cancelDeviceConnection(deviceId);
  } catch (error) {
    // ble-plx rejects when the device is disconnected already, which is the intended result.
    if (!(error instanceof BleError)) throw error;
  }
}
