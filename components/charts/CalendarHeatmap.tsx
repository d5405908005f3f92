import { max } from 'd3-array';
import { scaleQuantize } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { DAYS_PER_WEEK } from '../../domain/calendar';

import { getSlotPosition, listSlotLabels } from './axisLabels';
import { AxisText } from './AxisText';
import { type ChartSelection, ChartTouchArea } from './ChartTouchArea';
import { HorizontalAxis } from './HorizontalAxis';

const CELL_SIZE = 17;
const CELL_PITCH = 20;
const WEEKDAY_COLUMN_WIDTH = 16;
const MIN_WEEK_COUNT = 8;
const OPACITY_LEVELS = [0.25, 0.35, 0.5, 0.75, 1];

interface CalendarHeatmapProps extends ChartSelection {
  width: number;
  /** One for each day, from the first day of the first week. */
  values: number[];
  weeks: { label?: string }[];
  weekdayLabels: string[];
}

/** The number of weeks that fit into a heatmap of `width`. */
export function calculateWeekCount(width: number): number {
  return Math.max(Math.floor((width - WEEKDAY_COLUMN_WIDTH) / CELL_PITCH), MIN_WEEK_COUNT);
}

/** A column for each week and a cell for each day, darker for a larger value. */
export function CalendarHeatmap({
  width,
  values,
  weeks,
  weekdayLabels,
  ...selection
}: CalendarHeatmapProps): ReactNode {
  const { colors } = useTheme();
  const plotWidth = Math.max(width - WEEKDAY_COLUMN_WIDTH, 0);
  const plotHeight = DAYS_PER_WEEK * CELL_PITCH;
  const scaleOpacity = scaleQuantize([0, max(values) ?? 0], OPACITY_LEVELS);
  const findWeekIndex = scaleQuantize([0, plotWidth], weeks.keys());
  const findWeekdayIndex = scaleQuantize([0, plotHeight], weekdayLabels.keys());

  function findDayIndex({ x, y }: { x: number; y: number }): number {
    return Math.min(findWeekIndex(x) * DAYS_PER_WEEK + findWeekdayIndex(y), values.length - 1);
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.weekdayColumn}>
        {weekdayLabels.map((label, index) => (
          <View key={index} style={styles.weekday}>
            <AxisText>{label}</AxisText>
          </View>
        ))}
      </View>
      <ChartTouchArea itemCount={values.length} findItemIndex={findDayIndex} {...selection}>
        <Svg width={plotWidth} height={plotHeight} style={styles.plot}>
          {values.map((value, index) => (
            <Rect
              key={index}
              x={
                getSlotPosition(Math.floor(index / DAYS_PER_WEEK), weeks.length) * plotWidth -
                CELL_SIZE / 2
              }
              y={getSlotPosition(index % DAYS_PER_WEEK, DAYS_PER_WEEK) * plotHeight - CELL_SIZE / 2}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={5}
              fill={value > 0 ? colors.accent : colors.divider}
              fillOpacity={value > 0 ? scaleOpacity(value) : 1}
              stroke={index === selection.selectedIndex ? colors.textPrimary : 'none'}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <HorizontalAxis labels={listSlotLabels(weeks)} plotWidth={plotWidth} />
      </ChartTouchArea>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdayColumn: { width: WEEKDAY_COLUMN_WIDTH },
  weekday: { height: CELL_PITCH, justifyContent: 'center' },
  plot: { marginBottom: 4 },
});
