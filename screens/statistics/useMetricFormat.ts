import { useTranslation } from 'react-i18next';

import { createValueAxis, type ValueAxis } from '../../components/charts/valueAxis';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { roundHalfUp } from '../../domain/rounding';
import type { Metric } from '../../domain/statistics/metrics';
import {
  convertToMetres,
  getTotalDistanceUnit,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../../domain/units';
import type { QuantityPart } from '../../utils/QuantityFormatter';

/** About one swim, for the axis of a chart without bars. */
const EMPTY_AXIS_MAX: Record<Metric, number> = { distanceM: 1800, durationS: 3600, calories: 600 };
const MAX_MINUTE_AXIS_S = 2 * SECONDS_PER_HOUR;
const MIN_LONG_DURATION_S = 100 * SECONDS_PER_HOUR;

export const METRIC_LABEL_KEYS = {
  distanceM: 'common.figures.distance',
  durationS: 'common.figures.time',
  calories: 'common.figures.calories',
} as const satisfies Record<Metric, string>;

interface AxisUnit {
  unit: string;
  /** In the metric's own unit: 1000 for an axis in km. */
  unitSize: number;
}

interface MetricFormat {
  formatParts: (value: number) => QuantityPart[];
  formatValue: (value: number) => string;
  /** An axis from 0 to `maxValue`, in the unit that suits `maxValue`. */
  createAxis: (maxValue: number) => ValueAxis;
}

export function useMetricFormat(metric: Metric): MetricFormat {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { units } = useSettings();

  function formatParts(value: number): QuantityPart[] {
    if (metric === 'distanceM') return quantities.formatTotalDistanceParts(value);
    if (metric === 'durationS') return quantities.formatDurationParts(roundLongDuration(value));
    return quantities.formatCaloriesParts(value);
  }

  function selectAxisUnit(max: number): AxisUnit {
    if (metric === 'calories') return { unit: 'kcal', unitSize: 1 };
    if (metric === 'distanceM') {
      const unit = getTotalDistanceUnit(max, units);
      return { unit, unitSize: convertToMetres(1, unit) };
    }
    return max > MAX_MINUTE_AXIS_S
      ? { unit: t('common.units.hour'), unitSize: SECONDS_PER_HOUR }
      : { unit: t('common.units.minute'), unitSize: SECONDS_PER_MINUTE };
  }

  return {
    formatParts,
    formatValue: (value) =>
      metric === 'durationS'
        ? quantities.formatDuration(roundLongDuration(value))
        : quantities.joinParts(formatParts(value)),
    createAxis: (maxValue) => {
      const max = maxValue > 0 ? maxValue : EMPTY_AXIS_MAX[metric];
      return createValueAxis({
        min: 0,
        max,
        formatTick: (tick) => quantities.formatNumber(tick),
        ...selectAxisUnit(max),
      });
    },
  };
}

/** Drops the minutes of a duration that would be too wide with them. */
function roundLongDuration(durationS: number): number {
  if (durationS < MIN_LONG_DURATION_S) return durationS;
  return roundHalfUp(durationS / SECONDS_PER_HOUR) * SECONDS_PER_HOUR;
}
