import { scaleLinear } from 'd3-scale';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { PoolWorkout } from '../../domain/entities';
import { analyzePoolWorkout } from '../../domain/laps/poolAnalysis';

import { getValueRange, layOutLapBars } from './lapBarLayout';
import { LapBars } from './LapBars';

interface LapBarsThumbnailProps {
  workout: PoolWorkout;
  height: number;
}

/** The pace of each lap without axes, as wide as its parent. Screen readers skip it. */
export function LapBarsThumbnail({ workout, height }: LapBarsThumbnailProps): ReactNode {
  const [width, setWidth] = useState(0);
  const bars = useMemo(() => layOutLapBars(analyzePoolWorkout(workout), 'paceS100'), [workout]);
  const { min, max } = getValueRange(bars);
  const scaleY = scaleLinear([min, max], [0, height]);

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <LapBars bars={bars} plot={{ width, height, baselineY: height, scaleY }} />}
    </View>
  );
}
