import { screen } from '@testing-library/react-native';

import { CREDENTIALS } from '../../test/FakeApiServer';
import { advanceTime, fillField, pressButton, renderApp } from '../../test/renderApp';

async function fillSignUp(password = CREDENTIALS.password) {
  const services = await renderApp();
  await pressButton('Create a free account');
  await fillField('Email', CREDENTIALS.email);
  await fillField('Password', password);
  return services;
}

describe('Sign up', () => {
  it('navigates to Home without a restore', async () => {
    const services = await fillSignUp();
    services.server.delayMs = 5000;

    await pressButton('Create account');
    await advanceTime(5000);

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    expect(screen.queryByText('Restoring your swims')).toBeNull();
  });

  it('reports an account that exists', async () => {
    const services = await fillSignUp();
    services.server.apiServer.createAccount();

    await pressButton('Create account');

    expect(await screen.findByText(/That email already has an account/)).toBeVisible();
  });

  it('rejects a short password', async () => {
    await fillSignUp('short');

    await pressButton('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  });

  it('opens the privacy page', async () => {
    const services = await fillSignUp();

    await pressButton('Privacy policy');

    expect(services.browser.openPage).toHaveBeenCalledWith(
      'https://api.example.com/privacy?lang=en',
    );
  });

  it('prefills the email from Sign in', async () => {
    await renderApp();
    await fillField('Email', 'swimmer@example.com');

    await pressButton('Create a free account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('swimmer@example.com');
  });

  it('passes the email back to Sign in', async () => {
    await fillSignUp();

    await pressButton('I already have an account');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('swimmer@example.com');
  });
});
