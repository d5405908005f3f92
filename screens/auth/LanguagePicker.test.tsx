import { screen } from '@testing-library/react-native';

import { pickOption, renderApp } from '../../test/renderApp';

it('translates the Sign in screen into the selected language', async () => {
  await renderApp();

  await pickOption('Language', 'Español');

  expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
});

it('shows the selected language as its value', async () => {
  await renderApp();

  await pickOption('Language', '日本語');

  expect(screen.getByRole('button', { name: '言語' })).toHaveAccessibilityValue({ text: '日本語' });
});
