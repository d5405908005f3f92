import type { Mode } from '../entities';
import type { WorkoutSummary } from '../workouts/summary';

import type { DayRange } from './dayRanges';

export type ModeFilter = Mode | 'all';

export const MODE_FILTERS = ['all', 'pool', 'open_water'] as const satisfies ModeFilter[];

export function filterByMode(summaries: WorkoutSummary[], mode: ModeFilter): WorkoutSummary[] {
  return mode === 'all' ? summaries : summaries.filter((summary) => summary.mode === mode);
}

export function filterByRange(summaries: WorkoutSummary[], range: DayRange): WorkoutSummary[] {
  const { startDay, endDay } = range;
  return summaries.filter(({ localDay }) => localDay >= startDay && localDay <= endDay);
}
