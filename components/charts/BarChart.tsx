import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import type { ColorName } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';

import { getSlotPosition, listSlotLabels } from './axisLabels';
import { BarGrowth } from './BarGrowth';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

const BAR_WIDTH_FRACTION = 0.72;
const MAX_BAR_WIDTH = 44;
const MAX_CORNER_RADIUS = 4;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1;
const DIMMED_OPACITY = 0.35;

export interface Bar {
  /** The text under the bar, if it has one. */
  label?: string;
  /** Stacked from the bottom up. */
  segments: { color: ColorName; value: number }[];
}

interface BarChartProps extends ChartProps {
  bars: Bar[];
  /** The bar that stands out while none is selected. */
  highlightedIndex?: number;
}

export function BarChart({ bars, highlightedIndex, ...frameProps }: BarChartProps): ReactNode {
  const activeIndex = frameProps.selectedIndex ?? highlightedIndex;
  const itemPositions = bars.map((_, index) => getSlotPosition(index, bars.length));

  return (
    <ChartFrame itemPositions={itemPositions} labels={listSlotLabels(bars)} {...frameProps}>
      {(plot) => (
        <BarGrowth baselineY={plot.baselineY}>
          <Svg width={plot.width} height={plot.height}>
            {bars.map((bar, index) => (
              <G
                key={index}
                opacity={activeIndex === undefined || index === activeIndex ? 1 : DIMMED_OPACITY}
              >
                <StackedBar bar={bar} plot={plot} slotIndex={index} slotCount={bars.length} />
              </G>
            ))}
          </Svg>
        </BarGrowth>
      )}
    </ChartFrame>
  );
}

interface StackedBarProps {
  bar: Bar;
  plot: Plot;
  slotIndex: number;
  slotCount: number;
}

function StackedBar({ bar, plot, slotIndex, slotCount }: StackedBarProps): ReactNode {
  const { colors } = useTheme();
  const width = Math.min((plot.width / slotCount) * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const x = getSlotPosition(slotIndex, slotCount) * plot.width - width / 2;
  const segments = bar.segments.filter(({ value }) => value > 0);

  return segments.map(({ color, value }, index) => {
    const valueBelow = sum(segments.slice(0, index), (segment) => segment.value);
    // The gap is taken from the bottom of a segment, so that the top of the bar is exact.
    const bottomY = plot.scaleY(valueBelow) - (index === 0 ? 0 : SEGMENT_GAP);
    const y = plot.scaleY(valueBelow + value);
    const height = Math.max(bottomY - y, MIN_SEGMENT_HEIGHT);
    const radius = Math.min(MAX_CORNER_RADIUS, width / 4, height / 2);
    return (
      <Rect
        key={color}
        x={x}
        y={y}
        width={width}
        height={height}
        rx={radius}
        fill={colors[color]}
      />
    );
  });
}
