import { Platform } from 'react-native';
import { type BleManager, ConnectionPriority, type Device } from 'react-native-ble-plx';

import { MAX_FRAME_BYTES } from '../../meter/frameCodec';
import { MeterError, throwIfAborted } from '../../meter/MeterError';
import { waitForDelay } from '../../meter/waitForDelay';

import { BleConnection, cancelConnection } from './BleConnection';
import { isGatt133Error, translateBleError } from './bleErrors';

/** iOS would otherwise wait forever. */
const CONNECT_TIMEOUT_MS = 8000;
const MAX_CONNECT_ATTEMPT_COUNT = 3;
const GATT_133_RETRY_DELAY_MS = 500;

const ATT_HEADER_BYTES = 3;
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 247;
/** Below this, most of a frame would be its header. */
const MIN_MTU = 80;

export async function connectToDevice(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
): Promise<BleConnection> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptConnection(manager, deviceId, signal);
    } catch (error) {
      throwIfAborted(signal);
      const canRetry = isGatt133Error(error) && attemptCount < MAX_CONNECT_ATTEMPT_COUNT;
      if (!canRetry) throw translateBleError(error, 'unreachable');
      await waitForDelay(GATT_133_RETRY_DELAY_MS, signal);
    }
  }
}

async function attemptConnection(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
): Promise<BleConnection> {
  throwIfAborted(signal);
  // Cancelling makes the pending step reject.
  const handleAbort = (): void => void cancelConnection(manager, deviceId);
  signal.addEventListener('abort', handleAbort);
  try {
    const options = { requestMTU: REQUESTED_MTU, timeout: CONNECT_TIMEOUT_MS };
    const device = await manager.connectToDevice(deviceId, options);
    await device.discoverAllServicesAndCharacteristics();
    await device.requestConnectionPriority(ConnectionPriority.High);
    const maxFrameBytes = await readMaxFrameBytes(device);
    throwIfAborted(signal);
    return new BleConnection(manager, deviceId, maxFrameBytes);
  } catch (error) {
    await cancelConnection(manager, deviceId);
    throw error;
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}

async function readMaxFrameBytes(device: Device): Promise<number> {
  // iOS negotiates by itself after connecting, and `requestMTU` only rereads the result.
  const { mtu } = Platform.OS === 'ios' ? await device.requestMTU(REQUESTED_MTU) : device;
  const isNegotiationPending = Platform.OS === 'ios' && mtu === DEFAULT_MTU;
  if (isNegotiationPending) return MAX_FRAME_BYTES;

  if (mtu < MIN_MTU) {
    throw new MeterError('unreachable', `mtu must be at least ${MIN_MTU}, got ${mtu}`);
  }
  return Math.min(MAX_FRAME_BYTES, mtu - ATT_HEADER_BYTES);
}
