import { useActiveMeter } from '../../context/useMeterStores';
import { supportsOpenWater } from '../../domain/meter/device';

/** False without a meter, so that courses can be drawn before pairing. */
export function useHasPoolOnlyMeter(): boolean {
  const meter = useActiveMeter();
  return meter !== undefined && !supportsOpenWater(meter);
}
