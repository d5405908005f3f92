import type { DistanceUnit, Settings, UnitSystem, Workout } from './entities';

const METRES_PER_UNIT = { m: 1, yd: 0.9144, km: 1000, mi: 1609.344 };
const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };
const MAX_TOTAL_YD = 100_000;

export type LongDistanceUnit = 'km' | 'mi';
export type WeightUnit = Settings['weightUnit'];

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

export function convertToMetres(distance: number, unit: DistanceUnit | LongDistanceUnit): number {
  return distance * METRES_PER_UNIT[unit];
}

export function convertFromMetres(
  distanceM: number,
  unit: DistanceUnit | LongDistanceUnit,
): number {
  return distanceM / METRES_PER_UNIT[unit];
}

export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return weight * KILOGRAMS_PER_UNIT[unit];
}

export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return weightKg / KILOGRAMS_PER_UNIT[unit];
}

export function getDistanceUnit(units: UnitSystem): DistanceUnit {
  return units === 'metric' ? 'm' : 'yd';
}

export function getWeightUnit(units: UnitSystem): WeightUnit {
  return units === 'metric' ? 'kg' : 'lb';
}

/** The unit for a sum of swims. Pool swimmers count yards until the figure gets too long to read. */
export function getTotalDistanceUnit(
  distanceM: number,
  units: UnitSystem,
): DistanceUnit | LongDistanceUnit {
  if (units === 'metric') return distanceM < METRES_PER_UNIT.km ? 'm' : 'km';
  return convertFromMetres(distanceM, 'yd') < MAX_TOTAL_YD ? 'yd' : 'mi';
}

/** A pool swim is shown in its own unit; an open water swim follows the user's units. */
export function getWorkoutUnit(
  workout: Pick<Workout, 'mode' | 'poolUnit'>,
  units: UnitSystem,
): DistanceUnit {
  return workout.mode === 'pool' ? workout.poolUnit : getDistanceUnit(units);
}
