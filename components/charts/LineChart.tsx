import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorName } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';

import { getSlotPosition, listSlotLabels } from './axisLabels';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

/** With more points than this, their markers would hide the line. */
const MAX_MARKER_COUNT = 24;
/** Room on both sides of the plot for half a marker. */
const MARKER_MARGIN = 7;

type Coordinates = [x: number, y: number];

interface LineChartProps extends ChartProps {
  /** Every period keeps its slot, with or without a point. */
  slots: { label?: string }[];
  /** `selectedIndex` is an index into this list. */
  points: { slotIndex: number; value: number }[];
  color: ColorName;
}

export function LineChart({ slots, points, color, ...frameProps }: LineChartProps): ReactNode {
  const itemPositions = points.map(({ slotIndex }) => getSlotPosition(slotIndex, slots.length));

  return (
    <ChartFrame itemPositions={itemPositions} labels={listSlotLabels(slots)} {...frameProps}>
      {(plot) => (
        <LinePlot
          plot={plot}
          color={color}
          selectedIndex={frameProps.selectedIndex}
          vertices={points.map(({ slotIndex, value }) => [
            getSlotPosition(slotIndex, slots.length) * plot.width,
            plot.scaleY(value),
          ])}
        />
      )}
    </ChartFrame>
  );
}

interface LinePlotProps {
  plot: Plot;
  vertices: Coordinates[];
  color: ColorName;
  selectedIndex: number | null;
}

function LinePlot({ plot, vertices, color, selectedIndex }: LinePlotProps): ReactNode {
  const { colors } = useTheme();
  const stroke = colors[color];
  const gradientId = `line-chart-${color}`;
  const linePath = line().curve(curveMonotoneX)(vertices) ?? '';
  const areaPath = area().y0(plot.baselineY).curve(curveMonotoneX)(vertices) ?? '';
  const width = plot.width + 2 * MARKER_MARGIN;
  const markers = vertices.length <= MAX_MARKER_COUNT ? vertices : [];
  const [activeX, activeY] = vertices.at(selectedIndex ?? -1) ?? [];

  return (
    <Svg
      width={width}
      height={plot.height}
      viewBox={`${-MARKER_MARGIN} 0 ${width} ${plot.height}`}
      style={styles.plot}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.2} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      {selectedIndex !== null && (
        <Line
          x1={activeX}
          x2={activeX}
          y2={plot.baselineY}
          stroke={colors.textSecondary}
          strokeDasharray="2 3"
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={colors.surface} stroke={stroke} strokeWidth={2} />
      ))}
      {activeX !== undefined && (
        <Circle
          cx={activeX}
          cy={activeY}
          r={6}
          fill={stroke}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: -MARKER_MARGIN },
});
