import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AccountContext';
import type { Category } from '../../domain/statistics/categories';
import type { DayRange } from '../../domain/statistics/dayRanges';
import type { PeriodKind } from '../../domain/statistics/periods';
import type { SummaryLists } from '../../domain/statistics/summaryLists';
import { calculateTrend, TREND_MEASURES, type TrendMeasure } from '../../domain/statistics/trends';

import { TrendChart } from './TrendChart';

interface TrendCardProps extends DayRange {
  lists: SummaryLists;
  category: Category;
  categoryPicker: ReactNode;
  periodKind: PeriodKind;
}

export function TrendCard({
  lists,
  category,
  categoryPicker,
  periodKind,
  startDay,
  endDay,
}: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const [poolMeasure, setPoolMeasure] = useState<TrendMeasure>('pace');
  const isPool = category.venue !== 'open_water';
  const measure = isPool ? poolMeasure : 'pace';
  const trend = useMemo(() => {
    const range = { startDay, endDay };
    return calculateTrend(lists, { category, measure, periodKind, range, settings });
  }, [category, endDay, measure, periodKind, settings, startDay, lists]);

  return (
    <Card>
      <SectionHeader title={t(`common.figures.${measure}`)}>{categoryPicker}</SectionHeader>
      <TrendChart trend={trend} category={category} measure={measure} />
      <Text variant="caption" color="textSecondary">
        {t(`statistics.trend.note.${isPool ? measure : 'open_water'}`)}
      </Text>
      {isPool && (
        <SegmentedControl
          label={t('statistics.trend.measure')}
          options={TREND_MEASURES.map((value) => ({ value, label: t(`common.figures.${value}`) }))}
          value={measure}
          onChange={setPoolMeasure}
        />
      )}
    </Card>
  );
}
