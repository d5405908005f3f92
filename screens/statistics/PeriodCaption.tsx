import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import type { EpochDay } from '../../domain/calendar';
import { roundHalfUp } from '../../domain/rounding';
import { isDayInRange } from '../../domain/statistics/dayRanges';
import type { Metric } from '../../domain/statistics/metrics';
import type { Period } from '../../domain/statistics/periods';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';

import { useMetricFormat } from './useMetricFormat';

interface PeriodCaptionProps {
  period: Period;
  statistics: PeriodStatistics;
  metric: Metric;
  firstSwimDay: EpochDay;
}

/** Compares a period's total with the previous period's, or says when all time began. */
export function PeriodCaption({
  period,
  statistics,
  metric,
  firstSwimDay,
}: PeriodCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { formatValue } = useMetricFormat(metric);
  const phase = isDayInRange(useToday(), period) ? 'current' : 'past';
  const { value, previousValue } = statistics;

  if (period.kind === 'all' || previousValue === null) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('statistics.since', { day: dates.formatDay(firstSwimDay, 'short') })}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      {previousValue > 0 && <RelativeChange fraction={(value - previousValue) / previousValue} />}
      {t(`statistics.comparison.${phase}.${period.kind}`, { value: formatValue(previousValue) })}
    </Text>
  );
}

function RelativeChange({ fraction }: { fraction: number }): ReactNode {
  const { quantities } = useFormatters();
  const magnitude = roundHalfUp(Math.abs(fraction), 2);
  if (magnitude === 0) return null;

  return (
    <Text variant="captionStrong" color={fraction > 0 ? 'success' : 'textPrimary'}>
      {`${fraction > 0 ? '↑' : '↓'} ${quantities.formatPercent(magnitude)} `}
    </Text>
  );
}
