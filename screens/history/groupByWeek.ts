import { groups } from 'd3-array';

import { type EpochDay, getWeekStartDay } from '../../domain/calendar';
import type { WorkoutSummary } from '../../domain/workouts/summary';

export interface HistoryWeek {
  key: string;
  startDay: EpochDay;
  data: WorkoutSummary[];
}

/** The weeks that have swims, newest first, as sections of a `SectionList`. */
export function groupByWeek(summaries: WorkoutSummary[], firstWeekday: number): HistoryWeek[] {
  return groups(summaries, ({ localDay }) => getWeekStartDay(localDay, firstWeekday))
    .sort(([leftDay], [rightDay]) => rightDay - leftDay)
    .map(([startDay, data]) => ({ key: String(startDay), startDay, data }));
}
