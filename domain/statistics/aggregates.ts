import { groups } from 'd3-array';

import { convertDayToUtcDate } from '../calendar';
import { STYLES } from '../entities';
import { sumLaps } from '../laps/lapFigures';
import type { WorkoutAggregate, WorkoutSummary } from '../workouts/summary';

import { sumMetricByStyle } from './metrics';
import { calculateTotals } from './totals';

/** Sums the swims of each local month that every filter and formula treats alike. */
export function aggregateByMonth(summaries: WorkoutSummary[]): WorkoutAggregate[] {
  return groups(summaries, getGroupKey).map(([, group]) => sumGroup(group));
}

function getGroupKey(summary: WorkoutSummary): string {
  const { localDay, mode, poolLength, poolUnit, style, weightKg, distanceM } = summary;
  const month = convertDayToUtcDate(localDay).toISOString().slice(0, 'YYYY-MM'.length);
  return [month, mode, poolLength, poolUnit, style, weightKg, distanceM > 0].join();
}

function sumGroup(summaries: WorkoutSummary[]): WorkoutAggregate {
  if (!summaries[0]) throw new RangeError('summaries must not be empty');

  const { localDay, mode, poolLength, poolUnit, style, weightKg } = summaries[0];
  const { swimCount, distanceM, durationS } = calculateTotals(summaries);
  return {
    localDay,
    mode,
    poolLength,
    poolUnit,
    style,
    weightKg,
    swimCount,
    distanceM,
    durationS,
    styleTotals: {
      distanceM: sumMetricByStyle(summaries, 'distanceM', null),
      durationS: sumMetricByStyle(summaries, 'durationS', null),
    },
    fullStrokeTotals: sumFullStrokeTotals(summaries),
  };
}

function sumFullStrokeTotals(summaries: WorkoutSummary[]): WorkoutAggregate['fullStrokeTotals'] {
  const totalsByStyle: WorkoutAggregate['fullStrokeTotals'] = {};
  for (const style of STYLES) {
    const styleTotals = summaries.flatMap((summary) => summary.fullStrokeTotals[style] ?? []);
    if (styleTotals.length > 0) totalsByStyle[style] = sumLaps(styleTotals);
  }
  return totalsByStyle;
}
