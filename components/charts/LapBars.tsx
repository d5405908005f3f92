import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

import type { Plot } from './ChartFrame';
import type { LapBar } from './lapBarLayout';

const BAR_WIDTH_FRACTION = 0.76;
/** Narrower bars touch, because gaps of less than a pixel would show as a moiré pattern. */
const MIN_SEPARATED_WIDTH = 2.5;
const MAX_BAR_GAP = 4;
const MAX_BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 3;
const MIN_SELECTED_WIDTH = 3;
const DIMMED_OPACITY = 0.35;
const FLAG_RADIUS = 3;
/** From the top of a bar to the centre of its flag. */
const FLAG_OFFSET = 7;

interface LapBarsProps {
  bars: LapBar[];
  plot: Plot;
  selectedIndex?: number | null;
}

/** Draws one path for each style, so that 400 laps cost no more native views than five. */
export function LapBars({ bars, plot, selectedIndex = null }: LapBarsProps): ReactNode {
  const { colors } = useTheme();
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const barsByStyle = groups(bars, (bar) => bar.style);

  return (
    <Svg width={plot.width} height={plot.height}>
      <G opacity={selectedBar ? DIMMED_OPACITY : 1}>
        {barsByStyle.map(([style, styleBars]) => (
          <Path
            key={style}
            d={styleBars.map((bar) => buildBarPath(bar, plot)).join('')}
            fill={colors[style]}
          />
        ))}
      </G>
      {selectedBar && (
        <Path
          d={buildBarPath(selectedBar, plot, MIN_SELECTED_WIDTH)}
          fill={colors[selectedBar.style]}
        />
      )}
      {bars
        .filter((bar) => bar.isFlagged)
        .map((bar) => (
          <Circle
            key={bar.position}
            cx={bar.position * plot.width}
            cy={getTopY(bar, plot) - FLAG_OFFSET}
            r={FLAG_RADIUS}
            fill={colors.warning}
          />
        ))}
    </Svg>
  );
}

/** A flagged lap's value can lie beyond the axis, so its bar is clamped to the plot. */
function getTopY({ value, isFlagged }: LapBar, { baselineY, scaleY }: Plot): number {
  if (value === null) return baselineY;
  const minY = isFlagged ? FLAG_OFFSET + FLAG_RADIUS : 0;
  return Math.max(minY, Math.min(scaleY(value), baselineY - MIN_BAR_HEIGHT));
}

/** A rectangle with rounded top corners. Empty for a lap without a value. */
function buildBarPath(bar: LapBar, plot: Plot, minWidth = 0): string {
  if (bar.value === null) return '';

  const slotWidth = bar.width * plot.width;
  const gap =
    slotWidth < MIN_SEPARATED_WIDTH
      ? 0
      : Math.min(slotWidth * (1 - BAR_WIDTH_FRACTION), MAX_BAR_GAP);
  const width = Math.min(Math.max(slotWidth - gap, minWidth), MAX_BAR_WIDTH);
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2);
  const left = bar.position * plot.width - width / 2;
  return [
    `M${left} ${plot.baselineY}`,
    `V${getTopY(bar, plot) + radius}`,
    `a${radius} ${radius} 0 0 1 ${radius} ${-radius}`,
    `h${width - 2 * radius}`,
    `a${radius} ${radius} 0 0 1 ${radius} ${radius}`,
    `V${plot.baselineY}Z`,
  ].join('');
}
