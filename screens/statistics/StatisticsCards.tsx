import { type ReactNode, useMemo, useState } from 'react';

import { useSettings } from '../../context/AccountContext';
import { useToday } from '../../context/TodayContext';
import type { ModeFilter } from '../../domain/statistics/filters';
import type { Metric } from '../../domain/statistics/metrics';
import {
  BUCKET_UNITS,
  getHistoryRange,
  getPeriod,
  type PeriodKind,
} from '../../domain/statistics/periods';
import { calculatePeriodStatistics } from '../../domain/statistics/periodStatistics';
import type { SummaryLists } from '../../domain/statistics/summaryLists';

import { CategoryPicker } from './CategoryPicker';
import { CriticalSpeedCard } from './CriticalSpeedCard';
import { LongestSwimCard } from './LongestSwimCard';
import { MetricCard } from './MetricCard';
import { PeriodCaption } from './PeriodCaption';
import { PeriodPicker } from './PeriodPicker';
import { PersonalBestsCard } from './PersonalBestsCard';
import { StylesCard } from './StylesCard';
import { SwimDaysCard } from './SwimDaysCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';
import { useCategory } from './useCategory';

interface StatisticsCardsProps {
  /** Already filtered by `mode`. */
  lists: SummaryLists;
  mode: ModeFilter;
}

export function StatisticsCards({ lists, mode }: StatisticsCardsProps): ReactNode {
  const { summaries, bestCandidates } = lists;
  const settings = useSettings();
  const today = useToday();
  const [periodKind, setPeriodKind] = useState<PeriodKind>('week');
  const [periodDay, setPeriodDay] = useState(today);
  const [metric, setMetric] = useState<Metric>('distanceM');
  const [category, setCategory] = useCategory(summaries);

  const historyRange = useMemo(() => getHistoryRange(summaries, today), [summaries, today]);
  const period = getPeriod(periodKind, periodDay, historyRange, settings.firstWeekday);
  const statistics = calculatePeriodStatistics(lists, { period, metric, today, settings });
  const lastDay = Math.min(period.endDay, historyRange.endDay);
  const categoryPicker = (
    <CategoryPicker summaries={summaries} category={category} onChange={setCategory} />
  );

  function changePeriodKind(kind: PeriodKind): void {
    setPeriodKind(kind);
    setPeriodDay(Math.min(period.endDay, today));
  }

  return (
    <>
      <PeriodPicker
        period={period}
        historyRange={historyRange}
        onChangeKind={changePeriodKind}
        onChangeDay={setPeriodDay}
      />
      <MetricCard
        key={`${periodKind}/${period.startDay}/${mode}`}
        statistics={statistics}
        bucketUnit={BUCKET_UNITS[periodKind]}
        mode={mode}
        metric={metric}
        onChangeMetric={setMetric}
        caption={
          <PeriodCaption
            period={period}
            statistics={statistics}
            metric={metric}
            firstSwimDay={historyRange.startDay}
            onChangeDay={setPeriodDay}
          />
        }
      />
      {statistics.swimCount > 0 && (
        <TotalsCard
          totals={statistics}
          metric={metric === 'distanceM' ? 'durationS' : 'distanceM'}
        />
      )}
      {statistics.value > 0 && <StylesCard statistics={statistics} metric={metric} />}
      <TrendCard
        lists={lists}
        category={category}
        periodKind={periodKind}
        startDay={historyRange.startDay}
        endDay={lastDay}
        categoryPicker={categoryPicker}
      />
      <SwimDaysCard summaries={summaries} lastDay={lastDay} mode={mode} />
      <PersonalBestsCard
        summaries={bestCandidates}
        category={category}
        categoryPicker={categoryPicker}
      />
      <LongestSwimCard summaries={bestCandidates} />
      <CriticalSpeedCard summaries={summaries} category={category} />
    </>
  );
}
