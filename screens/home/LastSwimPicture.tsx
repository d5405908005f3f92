import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LapBarsThumbnail } from '../../components/charts/LapBarsThumbnail';
import { TrackOutline } from '../../components/TrackOutline';
import { useWorkout } from '../../context/useWorkout';
import { isPoolWorkout } from '../../domain/entities';

const LAP_BARS_HEIGHT = 40;

/** Both pictures keep their space while the workout loads, so that the card does not jump. */
export function LastSwimLaps({ workoutId }: { workoutId: string }): ReactNode {
  const result = useWorkout(workoutId);

  return (
    <View style={styles.laps}>
      {result.kind === 'loaded' && isPoolWorkout(result.workout) && (
        <LapBarsThumbnail workout={result.workout} height={LAP_BARS_HEIGHT} />
      )}
    </View>
  );
}

export function LastSwimTrack({ workoutId }: { workoutId: string }): ReactNode {
  const result = useWorkout(workoutId);
  const coordinates = result.kind === 'loaded' ? result.workout.track : [];
  return <TrackOutline coordinates={coordinates} style={styles.track} />;
}

const styles = StyleSheet.create({
  laps: { height: LAP_BARS_HEIGHT },
  track: { height: 70, marginTop: 6, width: 96 },
});
