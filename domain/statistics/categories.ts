import { greatest, sort } from 'd3-array';

import { DISTANCE_UNITS, type Style, STYLES } from '../entities';
import type { Pool } from '../laps/lapFigures';
import type { WorkoutAggregate, WorkoutSummary } from '../workouts/summary';

import { sumMetricByStyle } from './metrics';

const RECENT_SWIM_COUNT = 20;

/** Where a swim took place. Times from different venues are never compared. */
export type Venue = Pool | 'open_water';

/** The swimming that one trend or one table of personal bests covers. */
export interface Category {
  style: Style;
  venue: Venue;
}

export function isSameVenue(left: Venue, right: Venue): boolean {
  if (left === 'open_water' || right === 'open_water') return left === right;
  return left.poolLength === right.poolLength && left.poolUnit === right.poolUnit;
}

export function filterByVenue<Item extends WorkoutAggregate>(items: Item[], venue: Venue): Item[] {
  if (venue === 'open_water') return items.filter(({ mode }) => mode === 'open_water');
  const { poolLength, poolUnit } = venue;
  return items.filter((item) => item.poolLength === poolLength && item.poolUnit === poolUnit);
}

/** Metre pools, then yard pools, each from short to long, then open water. */
export function listVenues(summaries: WorkoutSummary[]): Venue[] {
  const pools = DISTANCE_UNITS.flatMap((poolUnit) => {
    const unitSummaries = summaries.filter((summary) => summary.poolUnit === poolUnit);
    const poolLengths = sort(new Set(unitSummaries.map(({ poolLength }) => poolLength)));
    return poolLengths.flatMap((poolLength) =>
      poolLength === null ? [] : { poolLength, poolUnit },
    );
  });
  const hasOpenWater = summaries.some(({ mode }) => mode === 'open_water');
  return hasOpenWater ? [...pools, 'open_water'] : pools;
}

/** The styles that have a pace in `summaries`. A style that was only kicked has none. */
export function listStyles(summaries: WorkoutSummary[]): Style[] {
  return STYLES.filter((style) =>
    summaries.some((summary) =>
      summary.mode === 'pool' ? style in summary.fullStrokeTotals : summary.style === style,
    ),
  );
}

/** The style with the most distance at `venue`. */
export function findMainStyle(summaries: WorkoutSummary[], venue: Venue): Style {
  const venueSummaries = filterByVenue(summaries, venue);
  const distancesM = sumMetricByStyle(venueSummaries, 'distanceM', null);
  return greatest(listStyles(venueSummaries), (style) => distancesM[style]) ?? 'free';
}

/** The main style in the pool that recent swims used most. `summaries` are newest first. */
export function findDefaultCategory(summaries: WorkoutSummary[]): Category {
  const recentSummaries = summaries.slice(0, RECENT_SWIM_COUNT);
  const pools = listVenues(recentSummaries).filter((venue) => venue !== 'open_water');
  const venue =
    greatest(pools, (pool) => filterByVenue(recentSummaries, pool).length) ?? 'open_water';
  return { venue, style: findMainStyle(recentSummaries, venue) };
}
