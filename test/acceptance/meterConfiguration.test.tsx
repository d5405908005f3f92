import { screen } from '@testing-library/react-native';

import { buildConfig } from '../builders/recordBuilders';
import { createPoolOnlyMeter, renderPairedApp } from '../meter/renderMeterApp';
import { pressButton } from '../renderApp';

describe('a pool-only meter', () => {
  it('has open water disabled in Configuration, with the reason', async () => {
    await renderPairedApp({ meter: createPoolOnlyMeter() });

    await pressButton('Set up your pool');

    expect(screen.getByRole('radio', { name: 'Open water' })).toBeDisabled();
    expect(screen.getByText(/This model has no GPS/)).toBeOnTheScreen();
  });
});

describe('sending a 25 m pool configuration', () => {
  const configs = [buildConfig({ mode: 'pool', poolLength: 25, poolUnit: 'm' })];

  it('delivers a config command with a length of 25', async () => {
    const { meter } = await renderPairedApp({ configs });
    await pressButton('Set up your pool');

    await pressButton('Send to meter');

    expect(meter.state.commands.at(-1)).toMatchObject({
      cmd: 'config',
      data: { mode: 'pool', poolLength: 25, poolUnit: 'm' },
    });
  });

  it('shows the sent time', async () => {
    await renderPairedApp({ configs });
    await pressButton('Set up your pool');

    await pressButton('Send to meter');

    expect(screen.getByText('Sent · Today, 12:00')).toBeOnTheScreen();
  });
});
