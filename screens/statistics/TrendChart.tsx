import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/charts/LineChart';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import type { Category } from '../../domain/statistics/categories';
import {
  calculateImprovement,
  type Trend,
  type TrendMeasure,
  type TrendPoint,
} from '../../domain/statistics/trends';

import { formatRangeTitle, formatTrendLabel } from './rangeLabels';
import { useTrendFormat } from './useTrendFormat';

const CHART_HEIGHT = 124;

interface TrendChartProps {
  trend: Trend;
  category: Category;
  measure: TrendMeasure;
}

/** The latest or the selected value and its change since the first value, over the line. */
export function TrendChart({ trend, category, measure }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { dates, quantities } = useFormatters();
  const { describeChange, formatParts, valueAxis } = useTrendFormat(trend, measure, category.venue);
  const [selectedPoint, setSelectedPoint] = useState<TrendPoint>();
  // The index is -1, which selects the latest point, once `trend` has changed.
  const selectedIndex = trend.points.findIndex((point) => point === selectedPoint);
  const point = trend.points.at(selectedIndex);
  const pointTitle = point && formatRangeTitle(point, dates);
  const improvement = point ? calculateImprovement(trend, point) : null;
  const isImproving = improvement !== null && improvement > 0;
  const changeText = describeChange(improvement);

  return (
    <>
      {point && (
        <View style={styles.headline}>
          <Text variant="caption" color="textSecondary">
            {pointTitle}
          </Text>
          <Quantity variant="tabTitle" value={formatParts(point.value)} />
          <Text
            variant={isImproving ? 'captionStrong' : 'caption'}
            color={isImproving ? 'success' : 'textSecondary'}
          >
            {changeText}
          </Text>
        </View>
      )}
      <LineChart
        slots={trend.slots.map((slot) => ({ label: formatTrendLabel(slot, trend, dates) }))}
        points={trend.points}
        color={category.style}
        height={CHART_HEIGHT}
        valueAxis={valueAxis}
        emptyText={point ? undefined : changeText}
        accessibilityLabel={`${t(`common.figures.${measure}`)}: ${changeText}`}
        selectionText={point && `${pointTitle}: ${quantities.joinParts(formatParts(point.value))}`}
        selectedIndex={selectedIndex === -1 ? null : selectedIndex}
        onSelect={(index) => setSelectedPoint(index === null ? undefined : trend.points[index])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: -4 },
});
