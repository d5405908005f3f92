import type { Style, Workout } from '../entities';
import { SECONDS_PER_HOUR } from '../units';

export const DEFAULT_WEIGHT_KG = 70;

/** Metabolic equivalents, in kcal per kg per hour. */
const MET_BY_STYLE: Record<Style, number> = {
  free: 8.3,
  back: 7.0,
  breast: 10.3,
  fly: 13.8,
  mixed: 8.3,
};

/** From the weight at import, else `currentWeightKg`, else the default weight. */
export function calculateCaloriesPerHour(
  workout: Pick<Workout, 'style' | 'weightKg'>,
  currentWeightKg: number | null,
): number {
  return MET_BY_STYLE[workout.style] * (workout.weightKg ?? currentWeightKg ?? DEFAULT_WEIGHT_KG);
}

/** Unrounded kcal. */
export function calculateCalories(
  workout: Pick<Workout, 'style' | 'durationS' | 'weightKg'>,
  currentWeightKg: number | null,
): number {
  return (
    (calculateCaloriesPerHour(workout, currentWeightKg) * workout.durationS) / SECONDS_PER_HOUR
  );
}
