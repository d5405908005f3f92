import { sum } from 'd3-array';

import { type DistanceUnit, type Step, type Style, STYLES } from '../entities';
import { calculatePace } from '../pace';
import { roundHalfUp } from '../rounding';
import { convertToMetres } from '../units';
import type { WorkoutSummary } from '../workouts/summary';

import type { ProgramContent } from './steps';

/** Seconds per 100 m. */
export type PacesByStyle = Record<Style, number>;

/** The paces of a recreational swimmer. */
export const DEFAULT_PACES: PacesByStyle = {
  free: 120,
  back: 135,
  breast: 145,
  fly: 130,
  mixed: 135,
};

const RECENT_SWIM_COUNT = 10;
const MIN_SAMPLE_DISTANCE_M = 200;
/** An estimated distance is rounded to a multiple of this. */
const DISTANCE_PRECISION = 25;

export interface ProgramTotals {
  /** In the program's unit. */
  distance: number;
  /** True if a step is swum by time, so that its distance depends on the pace. */
  isDistanceEstimated: boolean;
  /** With rests. */
  durationS: number;
}

/** The pace of each style over the latest pool swims, or its default. `summaries` are newest first. */
export function calculateRecentPaces(summaries: WorkoutSummary[]): PacesByStyle {
  const recentTotals = summaries
    .filter(({ mode }) => mode === 'pool')
    .slice(0, RECENT_SWIM_COUNT)
    .map(({ styleTotals }) => styleTotals);

  const paces = { ...DEFAULT_PACES };
  for (const style of STYLES) {
    const distanceM = sum(recentTotals, (totals) => totals.distanceM[style]);
    const durationS = sum(recentTotals, (totals) => totals.durationS[style]);
    const paceS100 = calculatePace(durationS, distanceM, 'm');
    if (paceS100 && distanceM >= MIN_SAMPLE_DISTANCE_M) paces[style] = paceS100;
  }
  return paces;
}

/** One repeat without its rest, in `unit`. `paces` apply to a step that has no target pace. */
export function estimateRepeat(
  step: Step,
  unit: DistanceUnit,
  paces: PacesByStyle,
): { distance: number; durationS: number } {
  if (step.kind === 'rest') return { distance: 0, durationS: step.value };
  const paceS100 = step.paceS100 ?? paces[step.style] * convertToMetres(1, unit);
  if (step.target === 'distance') {
    return { distance: step.value, durationS: (step.value * paceS100) / 100 };
  }
  return { distance: (step.value / paceS100) * 100, durationS: step.value };
}

export function estimateProgram(
  { steps, distanceUnit }: Omit<ProgramContent, 'name'>,
  paces: PacesByStyle,
): ProgramTotals {
  let distance = 0;
  let durationS = 0;
  for (const step of steps) {
    const repeat = estimateRepeat(step, distanceUnit, paces);
    distance += step.repeats * repeat.distance;
    durationS += step.repeats * (repeat.durationS + (step.restDurationS ?? 0));
  }

  const isDistanceEstimated = steps.some(
    ({ kind, target }) => kind !== 'rest' && target === 'time',
  );
  if (isDistanceEstimated) {
    distance = roundHalfUp(distance / DISTANCE_PRECISION) * DISTANCE_PRECISION;
  }
  return { distance, isDistanceEstimated, durationS };
}
