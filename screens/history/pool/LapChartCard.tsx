import { extent } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { BarGrowth } from '../../../components/charts/BarGrowth';
import { ChartFrame } from '../../../components/charts/ChartFrame';
import {
  getValueRange,
  type LapMetric,
  layOutLapBars,
} from '../../../components/charts/lapBarLayout';
import { LapBars } from '../../../components/charts/LapBars';
import { DotLabel } from '../../../components/DotLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { type DistanceUnit, STYLES } from '../../../domain/entities';
import type { AnalyzedLap, PoolAnalysis } from '../../../domain/laps/poolAnalysis';
import { MISSING_VALUE } from '../../../utils/QuantityFormatter';

import { SelectedLap } from './SelectedLap';
import { useLapMetrics } from './useLapMetrics';

const CHART_HEIGHT = 120;
const METRICS: LapMetric[] = ['paceS100', 'swolf', 'strokesPerLength'];

interface LapChartCardProps {
  analysis: PoolAnalysis;
  unit: DistanceUnit;
  selectedLap: AnalyzedLap | undefined;
  onSelect: (lapIndex: number | null) => void;
  onEdit: (lap: AnalyzedLap) => void;
}

export function LapChartCard({
  analysis,
  unit,
  selectedLap,
  onSelect,
  onEdit,
}: LapChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<LapMetric>('paceS100');
  const metrics = useLapMetrics(unit);
  const bars = useMemo(() => layOutLapBars(analysis, metric), [analysis, metric]);
  const { laps } = analysis;
  const { label, formatValue, createAxis } = metrics[metric];

  const describeValue = (value: number | null = null): string =>
    value === null ? MISSING_VALUE : formatValue(value);
  const [min, max] = extent(bars, (bar) => bar.value).map((value) => describeValue(value));
  const valueText = describeValue(selectedLap?.[metric]);
  const options = METRICS.map((value) => ({
    value,
    label: metrics[value].label,
    isDisabled: laps.every((lap) => lap[value] === null),
  }));

  return (
    <Card>
      <SegmentedControl
        label={t('workout.chart.metric')}
        options={options}
        value={metric}
        onChange={setMetric}
      />
      <ChartFrame
        height={CHART_HEIGHT}
        valueAxis={createAxis(getValueRange(bars))}
        itemPositions={bars.map((bar) => bar.position)}
        accessibilityLabel={t('workout.chart.description', { label, min, max })}
        selectionText={
          selectedLap &&
          t('workout.chart.selection', { number: selectedLap.lapIndex + 1, value: valueText })
        }
        selectedIndex={selectedLap?.lapIndex ?? null}
        onSelect={onSelect}
      >
        {(plot) => (
          <BarGrowth key={metric} baselineY={plot.baselineY}>
            <LapBars bars={bars} plot={plot} selectedIndex={selectedLap?.lapIndex} />
          </BarGrowth>
        )}
      </ChartFrame>
      <StyleLegend laps={laps} />
      {selectedLap && (
        <SelectedLap
          lap={selectedLap}
          lapCount={laps.length}
          unit={unit}
          valueText={valueText}
          onSelect={onSelect}
          onEdit={onEdit}
        />
      )}
    </Card>
  );
}

function StyleLegend({ laps }: { laps: AnalyzedLap[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {STYLES.filter((style) => laps.some((lap) => lap.style === style)).map((style) => (
        <DotLabel key={style} dotColor={style} label={t(`common.stylesShort.${style}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -6,
  },
});
