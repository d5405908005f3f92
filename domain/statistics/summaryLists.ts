import type { WorkoutAggregate, WorkoutSummary } from '../workouts/summary';

import type { CalendarUnit } from './dayRanges';
import { filterByMode, type ModeFilter } from './filters';

/** A history without its deleted workouts, and two shorter lists that give the same figures. */
export interface SummaryLists {
  /** Newest first. */
  summaries: WorkoutSummary[];
  /** The best swims of each month, newest first. They include every personal best. */
  bestCandidates: WorkoutSummary[];
  monthlyAggregates: WorkoutAggregate[];
}

export function filterListsByMode(lists: SummaryLists, mode: ModeFilter): SummaryLists {
  return {
    summaries: filterByMode(lists.summaries, mode),
    bestCandidates: filterByMode(lists.bestCandidates, mode),
    monthlyAggregates: filterByMode(lists.monthlyAggregates, mode),
  };
}

/** The shortest list that can be grouped by `unit`. */
export function selectAggregates(lists: SummaryLists, unit: CalendarUnit): WorkoutAggregate[] {
  return unit === 'day' || unit === 'week' ? lists.summaries : lists.monthlyAggregates;
}
