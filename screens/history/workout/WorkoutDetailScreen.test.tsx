import { screen } from '@testing-library/react-native';

import { correctLengths } from '../../../domain/laps/lapEdits';
import { createWorkoutTombstone } from '../../../domain/workouts/tombstone';
import { chooseWorkoutAction, renderWorkoutDetail } from '../../../test/actions/workoutActions';
import { buildLap } from '../../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../../test/builders/workoutBuilders';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderSignedInApp,
} from '../../../test/renderApp';

const POOL_WORKOUT = buildWorkoutFromLaps([buildLap({ durationS: 600, lengths: 24 })]);

describe.each([
  ['a pool workout', POOL_WORKOUT],
  ['an open water workout', buildWorkoutFromFixes(buildFixes(600))],
])('%s', (_, workout) => {
  it('recalculates the calories when its style changes', async () => {
    await renderWorkoutDetail(workout);
    await chooseWorkoutAction('Change style');

    await pressElement('radio', 'Butterfly');
    await pressButton('Save');

    expect(screen.getByText('161 kcal')).toBeOnTheScreen();
  });

  it('is removed from History after a confirmed deletion', async () => {
    await renderWorkoutDetail(workout);
    await chooseWorkoutAction('Delete swim');

    await pressButton('Delete swim');

    expect(screen.getByText('Sync after your first swim')).toBeOnTheScreen();
  });
});

it.each([
  ['its distance', POOL_WORKOUT, /Your 600 m swim on Friday, Sep 11/],
  [
    'its time if it has no distance',
    buildWorkoutFromFixes([], { durationS: 600 }),
    /Your 10 min swim/,
  ],
])('names a workout to delete by %s', async (_, workout, expected) => {
  await renderWorkoutDetail(workout);

  await chooseWorkoutAction('Delete swim');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('restores the original of a workout that another phone edited', async () => {
  await renderWorkoutDetail(correctLengths(POOL_WORKOUT, 0, 30));
  await chooseWorkoutAction('Restore original');

  await pressButton('Restore');

  expect(screen.getByText('Set 1 · 600 m free')).toBeOnTheScreen();
});

describe('the weight prompt', () => {
  it('applies the entered weight to the calories', async () => {
    await renderWorkoutDetail(POOL_WORKOUT);
    await pressButton('Add');

    await fillField(/weight/i, '60');
    await pressButton('Save');

    expect(screen.getByText('83 kcal')).toBeOnTheScreen();
  });

  it('is absent when the user has a weight', async () => {
    await renderWorkoutDetail(POOL_WORKOUT, { settings: { weightKg: 60 } });

    expect(screen.queryByText('Add your weight')).toBeNull();
  });
});

it('reports a deletion on another phone while the workout is open', async () => {
  const { serverAccount } = await renderWorkoutDetail(POOL_WORKOUT);

  serverAccount.writeRecords('workouts', [createWorkoutTombstone(POOL_WORKOUT)]);
  await advanceTime(1000);

  expect(screen.getByText('This swim was deleted')).toBeOnTheScreen();
});

it('backs up a rejected edit on Retry', async () => {
  const { services, serverAccount } = await renderWorkoutDetail(
    correctLengths(POOL_WORKOUT, 0, 30),
  );
  const { rejectedIds } = services.server.apiServer;
  rejectedIds.add(POOL_WORKOUT.id);
  await chooseWorkoutAction('Restore original');
  await pressButton('Restore');
  await advanceTime(2000);
  rejectedIds.clear();

  await pressButton('Retry');

  expect(serverAccount.getRecord('workouts', POOL_WORKOUT.id).distanceM).toBe(600);
});

it('loads the workout on Retry after a failed read', async () => {
  const { services } = await renderSignedInApp({ workouts: [POOL_WORKOUT] });
  await openTab('History');
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressButton(/Today · Pool/);

  await pressButton('Retry');

  expect(screen.getByText('Set 1 · 600 m free')).toBeOnTheScreen();
});
