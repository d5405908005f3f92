import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceConfig, Meter } from '../domain/entities';
import type { BluetoothStoreState } from '../stores/meter/bluetoothStore';
import type { ConnectionState } from '../stores/meter/connectionStore';
import { selectActiveMeter, selectConfig } from '../stores/meter/selectors';
import type { SyncState } from '../stores/meter/syncStore';

import { useAccount, useAccountData } from './AccountContext';

export function useBluetooth<Slice>(selector: (state: BluetoothStoreState) => Slice): Slice {
  return useStore(useAccount().meter.bluetoothStore, selector);
}

export function useConnection<Slice>(selector: (state: ConnectionState) => Slice): Slice {
  return useStore(useAccount().meter.connectionStore, selector);
}

export function useSync<Slice>(selector: (state: SyncState) => Slice): Slice {
  return useStore(useAccount().meter.syncStore, selector);
}

export function useActiveMeter(): Meter | undefined {
  return useAccountData(selectActiveMeter);
}

/** The stored configuration of the meter with `serial`, or else the default one. */
export function useConfig(serial: string): DeviceConfig {
  return useAccountData(useShallow((data) => selectConfig(data, serial)));
}

export function useBaselineConfig(): DeviceConfig | undefined {
  return useStore(useAccount().meter.transferStore, (state) => state.baselineConfig);
}
