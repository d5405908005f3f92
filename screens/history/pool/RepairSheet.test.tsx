import { screen, within } from '@testing-library/react-native';

import { mergeLaps } from '../../../domain/laps/lapEdits';
import { chooseLapAction, renderWorkoutDetail } from '../../../test/actions/workoutActions';
import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../../../test/builders/recordBuilders';
import { buildWorkoutFromLaps } from '../../../test/builders/workoutBuilders';
import { advanceTime, fillField, pressButton, pressElement } from '../../../test/renderApp';

const THREE_LAP_WORKOUT = buildWorkoutFromLaps(buildLaps(3));
const MISSED_TURN_WORKOUT = buildWorkoutFromLaps([
  buildLap(),
  buildLap({ durationS: 90, strokes: 48 }),
  buildLap(),
]);

function listLapDistances() {
  const rows = screen.getAllByRole('button', { name: /^Lap \d+,/ });
  return rows.map((row) => within(row).getByText(/^\d+ m$/).props.children);
}

describe('a suggested fix', () => {
  beforeEach(async () => {
    await renderWorkoutDetail(MISSED_TURN_WORKOUT);
    await pressButton('Review');
  });

  it('previews the new distance', () => {
    expect(screen.getByLabelText('Distance changes from 75 m to 125 m')).toBeOnTheScreen();
  });

  it('updates the distance when applied', async () => {
    await pressButton('Apply fix');

    expect(screen.getByText('Set 1 · 125 m free')).toBeOnTheScreen();
  });

  it('names the new distance in the toast', async () => {
    await pressButton('Apply fix');

    expect(await screen.findByText('This swim is now 125 m')).toBeOnTheScreen();
  });

  it('is offered again after Undo', async () => {
    await pressButton('Apply fix');

    await pressButton('Undo');

    expect(screen.getByText('Missed turn in lap 2?')).toBeOnTheScreen();
  });

  it('is not offered again after a dismissal', async () => {
    await pressButton('The count is right');

    expect(screen.queryByText('Missed turn in lap 2?')).toBeNull();
  });
});

it('offers no merge across a rest', async () => {
  const segments = [buildSet(buildLaps(1)), buildRest(20), buildSet(buildLaps(1))];
  await renderWorkoutDetail(buildPoolWorkout({ segments }));

  await pressButton(/^Lap 1,/);

  expect(screen.getByRole('button', { name: /Merge with next/ })).toBeDisabled();
});

it('splits into a divisor of the lengths by default', async () => {
  await renderWorkoutDetail(buildWorkoutFromLaps([buildLap({ lengths: 9 })]));
  await chooseLapAction(1, 'Split lap');

  await pressButton('Split lap');

  expect(listLapDistances()).toEqual(['75 m', '75 m', '75 m']);
});

it('warns that an uneven split sets no personal best', async () => {
  await renderWorkoutDetail(buildWorkoutFromLaps([buildLap({ lengths: 4 })]));
  await chooseLapAction(1, 'Split lap');

  await pressButton('Increase: Laps');

  expect(screen.getByText(/4 lengths don’t divide evenly by 3/)).toBeOnTheScreen();
});

it('corrects the lengths of a lap', async () => {
  await renderWorkoutDetail(THREE_LAP_WORKOUT);
  await chooseLapAction(2, 'Correct lengths');

  await pressButton('Increase: Lengths');
  await pressButton('Save');

  expect(listLapDistances()).toEqual(['25 m', '50 m', '25 m']);
});

it('changes the style of a lap', async () => {
  await renderWorkoutDetail(THREE_LAP_WORKOUT);
  await chooseLapAction(2, 'Change style');

  await pressElement('radio', 'Butterfly');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Lap 2, 25 m Butterfly/ })).toBeOnTheScreen();
});

it('changes the pool length from the menu of a lap', async () => {
  await renderWorkoutDetail(THREE_LAP_WORKOUT);
  await chooseLapAction(2, 'Edit pool');

  await pressElement('radio', '50');
  await pressButton('Save');

  expect(listLapDistances()).toEqual(['50 m', '50 m', '50 m']);
});

describe('a typed pool length', () => {
  beforeEach(async () => {
    await renderWorkoutDetail(THREE_LAP_WORKOUT);
    await pressButton(/^25 m pool/);
    await pressElement('radio', 'Other');
  });

  it('is previewed as it is typed', async () => {
    await fillField('Your pool’s length', '33,33');

    expect(screen.getByLabelText('Distance changes from 75 m to 100 m')).toBeOnTheScreen();
  });

  it('cannot be saved while it is out of range', async () => {
    await fillField('Your pool’s length', '30');

    await fillField('Your pool’s length', '300');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it('refuses a repair after another phone has changed the laps', async () => {
  const { serverAccount } = await renderWorkoutDetail(THREE_LAP_WORKOUT);
  await chooseLapAction(1, 'Merge with next');
  serverAccount.writeRecords('workouts', [
    { ...mergeLaps(THREE_LAP_WORKOUT, 0), updatedAt: '2026-09-11T11:00:00.000Z' },
  ]);
  await advanceTime(1000);

  await pressButton('Merge laps');

  expect(await screen.findByText('This swim has just changed')).toBeOnTheScreen();
  expect(listLapDistances()).toEqual(['50 m', '25 m']);
});

it('stays open for a retry when the repair cannot be stored', async () => {
  const { services } = await renderWorkoutDetail(THREE_LAP_WORKOUT);
  await chooseLapAction(1, 'Merge with next');
  services.keyValueStore.isFull = true;

  await pressButton('Merge laps');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge laps' })).toBeEnabled();
});
