import { BleAndroidErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import { MeterError } from '../../meter/MeterError';

const UNAVAILABLE_ERROR_CODES = [
  BleErrorCode.BluetoothUnsupported,
  BleErrorCode.BluetoothUnauthorized,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothInUnknownState,
  BleErrorCode.BluetoothResetting,
  BleErrorCode.LocationServicesDisabled,
];

/** Turns a `BleError` into a `MeterError`, and returns any other `error` unchanged. */
export function translateBleError(
  error: unknown,
  defaultKind: 'unreachable' | 'link_dropped',
): unknown {
  if (!(error instanceof BleError)) return error;

  const kind = UNAVAILABLE_ERROR_CODES.includes(error.errorCode)
    ? 'bluetooth_unavailable'
    : defaultKind;
  return new MeterError(kind, `ble-plx failed with errorCode ${error.errorCode}`, { cause: error });
}

/** Android's generic GATT status 133. A later attempt usually succeeds. */
export function isGatt133Error(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error;
}
