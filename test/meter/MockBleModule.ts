import { EventEmitter } from 'node:events';

/** ble-plx's native side rejects with its error as JSON in the message. */
export function createNativeError(errorCode: number, androidErrorCode: number | null = null) {
  return new Error(JSON.stringify({ errorCode, androidErrorCode }));
}

function encodeBase64(text: string) {
  return Buffer.from(text).toString('base64');
}

/** The native module of react-native-ble-plx 3.5, with one device. Its JavaScript runs unmocked. */
export class MockBleModule {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  readonly writtenFrames: string[] = [];
  adapterState = 'PoweredOn';
  mtu = 247;
  isInRange = true;
  isConnected = false;
  isScanning = false;

  private readonly events = new EventEmitter();
  private readonly scanStartTimesMs: number[] = [];
  private rejectConnect?: (error: Error) => void;
  private monitor?: { transactionId: string; reject: (error: Error) => void };

  constructor(private readonly platform: 'ios' | 'android') {}

  readonly createClient = jest.fn();
  readonly destroyClient = jest.fn();
  readonly state = async () => this.adapterState;
  readonly isDeviceConnected = async () => this.isConnected;
  readonly servicesForDevice = async () => [];
  readonly requestConnectionPriorityForDevice = async (id: string) => ({ id });
  readonly discoverAllServicesAndCharacteristicsForDevice = jest.fn(async (id: string) => ({ id }));
  readonly requestMTUForDevice = async (id: string) => ({ id, mtu: this.mtu });
  readonly readCharacteristicForDevice = jest.fn(async () => ({
    value: encodeBase64('LC-004F21'),
  }));

  readonly startDeviceScan = jest.fn(async () => {
    const recentStarts = this.scanStartTimesMs.filter((startMs) => Date.now() - startMs < 30_000);
    if (this.platform === 'android' && recentStarts.length >= 5) return this.emitScanError(600);
    this.scanStartTimesMs.push(Date.now());
    this.isScanning = true;
  });

  readonly stopDeviceScan = jest.fn(async () => {
    this.isScanning = false;
  });

  readonly connectToDevice = jest.fn(async (id: string, { requestMTU = 23, timeout }) => {
    if (!this.isInRange) {
      await new Promise((_, reject) => {
        this.rejectConnect = reject;
        if (timeout) setTimeout(() => reject(createNativeError(3)), timeout);
      });
    }
    this.isConnected = true;
    // iOS reports the MTU before it has negotiated one.
    return { id, mtu: this.platform === 'ios' ? 23 : Math.min(requestMTU, this.mtu) };
  });

  readonly cancelDeviceConnection = async (id: string) => {
    this.rejectConnect?.(createNativeError(2));
    if (!this.isConnected) throw createNativeError(205);
    this.emitDisconnection(id);
    return { id };
  };

  readonly writeCharacteristicForDevice = jest.fn(async (_id, _service, _characteristic, value) => {
    if (!this.isConnected) throw createNativeError(205);
    this.writtenFrames.push(Buffer.from(value, 'base64').toString());
    return { value };
  });

  readonly monitorCharacteristicForDevice = (_id, _service, _characteristic, transactionId) =>
    new Promise((_, reject) => {
      const isDiscovered =
        this.discoverAllServicesAndCharacteristicsForDevice.mock.calls.length > 0;
      if (!isDiscovered) reject(createNativeError(303));
      this.monitor = { transactionId, reject };
    });

  readonly cancelTransaction = () => this.emitMonitorError(2);

  addListener(eventName: string, listener: () => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  emitState(adapterState: string) {
    this.adapterState = adapterState;
    this.events.emit(this.StateChangeEvent, adapterState);
  }

  emitAdvertisement(device: object) {
    if (this.isScanning) this.events.emit(this.ScanEvent, [null, device]);
  }

  emitScanError(errorCode: number) {
    this.events.emit(this.ScanEvent, [createNativeError(errorCode).message, null]);
  }

  emitNotification(text: string) {
    const characteristic = { value: encodeBase64(text) };
    this.events.emit(this.ReadEvent, [null, characteristic, this.monitor?.transactionId]);
  }

  emitMonitorError(errorCode: number) {
    this.monitor?.reject(createNativeError(errorCode));
  }

  /** The error is null whether or not the disconnection was requested. */
  emitDisconnection(id: string) {
    this.isConnected = false;
    this.emitMonitorError(201);
    this.events.emit(this.DisconnectionEvent, [null, { id }]);
  }
}
