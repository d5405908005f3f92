import { screen } from '@testing-library/react-native';

import { renderWorkoutDetail } from '../../../test/actions/workoutActions';
import { buildLaps, buildPoolWorkout, START_TS } from '../../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../../test/builders/workoutBuilders';
import { openTab, pressButton, renderSignedInApp } from '../../../test/renderApp';

const POOL_WORKOUT = buildWorkoutFromLaps(buildLaps(4, { durationS: 40 }));

it('lists the best times of a pool workout once expanded', async () => {
  await renderWorkoutDetail(POOL_WORKOUT);

  await pressButton('3 personal bests');

  expect(screen.getByText('100 m freestyle')).toBeOnTheScreen();
});

it('names the longest open water swim without being expanded', async () => {
  await renderWorkoutDetail(buildWorkoutFromFixes(buildFixes(600)));

  expect(screen.getByText('Longest swim')).toBeOnTheScreen();
});

it('is absent when another workout is faster and longer', async () => {
  const bestWorkout = buildPoolWorkout({ startTs: START_TS - 86_400 });
  await renderSignedInApp({ workouts: [POOL_WORKOUT, bestWorkout] });
  await openTab('History');

  await pressButton(/Today · Pool/);

  expect(screen.queryByText(/personal best/i)).toBeNull();
});
