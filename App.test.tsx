import { screen } from '@testing-library/react-native';

import { createTestServices } from './test/createTestServices';
import { pressButton, renderApp } from './test/renderApp';

async function renderWithUnreadableStorage() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  return renderApp(services);
}

it('reports an error at start-up to the crash reporter', async () => {
  const { crashReporter } = await renderWithUnreadableStorage();

  expect(crashReporter.recordError).toHaveBeenCalledWith(new Error('read failed'));
});

it('starts again when Retry is pressed after an error', async () => {
  await renderWithUnreadableStorage();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
