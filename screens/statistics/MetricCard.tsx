import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { Quantity } from '../../components/Quantity';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../context/FormatterContext';
import { STYLES } from '../../domain/entities';
import type { CalendarUnit } from '../../domain/statistics/dayRanges';
import type { ModeFilter } from '../../domain/statistics/filters';
import { type Metric, METRICS } from '../../domain/statistics/metrics';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';

import { RangeCaption } from './RangeCaption';
import { formatBucketLabel, formatRangeTitle } from './rangeLabels';
import { METRIC_LABEL_KEYS, useMetricFormat } from './useMetricFormat';

const CHART_HEIGHT = 170;

interface MetricCardProps {
  statistics: PeriodStatistics;
  bucketUnit: CalendarUnit;
  mode: ModeFilter;
  metric: Metric;
  onChangeMetric: (metric: Metric) => void;
  /** The line under the total while no bar is selected. */
  caption: ReactNode;
}

/** The period's total, or the selected bar's, over bars that are stacked by style. */
export function MetricCard({
  statistics,
  bucketUnit,
  mode,
  metric,
  onChangeMetric,
  caption,
}: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { createAxis, formatParts, formatValue } = useMetricFormat(metric);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { buckets } = statistics;
  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const bars = buckets.map((bucket) => ({
    label: formatBucketLabel(bucket, bucketUnit, dates),
    segments: STYLES.map((style) => ({ color: style, value: bucket.valuesByStyle[style] })),
  }));

  return (
    <Card>
      <View style={styles.headline}>
        <Quantity variant="display" value={formatParts((selectedBucket ?? statistics).value)} />
        {selectedBucket ? <RangeCaption range={selectedBucket} mode={mode} /> : caption}
      </View>
      <BarChart
        key={metric}
        bars={bars}
        height={CHART_HEIGHT}
        valueAxis={createAxis(Math.max(...buckets.map(({ value }) => value)))}
        emptyText={statistics.swimCount === 0 ? t('statistics.noSwims') : undefined}
        accessibilityLabel={t(`statistics.chartSummary.${bucketUnit}`, {
          metric: t(METRIC_LABEL_KEYS[metric]),
          total: formatValue(statistics.value),
        })}
        selectionText={
          selectedBucket &&
          `${formatRangeTitle(selectedBucket, dates)}: ${formatValue(selectedBucket.value)}`
        }
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <SegmentedControl
        label={t('statistics.metric')}
        options={METRICS.map((value) => ({ value, label: t(METRIC_LABEL_KEYS[value]) }))}
        value={metric}
        onChange={onChangeMetric}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The caption's touch target reaches over the top of the chart.
  headline: { zIndex: 1 },
});
