import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineButton } from '../../components/InlineButton';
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
  onChangeDay: (day: EpochDay) => void;
}

/**
 * Compares a period's total with the previous period's. The first period says when the history
 * began instead, and a period without swims links to the swim before it, else to the first swim.
 */
export function PeriodCaption({
  period,
  statistics,
  metric,
  firstSwimDay,
  onChangeDay,
}: PeriodCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { formatValue } = useMetricFormat(metric);
  const phase = isDayInRange(useToday(), period) ? 'current' : 'past';
  const { value, previousValue, previousSwimDay } = statistics;

  if (statistics.swimCount === 0) {
    const swimDay = previousSwimDay ?? firstSwimDay;
    const labelKey = previousSwimDay === null ? 'firstSwim' : 'previousSwim';
    return (
      <InlineButton
        label={t(`statistics.${labelKey}`, { day: dates.formatDay(swimDay, 'short') })}
        icon="chevron-forward"
        color="accent"
        onPress={() => onChangeDay(swimDay)}
      />
    );
  }
  if (period.kind === 'all' || previousValue === null || previousSwimDay === null) {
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
