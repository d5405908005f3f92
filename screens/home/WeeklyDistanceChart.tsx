import { sum } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/charts/BarChart';
import { Text } from '../../components/Text';
import { useAccountData, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { listRecentRanges } from '../../domain/statistics/dayRanges';
import { calculateRangeTotals } from '../../domain/statistics/totals';
import { RangeCaption } from '../statistics/RangeCaption';
import { formatRangeTitle } from '../statistics/rangeLabels';
import { useMetricFormat } from '../statistics/useMetricFormat';

const WEEK_COUNT = 8;
const CURRENT_WEEK_INDEX = WEEK_COUNT - 1;
const CHART_HEIGHT = 116;

export function WeeklyDistanceChart(): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { createAxis, formatValue } = useMetricFormat('distanceM');
  const { firstWeekday } = useSettings();
  const summaries = useAccountData((data) => data.summaries);
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const weeks = useMemo(
    () =>
      calculateRangeTotals(summaries, listRecentRanges('week', WEEK_COUNT, today, firstWeekday)),
    [firstWeekday, summaries, today],
  );
  const distancesM = weeks.map(({ distanceM }) => distanceM);
  const selectedWeek = selectedIndex === null ? undefined : weeks[selectedIndex];
  const swimCount = sum(weeks, (week) => week.swimCount);
  const total = formatValue(sum(distancesM));
  const isWholeHistory = swimCount > 0 && swimCount === summaries.length;
  const summaryText = isWholeHistory
    ? t('home.totalSinceFirstSwim', { total })
    : t('statistics.weeklyChart.summary', { weekCount: WEEK_COUNT, total });

  return (
    <>
      <BarChart
        bars={weeks.map(({ startDay, distanceM }, index) => ({
          label:
            index === CURRENT_WEEK_INDEX
              ? t('statistics.weeklyChart.now')
              : dates.formatDayFields(startDay, { month: 'short', day: 'numeric' }),
          segments: [{ color: 'accent', value: distanceM }],
        }))}
        height={CHART_HEIGHT}
        valueAxis={createAxis(Math.max(...distancesM))}
        highlightedIndex={CURRENT_WEEK_INDEX}
        emptyText={swimCount > 0 ? undefined : t('statistics.noSwims')}
        accessibilityLabel={summaryText}
        selectionText={
          selectedWeek &&
          `${formatRangeTitle(selectedWeek, dates)}: ${formatValue(selectedWeek.distanceM)}`
        }
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {selectedWeek ? (
        <RangeCaption
          range={selectedWeek}
          mode="all"
          valueText={formatValue(selectedWeek.distanceM)}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {summaryText}
        </Text>
      )}
    </>
  );
}
