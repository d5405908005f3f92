import { useTranslation } from 'react-i18next';

import type { Stat } from '../../../components/StatGrid';
import { useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { Workout } from '../../../domain/entities';
import {
  calculateStrokesPerLength,
  calculateSwolf,
  listLaps,
} from '../../../domain/laps/lapFigures';
import { calculatePace } from '../../../domain/pace';
import { getWorkoutUnit } from '../../../domain/units';
import { calculateCalories } from '../../../domain/workouts/calories';
import { isDistanceUnknown } from '../../../domain/workouts/totals';
import { MISSING_VALUE } from '../../../utils/QuantityFormatter';

export type FigureName =
  | 'distance'
  | 'swimTime'
  | 'elapsedTime'
  | 'pace'
  | 'paceWithUnit'
  | 'swolf'
  | 'strokesPerLength'
  | 'calories'
  | 'style'
  | 'lapCount';

/** A workout's figures with their labels, so that its overview and every preview agree. */
export function useWorkoutFigures(workout: Workout): Record<FigureName, Stat> {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { units, weightKg } = useSettings();
  const unit = getWorkoutUnit(workout, units);
  const pace = quantities.formatPace(calculatePace(workout.durationS, workout.distanceM, unit));
  const laps = listLaps(workout.segments);
  const swolf = calculateSwolf(laps);
  const strokesPerLength = calculateStrokesPerLength(laps);

  return {
    distance: {
      label: t('common.figures.distance'),
      value: isDistanceUnknown(workout)
        ? MISSING_VALUE
        : quantities.formatDistanceParts(workout.distanceM, unit),
    },
    swimTime: {
      label: t('common.figures.swimTime'),
      value: quantities.formatClockTime(workout.durationS),
    },
    elapsedTime: {
      label: t('workout.figures.elapsedTime'),
      value: quantities.formatClockTime(workout.elapsedDurationS),
    },
    pace: {
      label: t('common.figures.pacePer100', { unit }),
      value: pace,
    },
    // For an edit that can change the unit, which a shared label could not name.
    paceWithUnit: {
      label: t('common.figures.pace'),
      value: t('workout.paceWithUnit', { pace, unit }),
    },
    swolf: {
      label: t('common.figures.swolf'),
      value: swolf === null ? MISSING_VALUE : quantities.formatNumber(swolf),
    },
    strokesPerLength: {
      label: t('workout.figures.strokesPerLength'),
      value:
        strokesPerLength === null ? MISSING_VALUE : quantities.formatNumber(strokesPerLength, 1),
    },
    calories: {
      label: t('common.figures.calories'),
      value: quantities.formatCaloriesParts(calculateCalories(workout, weightKg)),
    },
    style: { label: t('common.figures.style'), value: t(`common.styles.${workout.style}`) },
    lapCount: { label: t('workout.figures.lapCount'), value: quantities.formatNumber(laps.length) },
  };
}
