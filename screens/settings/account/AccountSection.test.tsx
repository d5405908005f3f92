import { act, screen } from '@testing-library/react-native';

import { buildWorkouts } from '../../../test/actions/syncActions';
import { setOnline } from '../../../test/createTestServices';
import { CREDENTIALS } from '../../../test/FakeApiServer';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderSignedInApp,
} from '../../../test/renderApp';

async function openSettings() {
  const phone = await renderSignedInApp({ workouts: buildWorkouts(3) });
  await openTab('Settings');
  return phone;
}

describe('Sign out', () => {
  async function openDialogWithChange() {
    const { services } = await openSettings();
    act(() => setOnline(services, false));
    await pressElement('switch', 'Chart on Home');
    await pressButton('Sign out');
  }

  it('reports a complete backup when the queue is empty', async () => {
    await openSettings();

    await pressButton('Sign out');

    expect(screen.getByText(/^Everything is backed up/)).toBeOnTheScreen();
  });

  it('counts the pending changes', async () => {
    await openDialogWithChange();

    expect(screen.getByText(/^1 change isn’t backed up yet/)).toBeOnTheScreen();
  });

  it('navigates to Sign in once confirmed', async () => {
    await openDialogWithChange();

    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe('Change password', () => {
  async function submitChange(currentPassword: string) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'open-water-750');
    await pressButton('Save password');
  }

  it('saves the password and returns to Settings', async () => {
    const { serverAccount } = await openSettings();

    await submitChange(CREDENTIALS.password);

    expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
    expect(serverAccount.password).toBe('open-water-750');
  });

  it('reports an incorrect current password', async () => {
    await openSettings();

    await submitChange('incorrect');

    expect(await screen.findByText('That password isn’t right.')).toBeVisible();
  });
});

describe('Delete account', () => {
  async function submitDeletion(password: string) {
    await pressButton('Delete account');
    await fillField('Password', password);
    await pressButton('Delete my account');
  }

  it('names the account and counts its swims', async () => {
    await openSettings();

    await pressButton('Delete account');

    expect(screen.getByText('swimmer@example.com')).toBeVisible();
    expect(screen.getByText('3')).toBeVisible();
  });

  it('deletes the account and navigates to Sign in', async () => {
    const { services } = await openSettings();

    await submitDeletion(CREDENTIALS.password);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(services.server.apiServer.accounts.findByEmail(CREDENTIALS.email)).toBeUndefined();
  });

  it('reports an incorrect password', async () => {
    await openSettings();

    await submitDeletion('incorrect');

    expect(await screen.findByText('That password isn’t right.')).toBeVisible();
  });
});
