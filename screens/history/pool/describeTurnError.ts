import type { TFunction } from 'i18next';

import type { Lap } from '../../../domain/entities';
import { sumLaps } from '../../../domain/laps/lapFigures';
import type { TurnError } from '../../../domain/laps/turnErrors';

/** "Missed turn in lap 15?" and "It looks like 3 lengths, not 2". `laps` are the whole workout's. */
export function describeTurnError(
  { kind, lapIndex, lapCount, suggestedLengths }: TurnError,
  laps: Lap[],
  t: TFunction,
): { title: string; message: string } {
  const number = lapIndex + 1;
  const countedLengths = sumLaps(laps.slice(lapIndex, lapIndex + lapCount)).lengths;
  return {
    title:
      lapCount === 2
        ? t('workout.turnErrors.false_turn.pairTitle', { number, nextNumber: number + 1 })
        : t(`workout.turnErrors.${kind}.title`, { number }),
    message: t('workout.turnErrors.suggestion', { count: suggestedLengths, countedLengths }),
  };
}
