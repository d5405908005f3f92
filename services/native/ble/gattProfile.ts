/** The meter's custom service. These UUIDs are assumptions: see docs/meter-protocol.md. */
export const METER_SERVICE_UUID = '7c1e0001-5b8a-4f3d-9e62-0a4c8d21b7f5';
export const COMMAND_CHARACTERISTIC_UUID = '7c1e0002-5b8a-4f3d-9e62-0a4c8d21b7f5';
export const DATA_CHARACTERISTIC_UUID = '7c1e0003-5b8a-4f3d-9e62-0a4c8d21b7f5';

/** Assigned by the Bluetooth SIG. */
export const DEVICE_INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
export const SERIAL_CHARACTERISTIC_UUID = '00002a25-0000-1000-8000-00805f9b34fb';
