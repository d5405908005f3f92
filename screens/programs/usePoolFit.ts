import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAccountData } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { DistanceUnit } from '../../domain/entities';
import { roundToWholeLengths } from '../../domain/programs/steps';
import { selectConfiguredPool } from '../../stores/programs';

interface PoolFit {
  kind: 'whole_lengths' | 'partial_length';
  message: string;
}

/**
 * Relates `distance` to the lengths of the configured pool. Null without either, and for a pool in
 * the other unit: that affects every step, so the editor shows one banner for it instead.
 */
export function usePoolFit(distance: number | undefined, unit: DistanceUnit): PoolFit | null {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const configuredPool = useAccountData(useShallow(selectConfiguredPool));
  if (distance === undefined || configuredPool?.poolUnit !== unit) return null;

  const pool = quantities.formatPoolLength(configuredPool.poolLength, unit);
  const nearest = roundToWholeLengths(distance, configuredPool.poolLength);
  if (nearest.distance === distance) {
    const message = t('programs.step.wholeLengths', { count: nearest.lengthCount, pool });
    return { kind: 'whole_lengths', message };
  }
  const message = t('programs.step.partialLength', {
    pool,
    distance: quantities.formatNumber(nearest.distance),
    unit,
  });
  return { kind: 'partial_length', message };
}
