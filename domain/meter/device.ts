import type { Meter } from '../entities';

const LOW_BATTERY_PCT = 20;
const LOW_FLASH_FREE_PCT = 10;
const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

export type SignalStrength = 'strong' | 'fair' | 'weak';

export function isBatteryLow(meter: Pick<Meter, 'battery'>): boolean {
  return meter.battery <= LOW_BATTERY_PCT;
}

export function isFlashLow(meter: Pick<Meter, 'flashFreePct'>): boolean {
  return meter.flashFreePct <= LOW_FLASH_FREE_PCT;
}

export function supportsOpenWater(meter: Pick<Meter, 'model'>): boolean {
  return meter.model === 'full';
}

export function getSignalStrength(rssiDbm: number): SignalStrength {
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'strong';
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}
