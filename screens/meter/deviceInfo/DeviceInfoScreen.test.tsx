import { screen } from '@testing-library/react-native';

import { buildConfig, buildPoolRecording } from '../../../test/builders/recordBuilders';
import {
  changeFakeState,
  createPoolOnlyMeter,
  renderPairedApp,
} from '../../../test/meter/renderMeterApp';
import { pressButton, pressElement } from '../../../test/renderApp';

async function openDeviceInfo(options?: Parameters<typeof renderPairedApp>[0]) {
  const app = await renderPairedApp(options);
  await pressButton('Meter 4F21');
  return app;
}

describe('the status', () => {
  it('shows the model, the firmware and the last sync', async () => {
    await renderPairedApp();
    await pressButton('Sync');
    await pressButton('Done');

    await pressButton('Meter 4F21');

    expect(screen.getByText('Pool and open water')).toBeOnTheScreen();
    expect(screen.getByText('2.4.1')).toBeOnTheScreen();
    expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
  });

  it('marks a configuration that the meter lacks', async () => {
    await openDeviceInfo({ configs: [buildConfig({ poolLength: 50 })] });

    expect(screen.getByText('Pool · 50 m · not sent')).toBeOnTheScreen();
  });

  it('reads the battery again on Refresh', async () => {
    const { meter } = await openDeviceInfo();
    meter.setState({ battery: 41 });

    await pressButton('Refresh');

    expect(screen.getByText('41 %')).toBeOnTheScreen();
  });

  it('marks the figures as stale once the meter is out of range', async () => {
    const { meter } = await openDeviceInfo();

    await changeFakeState(meter, { isInRange: false });

    expect(screen.getByText('Figures from the last connection')).toBeOnTheScreen();
  });

  it('explains a failed connection', async () => {
    const { meter } = await openDeviceInfo();
    await changeFakeState(meter, { isInRange: false });

    await pressButton('Connect');

    expect(screen.getByText('Can’t find your meter')).toBeOnTheScreen();
  });
});

describe('Clear flash', () => {
  it('saves the new workouts and erases nothing before the confirmation', async () => {
    const { meter, serverAccount } = await openDeviceInfo();

    await pressButton('Clear flash');

    expect(serverAccount.listRecords('workouts')).toHaveLength(3);
    expect(meter.state.workouts).toHaveLength(3);
  });

  it('names the workouts that are not backed up', async () => {
    const { services } = await openDeviceInfo();
    services.server.setOffline(true);

    await pressButton('Clear flash');

    expect(screen.getByText('3 swims')).toBeOnTheScreen();
    expect(screen.getByText('On this phone, not backed up yet')).toBeOnTheScreen();
  });

  it('refreshes the free flash after erasing', async () => {
    await openDeviceInfo();
    await pressButton('Clear flash');

    await pressButton('Erase');

    expect(screen.getByText('100 %')).toBeOnTheScreen();
    expect(await screen.findByText('Flash cleared')).toBeOnTheScreen();
  });

  it('asks once when a FULL reply has led back to this screen', async () => {
    const { meter } = await openDeviceInfo();
    meter.setState({ forcedError: 'FULL' });
    await pressButton('Configuration');
    await pressButton('Send to meter');
    await pressButton('Open Device info');

    await pressButton('Clear flash');

    const titles = screen.getAllByText('Clear Meter 4F21?', { includeHiddenElements: true });
    expect(titles).toHaveLength(1);
  });

  it('erases nothing if the link drops during the download', async () => {
    const { link, meter } = await openDeviceInfo();
    link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 });

    await pressButton('Clear flash');

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(meter.state.workouts).toHaveLength(3);
  });
});

describe('Clear flash with an unreadable workout', () => {
  async function answerFirstConfirmation() {
    const { meter } = await openDeviceInfo();
    meter.recordSwim(buildPoolRecording(), 'corrupt');
    await pressButton('Clear flash');
    await pressButton('Erase');
    return meter;
  }

  it('asks a second time and names the workout', async () => {
    await answerFirstConfirmation();

    expect(screen.getByText('Lose 1 swim for good?')).toBeOnTheScreen();
    expect(screen.getByText('Today, 7:05')).toBeOnTheScreen();
  });

  it('erases nothing until the consent switch is on', async () => {
    const meter = await answerFirstConfirmation();

    await pressButton('Erase anyway');

    expect(meter.state.workouts).toHaveLength(4);
  });

  it('erases after both confirmations', async () => {
    const meter = await answerFirstConfirmation();
    await pressElement('switch', 'I understand this can’t be undone');

    await pressButton('Erase anyway');

    expect(meter.state.workouts).toEqual([]);
  });
});

describe('managing meters', () => {
  it('connects to the meter that the user switches to', async () => {
    const otherMeter = createPoolOnlyMeter();
    await openDeviceInfo({ otherMeters: [otherMeter] });

    await pressButton('Switch to Meter 9C07');

    expect(screen.getByText('LC-009C07')).toBeOnTheScreen();
    expect(otherMeter.isConnected).toBe(true);
  });

  it('warns of unsynced workouts before forgetting a meter', async () => {
    await openDeviceInfo();

    await pressButton('Forget this meter');

    expect(screen.getByText('3 swims on it haven’t been synced.')).toBeOnTheScreen();
  });

  it('returns to the pairing prompt after forgetting the only meter', async () => {
    await openDeviceInfo();
    await pressButton('Forget this meter');

    await pressButton('Forget meter');

    expect(screen.getByRole('heading', { name: 'Pair your meter' })).toBeOnTheScreen();
  });
});
