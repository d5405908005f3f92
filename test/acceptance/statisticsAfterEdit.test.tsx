import { screen } from '@testing-library/react-native';

import { renderWorkoutDetail } from '../actions/workoutActions';
import { buildLaps } from '../builders/recordBuilders';
import { buildWorkoutFromLaps } from '../builders/workoutBuilders';
import { pressButton } from '../renderApp';

/** 200 m in 4:00, which the meter counted as nine lengths. */
const FALSE_TURN_WORKOUT = buildWorkoutFromLaps([
  ...buildLaps(3),
  ...buildLaps(2, { durationS: 15, strokes: 8 }),
  ...buildLaps(4),
]);

async function applySuggestedFix() {
  await pressButton('Review');
  await pressButton('Apply fix');
}

async function openStatistics() {
  await pressButton('Back');
  await pressButton('Statistics');
}

it('counts 200 m in Statistics once a false turn in 9 × 25 m is fixed', async () => {
  await renderWorkoutDetail(FALSE_TURN_WORKOUT);

  await applySuggestedFix();
  await openStatistics();

  expect(
    screen.getByRole('adjustable', { name: 'Distance by day, 200 m in all' }),
  ).toBeOnTheScreen();
});

it('shows no best 200 m while the false turn remains', async () => {
  await renderWorkoutDetail(FALSE_TURN_WORKOUT);

  await openStatistics();

  expect(screen.queryByRole('button', { name: '200 m' })).not.toBeOnTheScreen();
});

it('shows a best 200 m of 4:00.0 once the false turn is fixed', async () => {
  await renderWorkoutDetail(FALSE_TURN_WORKOUT);

  await applySuggestedFix();
  await openStatistics();

  expect(screen.getByRole('button', { name: '4:00.0' })).toHaveTextContent(/^200 m/);
});
