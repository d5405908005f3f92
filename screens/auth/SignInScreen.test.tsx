import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../../test/actions/submitSignIn';
import { CREDENTIALS } from '../../test/FakeApiServer';
import { advanceTime, pressButton, renderApp, renderSignedInApp } from '../../test/renderApp';

async function renderSignIn() {
  const services = await renderApp();
  services.server.apiServer.createAccount();
  return services;
}

describe('Sign in', () => {
  it('navigates to Home', async () => {
    await renderSignIn();

    await submitSignIn({ ...CREDENTIALS, email: ' Swimmer@example.com ' });

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  it('reports empty fields without sending a request', async () => {
    const services = await renderSignIn();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your email.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
    expect(services.server.requests).toEqual([]);
  });

  it('reports an incorrect password', async () => {
    await renderSignIn();

    await submitSignIn({ ...CREDENTIALS, password: 'incorrect' });

    expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
  });

  it('reports a network failure and keeps the typed password', async () => {
    const services = await renderSignIn();
    services.server.setOffline(true);

    await submitSignIn();

    expect(await screen.findByText('You’re offline')).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  it.each([
    [429, 'Too many attempts'],
    [503, 'Lanecall isn’t answering'],
  ])('reports HTTP status %i', async (status, expectedTitle) => {
    const services = await renderSignIn();
    services.server.forcedStatus = status;

    await submitSignIn();

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('shows the password on request', async () => {
    await renderSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('reports an expired session and prefills its email', async () => {
    const { services, serverAccount } = await renderSignedInApp();

    services.server.apiServer.accounts.revokeTokens(serverAccount);
    await advanceTime();

    expect(await screen.findByText('Please sign in again')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('swimmer@example.com');
  });

  it('reports an account that another phone deleted', async () => {
    const { services, serverAccount } = await renderSignedInApp();

    services.server.apiServer.accounts.deleteAccount(serverAccount);
    await advanceTime();

    expect(await screen.findByText('Your account has been deleted')).toBeVisible();
  });
});
