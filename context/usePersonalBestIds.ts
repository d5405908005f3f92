import { useMemo } from 'react';

import { findPersonalBestWorkoutIds } from '../domain/statistics/personalBests';

import { useAccountData } from './AccountContext';

/** The IDs of the workouts that hold a personal best. */
export function usePersonalBestIds(): Set<string> {
  const candidates = useAccountData((data) => data.bestCandidates);
  return useMemo(() => findPersonalBestWorkoutIds(candidates), [candidates]);
}
