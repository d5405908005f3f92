import { useTranslation } from 'react-i18next';

import type { LapMetric } from '../../../components/charts/lapBarLayout';
import { createValueAxis, type ValueAxis } from '../../../components/charts/valueAxis';
import { useFormatters } from '../../../context/FormatterContext';
import type { DistanceUnit } from '../../../domain/entities';

interface MetricPresentation {
  label: string;
  /** The value with its unit. */
  formatValue: (value: number) => string;
  createAxis: (valueRange: { min: number; max: number }) => ValueAxis;
}

export function useLapMetrics(unit: DistanceUnit): Record<LapMetric, MetricPresentation> {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const formatCount = (value: number): string => quantities.formatNumber(value);

  return {
    paceS100: {
      label: t('common.figures.pace'),
      formatValue: (value) =>
        t('workout.paceWithUnit', { pace: quantities.formatPace(value), unit }),
      createAxis: (valueRange) =>
        createValueAxis({
          ...valueRange,
          unit: t('workout.chart.paceUnit', { unit }),
          formatTick: (value) => quantities.formatClockTime(value),
          isClockTime: true,
          isInverted: true,
        }),
    },
    swolf: {
      label: t('common.figures.swolf'),
      formatValue: (value) => t('workout.chart.swolfValue', { value: formatCount(value) }),
      createAxis: (valueRange) =>
        createValueAxis({
          ...valueRange,
          unit: t('workout.chart.swolfUnit'),
          formatTick: formatCount,
          isInverted: true,
        }),
    },
    strokesPerLength: {
      label: t('common.figures.strokes'),
      formatValue: (value) =>
        t('workout.chart.strokesValue', { value: quantities.formatNumber(value, 1) }),
      createAxis: ({ max }) =>
        createValueAxis({
          min: 0,
          max,
          unit: t('workout.chart.strokesUnit'),
          formatTick: formatCount,
        }),
    },
  };
}
