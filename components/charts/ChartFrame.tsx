import { bisectCenter } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';

import type { AxisLabel } from './axisLabels';
import { AXIS_TEXT_HEIGHT, AxisText } from './AxisText';
import { type ChartSelection, ChartTouchArea } from './ChartTouchArea';
import { HorizontalAxis } from './HorizontalAxis';
import type { ValueAxis } from './valueAxis';

/** Room above the top tick and below the bottom tick, for half a label or a marker. */
const PLOT_INSET = AXIS_TEXT_HEIGHT / 2;
/** Holds a tick label at any text size. */
const TICK_BOX_HEIGHT = 20;

/** The drawing area, in points from its top left corner. */
export interface Plot {
  width: number;
  height: number;
  /** The y of the bottom tick, where bars start. */
  baselineY: number;
  scaleY: (value: number) => number;
}

export interface ChartProps extends ChartSelection {
  height: number;
  valueAxis: ValueAxis;
  /** Shown over a plot that has nothing to draw. */
  emptyText?: string;
}

interface ChartFrameProps extends ChartProps {
  /** The centre of each selectable item, ascending from 0 (left edge) to 1 (right edge). */
  itemPositions: number[];
  labels?: AxisLabel[];
  children: (plot: Plot) => ReactNode;
}

/** The axes, grid lines and touch handling around a plot that `children` draws. */
export function ChartFrame({
  height,
  valueAxis,
  itemPositions,
  labels,
  emptyText,
  children,
  ...selection
}: ChartFrameProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { ticks, unit } = valueAxis;
  const baselineY = height - PLOT_INSET;
  const scaleY = scaleLinear(valueAxis.domain, [baselineY, PLOT_INSET]);

  return (
    <View>
      {unit !== undefined && (
        <AxisText aria-hidden style={styles.unit}>
          {unit}
        </AxisText>
      )}
      <View style={styles.row}>
        <View aria-hidden>
          {ticks.map(({ value, label }) => (
            <View
              key={value}
              style={[styles.tickLabel, { top: scaleY(value) - TICK_BOX_HEIGHT / 2 }]}
            >
              <AxisText isTabular>{label}</AxisText>
            </View>
          ))}
        </View>
        <View
          style={styles.plotColumn}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {ticks.map(({ value }) => (
            <View
              key={value}
              style={[styles.gridLine, { backgroundColor: colors.divider, top: scaleY(value) }]}
            />
          ))}
          <ChartTouchArea
            itemCount={itemPositions.length}
            findItemIndex={({ x }) => bisectCenter(itemPositions, x / width)}
            {...selection}
          >
            <View style={{ height }}>
              {width > 0 && children({ width, height, baselineY, scaleY })}
            </View>
            {labels && <HorizontalAxis labels={labels} plotWidth={width} />}
          </ChartTouchArea>
          {emptyText !== undefined && (
            <View style={[styles.overlay, { height }]}>
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                style={[styles.emptyText, { backgroundColor: colors.surface }]}
              >
                {emptyText}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { marginBottom: 2 },
  row: { flexDirection: 'row', gap: 10 },
  // The labels stay in the flow at zero height, so that the widest one sets the column's width.
  tickLabel: { height: TICK_BOX_HEIGHT, justifyContent: 'center', marginBottom: -TICK_BOX_HEIGHT },
  plotColumn: { flex: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center', position: 'absolute', width: '100%' },
  emptyText: { paddingHorizontal: 10 },
  gridLine: { height: 1, position: 'absolute', width: '100%' },
});
