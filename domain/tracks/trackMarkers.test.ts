import { buildLakeWorkout } from '../../test/builders/courseBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../../test/builders/workoutBuilders';
import type { Workout } from '../entities';

import { calculateSplits } from './splits';
import { listTrackMarkers } from './trackMarkers';

function listMarkerNames(workout: Workout, splitDistance: number) {
  const markers = listTrackMarkers(calculateSplits(workout, splitDistance, 'm'));
  return markers.map((marker) => (marker.kind === 'split' ? marker.splitNumber : marker.kind));
}

describe('listTrackMarkers', () => {
  it('lists nothing without a track', () => {
    expect(listTrackMarkers([])).toEqual([]);
  });

  it('marks the start, the finish and each split between them', () => {
    const workout = buildWorkoutFromFixes(buildFixes(1000));

    expect(listMarkerNames(workout, 250)).toEqual(['start', 'finish', 1, 2, 3]);
  });

  it('combines the start and the finish of a loop', () => {
    expect(
      listMarkerNames(buildLakeWorkout(), 500).filter((name) => typeof name === 'string'),
    ).toEqual(['start_and_finish']);
  });

  it('marks every fifth of 30 splits', () => {
    const workout = buildWorkoutFromFixes(buildFixes(3000));

    expect(listMarkerNames(workout, 100)).toEqual(['start', 'finish', 5, 10, 15, 20, 25]);
  });

  it('omits a split marker that the finish would cover', () => {
    const workout = buildWorkoutFromFixes(buildFixes(1020));

    expect(listMarkerNames(workout, 500)).toEqual(['start', 'finish', 1]);
  });
});
