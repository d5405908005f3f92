import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { BarGrowth } from '../../components/charts/BarGrowth';
import { useTheme } from '../../context/ThemeContext';
import { calculateProfileBars } from '../../domain/programs/profile';
import type { ProgramContent } from '../../domain/programs/steps';

import { getStepColor } from './stepColor';
import { useRecentPaces } from './useRecentPaces';

const DIMENSIONS = {
  card: { height: 48, minBarWidth: 6, gap: 2, radius: 3 },
  thumbnail: { height: 34, minBarWidth: 3, gap: 1, radius: 1.5 },
};
/** Keeps the bars of a very long program visible. */
const MAX_GAP_FRACTION = 1 / 3;

interface ProfileChartProps {
  program: ProgramContent;
  variant?: keyof typeof DIMENSIONS;
}

/** Width is time, height is intensity and colour is style. The text beside it is its summary. */
export function ProfileChart({ program, variant = 'card' }: ProfileChartProps): ReactNode {
  const { colors } = useTheme();
  const paces = useRecentPaces();
  const [width, setWidth] = useState(0);
  const { height, minBarWidth, gap, radius } = DIMENSIONS[variant];
  const bars = calculateProfileBars(program, { paces, width, minBarWidth });

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <BarGrowth baselineY={height}>
        <Svg width={width} height={height}>
          {bars.map((bar, index) => {
            const barGap = Math.min(gap, bar.width * MAX_GAP_FRACTION);
            const barHeight = bar.intensity * height;
            return (
              <Rect
                key={index}
                x={bar.x + barGap / 2}
                y={height - barHeight}
                width={bar.width - barGap}
                height={barHeight}
                rx={Math.min(radius, barHeight / 2)}
                fill={colors[getStepColor(bar.step)]}
              />
            );
          })}
        </Svg>
      </BarGrowth>
    </View>
  );
}
