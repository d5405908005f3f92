import { screen } from '@testing-library/react-native';

import type { Workout } from '../../domain/entities';
import { chooseWorkoutAction, renderWorkoutDetail } from '../../test/actions/workoutActions';
import { addExport, buildLink } from '../../test/builders/exportBuilders';
import { buildLap } from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';
import { setOnline } from '../../test/createTestServices';
import { mockConsentPage } from '../../test/mockConsentPage';
import { advanceTime, pressButton, pressElement } from '../../test/renderApp';

const POOL_WORKOUT = buildWorkoutFromLaps([buildLap()]);

async function renderLinkedWorkout(workout: Workout, link = buildLink()) {
  const app = await renderWorkoutDetail(workout);
  app.serverAccount.writeExportLinks([link]);
  await advanceTime();
  return app;
}

it.each([
  ['a pool workout', POOL_WORKOUT],
  ['an open water workout', buildWorkoutFromFixes(buildFixes(60))],
])('sends %s from before the link', async (_, workout) => {
  await renderLinkedWorkout(workout);

  await pressButton('Send');

  expect(screen.getByText('Sending to Strava…')).toBeOnTheScreen();
});

it('names no platform without a link', async () => {
  await renderWorkoutDetail(POOL_WORKOUT);

  expect(screen.queryByText(/Strava/)).toBeNull();
});

it('shows a done export of a platform that is no longer linked', async () => {
  await renderWorkoutDetail(addExport(POOL_WORKOUT, 'done'));

  expect(screen.getByText('Sent to Strava')).toBeOnTheScreen();
});

it('updates when the server finishes an export', async () => {
  const { serverAccount } = await renderLinkedWorkout(addExport(POOL_WORKOUT, 'pending'));

  serverAccount.writeRecords('workouts', [addExport(POOL_WORKOUT, 'done')]);

  expect(await screen.findByText('Sent to Strava')).toBeOnTheScreen();
});

it.each([
  ['rejected', 'Strava didn’t accept this swim.'],
  ['unavailable', 'Strava wasn’t answering.'],
  ['link_expired', 'The connection expired.'],
])('explains the failure reason %s', async (reason, expectedMessage) => {
  await renderLinkedWorkout(addExport(POOL_WORKOUT, reason));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('retries a failed export', async () => {
  await renderLinkedWorkout(addExport(POOL_WORKOUT, 'unavailable'));

  await pressButton('Retry');

  expect(screen.getByText('Sending to Strava…')).toBeOnTheScreen();
});

it('reports a retry while offline', async () => {
  const { services } = await renderLinkedWorkout(addExport(POOL_WORKOUT, 'rejected'));
  setOnline(services, false);

  await pressButton('Retry');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('restarts a link_expired export by reconnecting', async () => {
  const workout = addExport(POOL_WORKOUT, 'link_expired');
  const { services } = await renderLinkedWorkout(workout, buildLink({ status: 'expired' }));
  mockConsentPage(services, 'authorized');

  await pressButton('Reconnect');

  expect(screen.getByText('Sending to Strava…')).toBeOnTheScreen();
});

it('reports that the export preceded an edit', async () => {
  await renderLinkedWorkout(addExport(POOL_WORKOUT, 'done'));
  await chooseWorkoutAction('Change style');
  await pressElement('radio', 'Butterfly');

  await pressButton('Save');

  expect(screen.getByText('Sent to Strava before your last edit')).toBeOnTheScreen();
});
