import { useTranslation } from 'react-i18next';

import { createValueAxis, type ValueAxis } from '../../components/charts/valueAxis';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import type { Venue } from '../../domain/statistics/categories';
import { getPaceUnit, type Trend, type TrendMeasure } from '../../domain/statistics/trends';
import type { QuantityFormatter, QuantityPart } from '../../utils/QuantityFormatter';

/** Typical values, for the axis of a chart without points. */
const EMPTY_AXIS_VALUES = { pace: [95, 145], swolf: [36, 49] };
/** Keeps points off the edges of the plot, and a change of a few tenths from filling it. */
const AXIS_PADDING = 1;

interface TrendFormat {
  /** "6.3 s per 100 m faster since January 2026", or why there is no change to report. */
  describeChange: (improvement: number | null) => string;
  valueAxis: ValueAxis;
  formatParts: (value: number) => QuantityPart[];
}

export function useTrendFormat(trend: Trend, measure: TrendMeasure, venue: Venue): TrendFormat {
  const { t } = useTranslation();
  const { dates, quantities } = useFormatters();
  const unit = getPaceUnit(venue, useSettings().units);

  function describeChange(improvement: number | null): string {
    const [firstPoint] = trend.points;
    if (!firstPoint) return t('statistics.trend.noPoints');
    if (trend.points.length === 1) return t('statistics.trend.onePoint');
    if (improvement === null) return t('statistics.trend.firstPoint');

    const start =
      trend.unit === 'month'
        ? dates.formatDayFields(firstPoint.startDay, { month: 'short', year: 'numeric' })
        : t('statistics.trend.startDay', { day: dates.formatDay(firstPoint.startDay, 'short') });
    if (improvement === 0) return t('statistics.trend.unchanged', { start });
    const value = quantities.formatNumber(Math.abs(improvement), 1);
    return t(`statistics.trend.${improvement > 0 ? 'better' : 'worse'}.${measure}`, {
      value,
      unit,
      start,
    });
  }

  return {
    describeChange,
    valueAxis: createTrendAxis(trend, measure, quantities),
    formatParts: (value) => [
      measure === 'pace'
        ? { value: quantities.formatPace(value), unit: t('common.units.per100', { unit }) }
        : { value: quantities.formatNumber(value, 1), unit: '' },
    ],
  };
}

function createTrendAxis(
  { points }: Trend,
  measure: TrendMeasure,
  quantities: QuantityFormatter,
): ValueAxis {
  const values = points.length > 0 ? points.map(({ value }) => value) : EMPTY_AXIS_VALUES[measure];
  const isPace = measure === 'pace';
  return createValueAxis({
    min: Math.max(Math.min(...values) - AXIS_PADDING, 0),
    max: Math.max(...values) + AXIS_PADDING,
    formatTick: (tick) =>
      isPace ? quantities.formatClockTime(tick) : quantities.formatNumber(tick),
    isClockTime: isPace,
    isInverted: true,
  });
}
