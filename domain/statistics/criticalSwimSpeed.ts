import type { EpochDay } from '../calendar';
import { roundHalfUp } from '../rounding';
import type { WorkoutSummary } from '../workouts/summary';

import type { Category } from './categories';
import { findPersonalBests, type PersonalBest } from './personalBests';

export const RECENT_DAY_COUNT = 90;

const SHORT_DISTANCE = 200;
const LONG_DISTANCE = 400;

interface CriticalSwimSpeed {
  /** Per 100 of the pool's unit. */
  paceS100: number;
  /** The 200 and the 400 that give the pace. */
  trials: [PersonalBest, PersonalBest];
}

/**
 * The pace over the extra 200 of the best recent 400 against the best recent 200. Null when one is
 * missing, or when the 400 has the faster pace, which shows that the 200 was no full effort.
 */
export function calculateCriticalSwimSpeed(
  summaries: WorkoutSummary[],
  category: Category,
  today: EpochDay,
): CriticalSwimSpeed | null {
  const recentSummaries = summaries.filter(({ localDay }) => today - localDay < RECENT_DAY_COUNT);
  const bests = findPersonalBests(recentSummaries, category);
  const shortTrial = bests.find(({ effort }) => effort.distance === SHORT_DISTANCE);
  const longTrial = bests.find(({ effort }) => effort.distance === LONG_DISTANCE);
  if (!shortTrial || !longTrial) return null;

  const extraDurationS = longTrial.effort.durationS - shortTrial.effort.durationS;
  if (extraDurationS < shortTrial.effort.durationS) return null;
  return {
    paceS100: roundHalfUp((extraDurationS / (LONG_DISTANCE - SHORT_DISTANCE)) * 100, 1),
    trials: [shortTrial, longTrial],
  };
}
