import type { DistanceUnit } from './entities';
import { roundHalfUp } from './rounding';
import { convertFromMetres } from './units';

/** Seconds per 100 of `unit`, to 0.1 s. Null when `durationS` or `distanceM` is 0. */
export function calculatePace(
  durationS: number,
  distanceM: number,
  unit: DistanceUnit,
): number | null {
  if (durationS <= 0 || distanceM <= 0) return null;
  return roundHalfUp((durationS / convertFromMetres(distanceM, unit)) * 100, 1);
}
