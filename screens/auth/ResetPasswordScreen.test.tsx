import { screen } from '@testing-library/react-native';

import { RESET_CODE } from '../../test/fakeApi/authRoutes';
import { CREDENTIALS } from '../../test/FakeApiServer';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

async function openForgotPassword() {
  const services = await renderApp();
  const serverAccount = services.server.apiServer.createAccount();
  await fillField('Email', CREDENTIALS.email);
  await pressButton('Forgot password?');
  return serverAccount;
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await fillField('New password', 'open-water-750');
  await pressButton('Save and sign in');
}

describe('Reset password', () => {
  it('sets the new password and navigates to Home', async () => {
    const serverAccount = await openForgotPassword();
    await pressButton('Send code');

    await submitCode(RESET_CODE);

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    expect(serverAccount.password).toBe('open-water-750');
  });

  it('reports an incorrect code', async () => {
    await openForgotPassword();
    await pressButton('Send code');

    await submitCode('00000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();
  });

  it('sends a new code on request', async () => {
    const serverAccount = await openForgotPassword();
    await pressButton('I already have a code');

    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(serverAccount.resetCode).toBe(RESET_CODE);
  });

  it('sends no code to a user who has one', async () => {
    const serverAccount = await openForgotPassword();

    await pressButton('I already have a code');

    expect(await screen.findByLabelText('Code')).toBeVisible();
    expect(serverAccount.resetCode).toBeNull();
  });
});
