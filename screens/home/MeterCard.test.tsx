import { screen } from '@testing-library/react-native';

import { buildConfig } from '../../test/builders/recordBuilders';
import { createMeter, RECORDINGS } from '../../test/meter/meterHarness';
import { changeFakeState, renderPairedApp } from '../../test/meter/renderMeterApp';
import { advanceTime, pressButton } from '../../test/renderApp';

it('shows the connection and the battery level', async () => {
  await renderPairedApp();

  expect(screen.getByText('Connected · 82% battery')).toBeOnTheScreen();
});

it('counts the workouts that the phone lacks', async () => {
  await renderPairedApp();

  expect(screen.getByText('3 new swims waiting')).toBeOnTheScreen();
});

it('reports an unreadable workout instead of counting it as new', async () => {
  const { meter } = await renderPairedApp();
  meter.recordSwim(RECORDINGS[0], 'corrupt');
  await pressButton('Sync');

  await pressButton('Done');

  expect(screen.getByText('1 swim couldn’t be read')).toBeOnTheScreen();
  expect(screen.queryByText('1 new swim waiting')).toBeNull();
});

it('warns of a low battery', async () => {
  await renderPairedApp({ meter: createMeter({ battery: 20 }) });

  expect(screen.getByText('Battery low. Charge it before you swim.')).toBeOnTheScreen();
});

it('leads from a warning of low flash to Clear flash', async () => {
  await renderPairedApp({ meter: createMeter({ flashCapacityBytes: 100 }) });

  await pressButton('Flash almost full. Clear it soon.');

  expect(screen.getByRole('button', { name: 'Clear flash' })).toBeOnTheScreen();
});

it('warns of an unsent configuration until it is sent', async () => {
  await renderPairedApp({ configs: [buildConfig({ poolLength: 50 })] });
  await pressButton('Configuration not sent to your meter');

  await pressButton('Send to meter');
  await pressButton('Back');

  expect(screen.queryByText('Configuration not sent to your meter')).toBeNull();
});

it('does not warn of an unedited default configuration', async () => {
  await renderPairedApp();

  expect(screen.queryByText('Configuration not sent to your meter')).toBeNull();
});

it('shows that the meter has left range', async () => {
  const { meter } = await renderPairedApp();

  await changeFakeState(meter, { isInRange: false });

  expect(screen.getByText('Not in range')).toBeOnTheScreen();
});

it('shows that Bluetooth is off', async () => {
  const { link } = await renderPairedApp();

  await changeFakeState(link, { bluetoothState: 'powered_off' });

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('shows the progress of a sync whose screen was closed', async () => {
  const { link } = await renderPairedApp();
  link.setState({ bytesPerSecond: 100 });
  await pressButton('Sync');
  await advanceTime(6000);

  await pressButton('Back');

  expect(screen.getByText(/^Syncing · \d+%$/)).toBeOnTheScreen();
});
