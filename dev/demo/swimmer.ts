import type { Style } from '../../domain/entities';

import type { Effort, PlannedSet } from './trainingPlans';

/** Steady freestyle in a 25 m pool, in seconds per 100 m. */
const INITIAL_BASE_PACE_S100 = 116;
export const CURRENT_BASE_PACE_S100 = 103;

const PACE_FACTOR_BY_STYLE = { free: 1, back: 1.12, breast: 1.24, fly: 1.07, mixed: 1 };
const PACE_FACTOR_BY_EFFORT = { kick: 1.45, easy: 1.06, steady: 0.99, fast: 0.96, race: 0.85 };

const STROKES_PER_M_BY_STYLE = { free: 0.64, back: 0.68, breast: 0.44, fly: 0.48, mixed: 0.6 };
const STROKE_FACTOR_BY_EFFORT = { kick: 0, easy: 0.95, steady: 1, fast: 1.05, race: 1.15 };

/** Riegel's model: race pace grows with this power of the distance. */
const FATIGUE_EXPONENT = 0.07;

/** `progress` runs from 0 at the start of a history to 1 at its end. */
export function calculateBasePaceS100(progress: number): number {
  return INITIAL_BASE_PACE_S100 + (CURRENT_BASE_PACE_S100 - INITIAL_BASE_PACE_S100) * progress;
}

export function calculateSetPaceS100(set: PlannedSet, basePaceS100: number): number {
  const fatigueFactor = set.effort === 'race' ? (set.distance / 100) ** FATIGUE_EXPONENT : 1;
  return (
    basePaceS100 *
    PACE_FACTOR_BY_STYLE[set.style] *
    PACE_FACTOR_BY_EFFORT[set.effort] *
    fatigueFactor
  );
}

/** The stroke gets longer as the swimmer gets faster. */
export function calculateStrokesPerM(style: Style, effort: Effort, basePaceS100: number): number {
  const techniqueFactor = basePaceS100 / CURRENT_BASE_PACE_S100;
  return STROKES_PER_M_BY_STYLE[style] * STROKE_FACTOR_BY_EFFORT[effort] * techniqueFactor;
}
