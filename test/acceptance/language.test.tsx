import { screen } from '@testing-library/react-native';

import { buildMeter, buildPoolWorkout } from '../builders/recordBuilders';
import { openTab, pickOption, renderSignedInApp } from '../renderApp';

/** The product's name, the meter's own name and unit symbols are the same in every language. */
const LANGUAGE_NEUTRAL_PATTERN = /Lanecall|Meter 4F21|kcal|km/g;

beforeEach(async () => {
  await renderSignedInApp({
    meters: [buildMeter()],
    workouts: [buildPoolWorkout()],
    settings: { homeChart: true, weeklyGoalM: 8000 },
  });
  await openTab('Settings');
  await pickOption('Language', '日本語');
});

it("shows Home's labels in Japanese", async () => {
  await openTab('ホーム');

  expect(screen.getByText('前回のスイム')).toBeVisible();
  expect(screen.getByRole('heading', { name: '今週' })).toBeVisible();
});

it('leaves no English word on Home', async () => {
  await openTab('ホーム');

  const normalizer = (text) => text.replace(LANGUAGE_NEUTRAL_PATTERN, '');
  expect(screen.queryByText(/[a-z]{2}/i, { normalizer })).not.toBeOnTheScreen();
});
