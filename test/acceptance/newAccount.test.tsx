import { screen } from '@testing-library/react-native';

import { CREDENTIALS } from '../FakeApiServer';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

async function signUp() {
  await pressButton('Create a free account');
  await fillField('Email', CREDENTIALS.email);
  await fillField('Password', CREDENTIALS.password);
  await pressButton('Create account');
}

describe('a new account', () => {
  it('starts on Home with the pairing prompt', async () => {
    await renderApp();

    await signUp();

    expect(screen.getByRole('button', { name: 'Find my meter' })).toBeOnTheScreen();
  });

  it('has an empty History', async () => {
    await renderApp();
    await signUp();

    await openTab('History');

    expect(screen.getByRole('heading', { name: 'Sync after your first swim' })).toBeOnTheScreen();
  });
});
