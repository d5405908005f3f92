import { screen } from '@testing-library/react-native';

import { buildWorkouts } from '../../test/actions/syncActions';
import { buildPoolWorkout } from '../../test/builders/recordBuilders';
import { buildWorkoutFromFixes } from '../../test/builders/workoutBuilders';
import { renderPairedApp } from '../../test/meter/renderMeterApp';
import { pressButton, renderSignedInApp } from '../../test/renderApp';

it('marks the first step as done once the configuration is sent', async () => {
  await renderPairedApp();
  await pressButton('Set up your pool');

  await pressButton('Send to meter');
  await pressButton('Back');

  expect(screen.getByText('Your meter is set up')).toBeVisible();
});

it("shows the last swim's distance, time, pace and calories", async () => {
  await renderSignedInApp({ workouts: [buildPoolWorkout()] });

  expect(screen.getByRole('button', { name: 'Last swim' })).toHaveTextContent(
    /Today, 7:05 · 25 m pool500 m10:00Swim time2:00.0Pace \/100 m97 kcal/,
  );
});

it('shows no distance for a last swim without a GPS fix', async () => {
  await renderSignedInApp({ workouts: [buildWorkoutFromFixes([], { durationS: 600 })] });

  expect(screen.getByRole('button', { name: 'Last swim' })).toHaveTextContent(/No GPS/);
});

it('totals only the five of seven daily swims that are in this week', async () => {
  await renderSignedInApp({ workouts: buildWorkouts(7) });

  expect(screen.getByText('2.5 km')).toBeVisible();
});

it.each([
  [1, '1.0 km since your first swim'],
  [100, '500 m in the last 8 weeks'],
])('captions the chart of two swims %d days apart as %s', async (intervalDays, expected) => {
  const workouts = buildWorkouts(2, intervalDays);

  await renderSignedInApp({ workouts, settings: { homeChart: true } });

  expect(screen.getByText(expected)).toBeVisible();
});

it.each([
  [2000, '1.5 km to your 2.0 km goal'],
  [500, 'You’ve reached your 500 m goal'],
])('compares 500 m with a weekly goal of %d m', async (weeklyGoalM, expected) => {
  await renderSignedInApp({ workouts: [buildPoolWorkout()], settings: { weeklyGoalM } });

  expect(screen.getByText(expected)).toBeVisible();
});
