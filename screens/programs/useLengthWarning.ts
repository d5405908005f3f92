import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAccountData } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { DistanceUnit } from '../../domain/entities';
import { roundToWholeLengths } from '../../domain/programs/steps';
import { selectConfiguredPool } from '../../stores/programs';

/**
 * The warning for a `distance` that is no whole number of lengths of the configured pool. A pool
 * in the other unit affects every step, so the editor shows one banner for it instead.
 */
export function useLengthWarning(distance: number | undefined, unit: DistanceUnit): string | null {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const pool = useAccountData(useShallow(selectConfiguredPool));

  if (distance === undefined || pool?.poolUnit !== unit) return null;
  const nearestDistance = roundToWholeLengths(distance, pool.poolLength);
  if (nearestDistance === distance) return null;
  return t('programs.step.partialLength', {
    pool: quantities.formatPoolLength(pool.poolLength, unit),
    distance: quantities.formatNumber(nearestDistance),
    unit,
  });
}
