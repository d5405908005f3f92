import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../../test/actions/submitSignIn';
import { buildWorkouts } from '../../test/actions/syncActions';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';

const RESPONSE_DELAY_MS = 2000;

/** Signs in to an account with ten swims, and waits for the first page, which holds four. */
async function restoreFirstPage() {
  const services = await renderApp();
  services.server.apiServer.createAccount().writeRecords('workouts', buildWorkouts(10));
  services.server.apiServer.pageSize = 5;
  services.server.delayMs = RESPONSE_DELAY_MS;
  await submitSignIn();
  await advanceTime(RESPONSE_DELAY_MS * 2);
  return services;
}

/** The second page is in flight and arrives. The request for the third fails. */
async function interruptRestore() {
  const services = await restoreFirstPage();
  services.server.setOffline(true);
  await advanceTime(60_000);
  return services;
}

describe('RestoreCard', () => {
  it('shows the progress of the restore', async () => {
    await restoreFirstPage();

    expect(screen.getByText('4 swims so far')).toBeVisible();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('says why the restore has paused', async () => {
    await interruptRestore();

    expect(screen.getByText('Restore paused')).toBeVisible();
    expect(screen.getByText(/^You’re offline/)).toBeVisible();
  });

  it('completes the restore on Resume', async () => {
    const services = await interruptRestore();
    // Cancels the automatic retry.
    jest.clearAllTimers();
    services.server.setOffline(false);
    services.server.delayMs = 0;

    await pressButton('Resume');

    expect(await screen.findByText('Last swim')).toBeVisible();
  });
});
