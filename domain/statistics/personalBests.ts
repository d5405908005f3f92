import { type Mode, type Style, STYLES } from '../entities';
import { BEST_EFFORT_DISTANCES } from '../workouts/bestEfforts';
import type { WorkoutSummary } from '../workouts/summary';

import { type Category, filterByVenue, listVenues } from './categories';

interface BestEffort {
  style: Style;
  /** In the workout's `poolUnit`. */
  distance: number;
  durationS: number;
}

export interface PersonalBest {
  effort: BestEffort;
  summary: WorkoutSummary;
}

/**
 * The fastest effort of `category` at each distance, shortest distance first. Throughout this file,
 * `summaries` are newest first, and a tie leaves a best with the earlier swim.
 */
export function findPersonalBests(summaries: WorkoutSummary[], category: Category): PersonalBest[] {
  return findStyleBests(filterByVenue(summaries, category.venue), category.style);
}

/** The longest pool swim and the longest open water swim, as far as they exist. */
export function findLongestSwims(summaries: WorkoutSummary[]): WorkoutSummary[] {
  const longestByMode: Partial<Record<Mode, WorkoutSummary>> = {};
  const maxDistancesM: Record<Mode, number> = { pool: 0, open_water: 0 };
  for (const summary of summaries) {
    const distanceM = summary.correctedDistanceM ?? summary.distanceM;
    if (distanceM > 0 && distanceM >= maxDistancesM[summary.mode]) {
      maxDistancesM[summary.mode] = distanceM;
      longestByMode[summary.mode] = summary;
    }
  }
  return [longestByMode.pool, longestByMode.open_water].filter((summary) => summary !== undefined);
}

/** The workouts that hold a best time in any style and pool, or are a longest swim. */
export function findPersonalBestWorkoutIds(summaries: WorkoutSummary[]): Set<string> {
  const bests = listVenues(summaries).flatMap((venue) =>
    findPoolBests(filterByVenue(summaries, venue)),
  );
  const bestSummaries = [...bests.map(({ summary }) => summary), ...findLongestSwims(summaries)];
  return new Set(bestSummaries.map(({ id }) => id));
}

/** The bests of every style, from `summaries` of one pool. */
export function findPoolBests(summaries: WorkoutSummary[]): PersonalBest[] {
  return STYLES.flatMap((style) => findStyleBests(summaries, style));
}

function findStyleBests(summaries: WorkoutSummary[], style: Style): PersonalBest[] {
  const distances = summaries[0] ? BEST_EFFORT_DISTANCES[summaries[0].poolUnit] : [];
  const minDurationsS = distances.map(() => Infinity);
  const bestSummaries: WorkoutSummary[] = [];

  for (const summary of summaries) {
    summary.bestDurationsS[style]?.forEach((durationS, index) => {
      if (durationS !== null && durationS <= (minDurationsS[index] ?? Infinity)) {
        minDurationsS[index] = durationS;
        bestSummaries[index] = summary;
      }
    });
  }

  return distances.flatMap((distance, index) => {
    const summary = bestSummaries[index];
    const durationS = minDurationsS[index];
    return summary && durationS ? { effort: { style, distance, durationS }, summary } : [];
  });
}
