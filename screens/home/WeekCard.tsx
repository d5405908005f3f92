import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { InlineButton } from '../../components/InlineButton';
import { SectionHeader } from '../../components/SectionHeader';
import { StatGrid } from '../../components/StatGrid';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { getCalendarRange } from '../../domain/statistics/dayRanges';
import { filterByRange } from '../../domain/statistics/filters';
import { calculateTotals } from '../../domain/statistics/totals';

import { WeeklyDistanceChart } from './WeeklyDistanceChart';
import { WeeklyGoalProgress } from './WeeklyGoalProgress';

export function WeekCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantities } = useFormatters();
  const { firstWeekday, homeChart, weeklyGoalM } = useSettings();
  const summaries = useAccountData((data) => data.summaries);
  const today = useToday();

  const totals = useMemo(
    () => calculateTotals(filterByRange(summaries, getCalendarRange('week', today, firstWeekday))),
    [firstWeekday, summaries, today],
  );
  const stats = [
    {
      label: t('common.figures.distance'),
      value: quantities.formatTotalDistanceParts(totals.distanceM),
    },
    { label: t('common.figures.time'), value: quantities.formatDurationParts(totals.durationS) },
    {
      label: t('common.figures.swims', { count: totals.swimCount }),
      value: quantities.formatNumber(totals.swimCount),
    },
  ];

  return (
    <Card>
      <SectionHeader title={t('common.thisWeek')}>
        <InlineButton
          label={t('common.statistics')}
          icon="chevron-forward"
          color="textSecondary"
          onPress={() => navigation.navigate('Statistics')}
        />
      </SectionHeader>
      <StatGrid stats={stats} />
      {weeklyGoalM !== null && (
        <WeeklyGoalProgress distanceM={totals.distanceM} goalM={weeklyGoalM} />
      )}
      {homeChart && <WeeklyDistanceChart />}
    </Card>
  );
}
