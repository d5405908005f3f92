import type { Mode } from '../entities';
import type { WorkoutAggregate } from '../workouts/summary';

import type { DayRange } from './dayRanges';

export type ModeFilter = Mode | 'all';

export const MODE_FILTERS = ['all', 'pool', 'open_water'] as const satisfies ModeFilter[];

export function filterByMode<Item extends WorkoutAggregate>(
  items: Item[],
  mode: ModeFilter,
): Item[] {
  return mode === 'all' ? items : items.filter((item) => item.mode === mode);
}

export function filterByRange<Item extends WorkoutAggregate>(
  items: Item[],
  range: DayRange,
): Item[] {
  const { startDay, endDay } = range;
  return items.filter(({ localDay }) => localDay >= startDay && localDay <= endDay);
}
