import { screen } from '@testing-library/react-native';

import { renderWorkoutDetail } from '../actions/workoutActions';
import { buildLaps } from '../builders/recordBuilders';
import { buildWorkoutFromLaps } from '../builders/workoutBuilders';
import { openTab, pressButton, pressElement } from '../renderApp';

const WORKOUT = buildWorkoutFromLaps(buildLaps(20, { durationS: 45 }));

async function changePoolTo50M() {
  await pressButton(/^25 m pool/);
  await pressElement('radio', '50');
  await pressButton('Save');
}

it('recalculates distance and pace when 20 lengths of 25 m become 50 m', async () => {
  await renderWorkoutDetail(WORKOUT);

  await changePoolTo50M();

  expect(screen.getByText('1,000 m')).toBeOnTheScreen();
  expect(screen.getByText('15:00.0 · 1:30.0 /100 m')).toBeOnTheScreen();
});

it('shows the new distance in History', async () => {
  await renderWorkoutDetail(WORKOUT);

  await changePoolTo50M();
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Today · Pool/ })).toHaveTextContent(/1,000 m/);
});

it('shows the new distance on Home', async () => {
  await renderWorkoutDetail(WORKOUT);

  await changePoolTo50M();
  await pressButton('Back');
  await openTab('Home');

  expect(screen.getByRole('button', { name: /Last swim/ })).toHaveTextContent(/1,000\sm/);
});
