import { screen } from '@testing-library/react-native';

import { buildProgram } from './test/builders/recordBuilders';
import { createTestServices } from './test/createTestServices';
import { advanceTime, pressButton, renderApp, renderSignedInApp } from './test/renderApp';

describe('when storage cannot be read at launch', () => {
  const readError = new Error('disk I/O error');

  function renderWithOneFailedRead() {
    const services = createTestServices();
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(readError);
    return renderApp(services);
  }

  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('reports the error', async () => {
    const { crashReporter } = await renderWithOneFailedRead();

    expect(crashReporter.recordError).toHaveBeenCalledWith(readError);
  });

  it('starts after Retry', async () => {
    await renderWithOneFailedRead();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it('writes nothing to storage after it is unmounted', async () => {
  const { services, serverAccount } = await renderSignedInApp();
  await screen.unmountAsync();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');

  serverAccount.writeRecords('programs', [buildProgram()]);
  await advanceTime();

  expect(setItem).not.toHaveBeenCalled();
});
