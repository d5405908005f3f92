import { sort } from 'd3-array';

import { DAYS_PER_WEEK, type EpochDay, getWeekStartDay } from '../calendar';
import type { WorkoutSummary } from '../workouts/summary';

import { splitRange } from './dayRanges';
import { filterByRange } from './filters';
import { calculateRangeTotals, type RangeTotals } from './totals';

interface WeeklyStreaks {
  currentWeekCount: number;
  longestWeekCount: number;
}

interface CalendarOptions {
  lastDay: EpochDay;
  weekCount: number;
  firstWeekday: number;
}

/** Every day from the start of the first of `weekCount` weeks to `lastDay`. */
export function listCalendarDays(
  summaries: WorkoutSummary[],
  { lastDay, weekCount, firstWeekday }: CalendarOptions,
): RangeTotals[] {
  const startDay = getWeekStartDay(lastDay, firstWeekday) - (weekCount - 1) * DAYS_PER_WEEK;
  const range = { startDay, endDay: lastDay };
  return calculateRangeTotals(
    filterByRange(summaries, range),
    splitRange(range, 'day', firstWeekday),
  );
}

/** Runs of consecutive weeks with a swim. The current week breaks a run only once it is over. */
export function calculateWeeklyStreaks(
  summaries: WorkoutSummary[],
  today: EpochDay,
  firstWeekday: number,
): WeeklyStreaks {
  const weekStartDays = new Set(
    summaries.map(({ localDay }) => getWeekStartDay(localDay, firstWeekday)),
  );
  const streaksByWeek = new Map<EpochDay, number>();
  for (const startDay of sort(weekStartDays)) {
    streaksByWeek.set(startDay, (streaksByWeek.get(startDay - DAYS_PER_WEEK) ?? 0) + 1);
  }

  const thisWeek = getWeekStartDay(today, firstWeekday);
  return {
    currentWeekCount:
      streaksByWeek.get(thisWeek) ?? streaksByWeek.get(thisWeek - DAYS_PER_WEEK) ?? 0,
    longestWeekCount: Math.max(0, ...streaksByWeek.values()),
  };
}
