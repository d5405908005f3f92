import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK } from '../../domain/calendar';
import { calculateTotals } from '../../domain/statistics/totals';

import type { HistoryWeek } from './groupByWeek';

export function WeekHeader({ week: { startDay, data } }: { week: HistoryWeek }): ReactNode {
  const { t } = useTranslation();
  const { dates, quantities } = useFormatters();
  const weeksAgo = Math.floor((useToday() - startDay) / DAYS_PER_WEEK);

  function getTitle(): string {
    if (weeksAgo === 0) return t('common.thisWeek');
    if (weeksAgo === 1) return t('common.lastWeek');
    return dates.formatDayRange(startDay, startDay + DAYS_PER_WEEK - 1);
  }

  const totals = calculateTotals(data);
  const distance = quantities.formatTotalDistance(totals.distanceM);
  const duration = quantities.formatDuration(totals.durationS);
  return (
    <SectionHeader title={getTitle()} detail={`${distance} · ${duration}`} style={styles.header} />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8, paddingHorizontal: 2, paddingTop: 14 },
});
