import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN_STYLE, LIST_CONTENT_STYLE } from '../../../components/Screen';
import { useAccountData, useSettings } from '../../../context/AccountContext';
import { SIZES } from '../../../context/theme';
import type { Workout } from '../../../domain/entities';
import { calculateSplitBars, getDefaultSplitDistance } from '../../../domain/tracks/splitBars';
import { calculateSplits } from '../../../domain/tracks/splits';
import { getDistanceUnit } from '../../../domain/units';
import { WorkoutBestsCard } from '../workout/WorkoutBestsCard';
import { WorkoutNotices } from '../workout/WorkoutNotices';
import { WorkoutOverview } from '../workout/WorkoutOverview';

import { CourseComparison } from './CourseComparison';
import { NoTrackCard } from './NoTrackCard';
import { SplitRow } from './SplitRow';
import { SplitsHeader } from './SplitsHeader';
import { TrackMap } from './TrackMap';

/** The map stays above the scrolling splits, so that a tapped split's stretch is always in view. */
export function OpenWaterBody({ workout }: { workout: Workout }): ReactNode {
  const unit = getDistanceUnit(useSettings().units);
  const course = useAccountData(({ courses }) =>
    workout.courseId ? courses[workout.courseId] : undefined,
  );
  const [splitDistance, setSplitDistance] = useState(getDefaultSplitDistance(workout.distanceM));
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const splits = useMemo(
    () => calculateSplits(workout, splitDistance, unit),
    [splitDistance, unit, workout],
  );
  const bars = useMemo(() => calculateSplitBars(splits), [splits]);
  const hasTrack = splits.length > 0;

  function changeSplitDistance(distance: number): void {
    setSplitDistance(distance);
    setSelectedIndex(null);
  }

  const header = (
    <View style={styles.header}>
      {!hasTrack && <NoTrackCard />}
      <WorkoutOverview workout={workout} />
      {course && hasTrack && <CourseComparison workout={workout} course={course} unit={unit} />}
      <WorkoutNotices workout={workout} />
      <WorkoutBestsCard workout={workout} />
      {hasTrack && (
        <SplitsHeader splitDistance={splitDistance} unit={unit} onChange={changeSplitDistance} />
      )}
    </View>
  );

  return (
    <>
      {hasTrack && (
        <View style={styles.map}>
          <TrackMap
            track={workout.track}
            course={course}
            splits={splits}
            selectedIndex={selectedIndex}
          />
        </View>
      )}
      <FlatList
        data={bars}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <SplitRow
            bar={item}
            index={index}
            unit={unit}
            isLast={index === bars.length - 1}
            isSelected={index === selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { ...CONTENT_COLUMN_STYLE, height: '34%', paddingBottom: 8, paddingTop: 4 },
  header: { gap: SIZES.gap },
});
