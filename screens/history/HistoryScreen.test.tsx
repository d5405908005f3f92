import { act, screen } from '@testing-library/react-native';

import { buildWorkouts } from '../../test/actions/syncActions';
import { chooseLapAction, renderWorkoutDetail } from '../../test/actions/workoutActions';
import {
  buildLaps,
  buildPoolWorkout,
  buildSet,
  START_TS,
} from '../../test/builders/recordBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../../test/builders/workoutBuilders';
import { setOnline } from '../../test/createTestServices';
import { openTab, pressButton, pressElement, renderSignedInApp } from '../../test/renderApp';

const buildWorkoutDaysAgo = (dayCount, overrides = {}) =>
  buildPoolWorkout({ startTs: START_TS - dayCount * 86_400, ...overrides });

async function renderHistory(options) {
  await renderSignedInApp(options);
  await openTab('History');
}

it("shows a swim's distance, duration, date, mode and style", async () => {
  await renderHistory({ workouts: [buildWorkoutDaysAgo(2)] });

  expect(screen.getByRole('button', { name: /Pool$/ })).toHaveTextContent(
    /500 m.*10:00Wed, Sep 9 · PoolFree/,
  );
});

it('groups swims by week, newest first', async () => {
  await renderHistory({ workouts: [14, 0, 7].map((dayCount) => buildWorkoutDaysAgo(dayCount)) });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['History', 'This week', 'Last week', 'Aug 24 – Aug 30']);
});

it("totals each week's distance and time", async () => {
  await renderHistory({ workouts: [buildWorkoutDaysAgo(0), buildWorkoutDaysAgo(1)] });

  expect(screen.getByText('1.0 km · 20 min')).toBeVisible();
});

it.each([
  [0, 'This week'],
  [1, 'Last week'],
])('with first weekday %d, puts last Sunday in "%s"', async (firstWeekday, expected) => {
  await renderHistory({ workouts: [buildWorkoutDaysAgo(5)], settings: { firstWeekday } });

  expect(screen.getByRole('heading', { name: expected })).toBeVisible();
});

it('shows a yard pool swim in yards to a metric user', async () => {
  await renderHistory({ workouts: [buildPoolWorkout({ poolUnit: 'yd' })] });

  expect(screen.getByText('500 yd')).toBeVisible();
});

it('marks only the swim that holds a personal best', async () => {
  const slowerWorkout = buildWorkoutDaysAgo(1, {
    segments: [buildSet(buildLaps(8, { durationS: 40 }))],
  });
  await renderHistory({ workouts: [buildWorkoutDaysAgo(0), slowerWorkout] });

  expect(screen.getByRole('button', { name: 'Personal best' })).toHaveTextContent(/500 m/);
});

it('marks a swim whose edit is not backed up', async () => {
  const { services } = await renderWorkoutDetail(buildWorkoutDaysAgo(0));
  await act(async () => setOnline(services, false));
  await chooseLapAction(1, 'Merge with next');
  await pressButton('Merge laps');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Not backed up yet' })).toHaveTextContent(/500 m/);
});

it('filters by mode', async () => {
  await renderHistory({
    workouts: [buildWorkoutDaysAgo(1), buildWorkoutFromFixes(buildFixes(600))],
  });

  await pressElement('radio', 'Open water');

  expect(screen.getByText(/· Open water$/)).toBeVisible();
  expect(screen.queryByText(/· Pool$/)).not.toBeOnTheScreen();
});

it('offers to clear a filter that matches nothing', async () => {
  await renderHistory({ workouts: [buildPoolWorkout()] });
  await pressElement('radio', 'Open water');

  await pressButton('Show all swims');

  expect(screen.getByText('Today · Pool')).toBeVisible();
});

it('shows no distance for a swim without a GPS track', async () => {
  await renderHistory({ workouts: [buildWorkoutFromFixes([], { durationS: 600 })] });

  expect(screen.getByRole('button', { name: /Open water$/ })).toHaveTextContent(/No GPS10:00/);
});

it('mounts at most 20 rows of 2,500 workouts', async () => {
  await renderHistory({ workouts: buildWorkouts(2500) });

  expect(screen.getAllByText(/· Pool$/).length).toBeLessThanOrEqual(20);
});
