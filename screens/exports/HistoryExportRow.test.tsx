import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../../test/actions/submitSignIn';
import { buildWorkouts } from '../../test/actions/syncActions';
import { setOnline } from '../../test/createTestServices';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../../test/renderApp';

it('shares the history as CSV while offline', async () => {
  const { services } = await renderSignedInApp({ workouts: buildWorkouts(1) });
  setOnline(services, false);
  await openTab('Settings');

  await pressButton(/Export history/);

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'lanecall-history-2026-09-11.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('2026-09-11,07:05,Pool,Freestyle,500,m'),
  });
});

it('is unavailable without swims', async () => {
  await renderSignedInApp();

  await openTab('Settings');

  expect(screen.getByText('Available after your first swim')).toBeOnTheScreen();
});

it('is unavailable while only a part of the history is restored', async () => {
  const { server } = await renderApp();
  server.apiServer.createAccount().writeRecords('workouts', buildWorkouts(10));
  server.apiServer.pageSize = 5;
  server.delayMs = 2000;
  await submitSignIn();
  await advanceTime(4000);

  await openTab('Settings');

  expect(screen.getByText('Available once your backup is restored')).toBeOnTheScreen();
});
