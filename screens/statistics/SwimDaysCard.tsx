import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { calculateWeekCount, CalendarHeatmap } from '../../components/charts/CalendarHeatmap';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { convertDayToUtcDate, DAYS_PER_WEEK, type EpochDay } from '../../domain/calendar';
import type { DayRange } from '../../domain/statistics/dayRanges';
import type { ModeFilter } from '../../domain/statistics/filters';
import { calculateWeeklyStreaks, listCalendarDays } from '../../domain/statistics/swimDays';
import type { WorkoutSummary } from '../../domain/workouts/summary';
import type { DateFormatter } from '../../utils/DateFormatter';

import { RangeCaption } from './RangeCaption';

interface SwimDaysCardProps {
  summaries: WorkoutSummary[];
  lastDay: EpochDay;
  mode: ModeFilter;
}

/** Days are shaded by time, so that a swim without a GPS fix shows too. */
export function SwimDaysCard({ summaries, lastDay, mode }: SwimDaysCardProps): ReactNode {
  const { t } = useTranslation();
  const { dates, quantities } = useFormatters();
  const { firstWeekday } = useSettings();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [selectedEpochDay, setSelectedEpochDay] = useState<EpochDay>();
  const weekCount = calculateWeekCount(width);

  const days = useMemo(
    () => listCalendarDays(summaries, { lastDay, weekCount, firstWeekday }),
    [firstWeekday, lastDay, summaries, weekCount],
  );
  const { currentWeekCount, longestWeekCount } = useMemo(
    () => calculateWeeklyStreaks(summaries, today, firstWeekday),
    [firstWeekday, summaries, today],
  );
  const selectedDay = days.find(({ startDay }) => startDay === selectedEpochDay);
  const distanceText = selectedDay && quantities.formatTotalDistance(selectedDay.distanceM);

  return (
    <Card>
      <SectionHeader
        title={t('statistics.swimDays.title')}
        detail={
          currentWeekCount > 0
            ? t('statistics.swimDays.streak', { count: currentWeekCount })
            : undefined
        }
      />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <CalendarHeatmap
          width={width}
          values={days.map(({ durationS }) => durationS)}
          weeks={listWeekLabels(days, dates)}
          weekdayLabels={listWeekdayLabels(days, dates)}
          accessibilityLabel={t('statistics.swimDays.summary', {
            count: days.filter(({ swimCount }) => swimCount > 0).length,
            weekCount,
          })}
          selectionText={selectedDay && `${dates.formatDay(selectedDay.startDay)}: ${distanceText}`}
          selectedIndex={selectedDay ? days.indexOf(selectedDay) : null}
          onSelect={(index) =>
            setSelectedEpochDay(index === null ? undefined : days[index]?.startDay)
          }
        />
      </View>
      {selectedDay ? (
        <RangeCaption range={selectedDay} mode={mode} valueText={distanceText} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('statistics.swimDays.longestStreak', { count: longestWeekCount })}
        </Text>
      )}
    </Card>
  );
}

/** Names each month under the first week that starts in it. */
function listWeekLabels(days: DayRange[], dates: DateFormatter): { label?: string }[] {
  return days
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map(({ startDay }) =>
      convertDayToUtcDate(startDay).getUTCDate() <= DAYS_PER_WEEK
        ? { label: dates.formatDayFields(startDay, { month: 'short' }) }
        : {},
    );
}

function listWeekdayLabels(days: DayRange[], dates: DateFormatter): string[] {
  return days
    .slice(0, DAYS_PER_WEEK)
    .map(({ startDay }) => dates.formatDayFields(startDay, { weekday: 'narrow' }));
}
