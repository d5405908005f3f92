import { CREDENTIALS } from '../FakeApiServer';
import { fillField, pressButton } from '../renderApp';

/** Fills in and submits the rendered Sign in screen. */
export async function submitSignIn({ email, password } = CREDENTIALS) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
