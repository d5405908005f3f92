import { flatGroup } from 'd3-array';

import { type Mode, type Style, STYLES } from '../entities';
import type { BestEffort } from '../workouts/bestEfforts';
import type { WorkoutSummary } from '../workouts/summary';

import { type Category, filterByVenue } from './categories';

export interface PersonalBest {
  effort: BestEffort;
  summary: WorkoutSummary;
}

/** The fastest effort of `category` at each distance, shortest distance first. */
export function findPersonalBests(summaries: WorkoutSummary[], category: Category): PersonalBest[] {
  const bests = findPoolBests(filterByVenue(summaries, category.venue), [category.style]);
  return bests.sort((left, right) => left.effort.distance - right.effort.distance);
}

/** The longest pool swim and the longest open water swim, as far as they exist. */
export function findLongestSwims(summaries: WorkoutSummary[]): WorkoutSummary[] {
  const longestByMode: Partial<Record<Mode, WorkoutSummary>> = {};
  for (const summary of listOldestFirst(summaries)) {
    if (summary.distanceM > (longestByMode[summary.mode]?.distanceM ?? 0)) {
      longestByMode[summary.mode] = summary;
    }
  }
  return [longestByMode.pool, longestByMode.open_water].filter((summary) => summary !== undefined);
}

/** The workouts that hold a best time in any style and pool, or are a longest swim. */
export function findPersonalBestWorkoutIds(summaries: WorkoutSummary[]): Set<string> {
  const poolGroups = flatGroup(
    summaries,
    ({ poolUnit }) => poolUnit,
    ({ poolLength }) => poolLength,
  );
  const bests = poolGroups.flatMap(([, , poolSummaries]) => findPoolBests(poolSummaries));
  const bestSummaries = [...bests.map(({ summary }) => summary), ...findLongestSwims(summaries)];
  return new Set(bestSummaries.map(({ id }) => id));
}

/** The bests of `styles`, from `summaries` of one pool. */
export function findPoolBests(
  summaries: WorkoutSummary[],
  styles: readonly Style[] = STYLES,
): PersonalBest[] {
  const bestsByStyle = new Map(styles.map((style) => [style, new Map<number, PersonalBest>()]));
  for (const summary of listOldestFirst(summaries)) {
    for (const effort of summary.bestEfforts) {
      const bestsByDistance = bestsByStyle.get(effort.style);
      if (!bestsByDistance) continue;
      const best = bestsByDistance.get(effort.distance);
      if (!best || effort.durationS < best.effort.durationS) {
        bestsByDistance.set(effort.distance, { effort, summary });
      }
    }
  }
  return [...bestsByStyle.values()].flatMap((bestsByDistance) => [...bestsByDistance.values()]);
}

/** `summaries` are newest first, and a tie leaves a best with the swim that set it. */
function listOldestFirst(summaries: WorkoutSummary[]): WorkoutSummary[] {
  return [...summaries].reverse();
}
