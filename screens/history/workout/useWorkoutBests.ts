import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountData, useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { isPoolWorkout, type Workout } from '../../../domain/entities';
import { filterByVenue } from '../../../domain/statistics/categories';
import { findLongestSwims, findPoolBests } from '../../../domain/statistics/personalBests';
import { convertToMetres, getWorkoutUnit } from '../../../domain/units';

export interface WorkoutBest {
  name: string;
  /** A time, or the distance of a longest swim. */
  value: string;
}

/** The personal bests that `workout` still holds, for which History gives it a trophy. */
export function useWorkoutBests(workout: Workout): WorkoutBest[] {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const unit = getWorkoutUnit(workout, useSettings().units);
  const candidates = useAccountData((data) => data.bestCandidates);

  return useMemo(() => {
    const poolBests = isPoolWorkout(workout)
      ? findPoolBests(filterByVenue(candidates, workout))
      : [];
    const bestTimes = poolBests
      .filter(({ summary }) => summary.id === workout.id)
      .map(({ effort }) => ({
        name: t('workout.bests.effort', {
          distance: quantities.formatDistance(convertToMetres(effort.distance, unit), unit),
          style: t(`common.styles.${effort.style}`).toLowerCase(),
        }),
        value: quantities.formatLapTime(effort.durationS),
      }));
    const bestDistances = findLongestSwims(candidates)
      .filter(({ id }) => id === workout.id)
      .map(({ distanceM }) => ({
        name: t('statistics.bests.longestSwim'),
        value: quantities.formatDistance(distanceM, unit),
      }));
    return [...bestTimes, ...bestDistances];
  }, [candidates, quantities, t, unit, workout]);
}
