import { buildPoolWorkout } from '../../test/builders/recordBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../../test/builders/workoutBuilders';

import { createWorkoutTombstone } from './tombstone';
import { changeWorkoutStyle } from './workoutEdits';

it('keeps neither the edited nor the original laps', () => {
  const workout = changeWorkoutStyle(buildPoolWorkout(), 'back');

  const tombstone = createWorkoutTombstone(workout);

  expect(tombstone).toMatchObject({ deleted: true, segments: [], originalRecording: null });
});

it('keeps no position', () => {
  const tombstone = createWorkoutTombstone(buildWorkoutFromFixes(buildFixes(60)));

  expect(tombstone).toMatchObject({ deleted: true, track: [], encodedTrack: null });
});
