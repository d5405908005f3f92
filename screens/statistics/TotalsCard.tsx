import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { StatGrid } from '../../components/StatGrid';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { calculateAveragePace, type Totals } from '../../domain/statistics/totals';
import { getDistanceUnit } from '../../domain/units';

import { METRIC_LABEL_KEYS, useMetricFormat } from './useMetricFormat';

interface TotalsCardProps {
  totals: Totals;
  /** The total to show between the swim count and the pace. */
  metric: 'distanceM' | 'durationS';
}

export function TotalsCard({ totals, metric }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { formatParts } = useMetricFormat(metric);
  const unit = getDistanceUnit(useSettings().units);
  const paceS100 = calculateAveragePace(totals, unit);
  const stats = [
    {
      label: t('common.figures.swims', { count: totals.swimCount }),
      value: quantities.formatNumber(totals.swimCount),
    },
    { label: t(METRIC_LABEL_KEYS[metric]), value: formatParts(totals[metric]) },
    { label: t('common.figures.pacePer100', { unit }), value: quantities.formatPace(paceS100) },
  ];

  return (
    <Card>
      <StatGrid stats={stats} />
    </Card>
  );
}
