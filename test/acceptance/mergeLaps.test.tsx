import { screen } from '@testing-library/react-native';

import { chooseLapAction, renderWorkoutDetail } from '../actions/workoutActions';
import { buildLap } from '../builders/recordBuilders';
import { buildWorkoutFromLaps } from '../builders/workoutBuilders';
import { advanceTime, pressButton } from '../renderApp';

const WORKOUT = buildWorkoutFromLaps([buildLap({ durationS: 30 }), buildLap({ durationS: 32 })]);

async function mergeFirstLap() {
  await chooseLapAction(1, 'Merge with next');
  await pressButton('Merge laps');
}

it('merges laps of 30 s and 32 s into one lap of 62 s', async () => {
  await renderWorkoutDetail(WORKOUT);

  await mergeFirstLap();

  expect(screen.getByRole('button', { name: /^Lap \d/ })).toHaveAccessibleName(
    'Lap 1, 50 m Freestyle, time 1:02.0, pace 2:04.0, strokes 32, SWOLF 47',
  );
});

it('backs up the merged lap with unchanged totals', async () => {
  const { serverAccount } = await renderWorkoutDetail(WORKOUT);

  await mergeFirstLap();
  await advanceTime(2000);

  expect(serverAccount.getRecord('workouts', WORKOUT.id)).toMatchObject({
    distanceM: 50,
    durationS: 62,
    calories: 10,
    segments: [{ laps: [{ durationS: 62 }] }],
  });
});
