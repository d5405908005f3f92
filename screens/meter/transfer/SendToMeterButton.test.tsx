import { act, fireEvent, screen } from '@testing-library/react-native';

import { listCommandNames } from '../../../test/meter/meterHarness';
import { changeFakeState, renderPairedApp } from '../../../test/meter/renderMeterApp';
import { pressButton } from '../../../test/renderApp';

async function openConfiguration() {
  const app = await renderPairedApp();
  await pressButton('Set up your pool');
  return app;
}

it('is busy until the meter answers', async () => {
  const { meter } = await openConfiguration();
  meter.setState({ isSilent: true });

  await pressButton('Send to meter');

  expect(screen.getByRole('button', { name: 'Connecting…' })).toBeBusy();
});

it('sends once for two taps within one frame', async () => {
  const { meter } = await openConfiguration();
  meter.setState({ commands: [] });
  const button = screen.getByRole('button', { name: 'Send to meter' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listCommandNames(meter)).toEqual(['info', 'config']);
});

it('explains an UNSUPPORTED reply', async () => {
  const { meter } = await openConfiguration();
  meter.setState({ forcedError: 'UNSUPPORTED' });

  await pressButton('Send to meter');

  expect(screen.getByText('This model lacks that mode')).toBeOnTheScreen();
});

it('leads from a FULL reply to Clear flash', async () => {
  const { meter } = await openConfiguration();
  meter.setState({ forcedError: 'FULL' });
  await pressButton('Send to meter');

  await pressButton('Open Device info');

  expect(screen.getByRole('button', { name: 'Clear flash' })).toBeOnTheScreen();
});

it('reconnects and sends on Retry', async () => {
  const { meter } = await openConfiguration();
  await changeFakeState(meter, { isInRange: false });
  await pressButton('Send to meter');
  await changeFakeState(meter, { isInRange: true });

  await pressButton('Retry');

  expect(await screen.findByText('Configuration sent')).toBeOnTheScreen();
});

it('sends without a tap after Bluetooth is turned on in system settings', async () => {
  const { link } = await openConfiguration();
  await changeFakeState(link, { bluetoothState: 'powered_off' });
  await pressButton('Send to meter');
  await pressButton('Open settings');

  await changeFakeState(link, { bluetoothState: 'ready' });

  expect(await screen.findByText('Configuration sent')).toBeOnTheScreen();
});
