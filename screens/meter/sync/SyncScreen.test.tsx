import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPoolRecording } from '../../../test/builders/recordBuilders';
import { EXPECTED_WORKOUTS } from '../../../test/meter/meterHarness';
import { changeFakeState, renderPairedApp } from '../../../test/meter/renderMeterApp';
import { advanceTime, pressButton } from '../../../test/renderApp';

/** Leaves the sync waiting for the second of three workouts, which the meter never sends. */
async function startStalledSync() {
  const { meter } = await renderPairedApp();
  meter.recordSwim(buildPoolRecording({ startTs: 2000 }), 'silent');
  meter.recordSwim(buildPoolRecording({ startTs: 3000 }));
  await pressButton('Sync');
}

describe('during a sync', () => {
  it('shows the position and the status of each workout', async () => {
    await startStalledSync();

    expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
    expect(screen.getByText(/· backed up$/)).toBeOnTheScreen();
    expect(screen.getByText(/· downloading$/)).toBeOnTheScreen();
    expect(screen.getByText(/· waiting$/)).toBeOnTheScreen();
  });

  it('keeps the saved workouts after Stop', async () => {
    await startStalledSync();

    await pressButton('Stop');

    expect(screen.getByRole('heading', { name: 'Stopped' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 saved')).toBeOnTheScreen();
  });

  it('stays stopped when the meter reconnects', async () => {
    await startStalledSync();
    await pressButton('Stop');

    await advanceTime(8000);

    expect(screen.getByRole('heading', { name: 'Stopped' })).toBeOnTheScreen();
  });
});

describe('a completed sync', () => {
  it('plays the success haptic once', async () => {
    const { services } = await renderPairedApp();

    await pressButton('Sync');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('lists the newest workout first', async () => {
    const { meter } = await renderPairedApp();
    meter.recordSwim(buildPoolRecording());

    await pressButton('Sync');

    const [firstRow] = screen.getAllByRole('button', { name: /· (Pool|Open water)/ });
    expect(firstRow).toHaveTextContent(/Today/);
  });

  it("shows the total of a single workout in that workout's unit", async () => {
    const { meter } = await renderPairedApp({
      workouts: EXPECTED_WORKOUTS,
      settings: { units: 'imperial' },
    });
    meter.recordSwim(buildPoolRecording());

    await pressButton('Sync');

    expect(screen.getAllByText(/^500\sm$/)).toHaveLength(2);
  });

  it('is not announced again when the next sync starts', async () => {
    await renderPairedApp();
    await pressButton('Sync');
    await pressButton('Done');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Sync');

    expect(announce.mock.calls).toEqual([['Up to date']]);
  });

  it('opens the detail of a saved workout', async () => {
    await renderPairedApp();
    await pressButton('Sync');

    await pressButton('500 m');

    expect(screen.getByText('Pace /100 m')).toBeOnTheScreen();
  });

  it('reports that nothing is new', async () => {
    await renderPairedApp({ workouts: EXPECTED_WORKOUTS });

    await pressButton('Sync');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('reports an unreadable workout beside the saved ones', async () => {
    const { meter } = await renderPairedApp();
    meter.recordSwim(buildPoolRecording({ startTs: 2000 }), 'corrupt');

    await pressButton('Sync');

    expect(screen.getByRole('heading', { name: '1 swim couldn’t be read' })).toBeOnTheScreen();
    expect(screen.getAllByText(/· backed up$/)).toHaveLength(2);
  });

  it('shows workouts as saved but not backed up while offline', async () => {
    const { services } = await renderPairedApp();
    services.server.setOffline(true);

    await pressButton('Sync');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Not backed up yet')).toHaveLength(3);
  });

  it('completes a failed backup on Retry', async () => {
    const { services } = await renderPairedApp();
    services.server.forcedStatus = 503;
    await pressButton('Sync');
    services.server.forcedStatus = null;

    await pressButton('Retry');

    expect(screen.getByText('Saved on this phone and backed up')).toBeOnTheScreen();
  });
});

describe('a failed sync', () => {
  it('reports a dropped link', async () => {
    const { link } = await renderPairedApp();
    link.injectFault({ kind: 'drop_after_workouts', workoutCount: 2 });

    await pressButton('Sync');

    expect(screen.getByRole('heading', { name: 'Connection lost' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 saved')).toBeOnTheScreen();
  });

  it('counts the workouts saved before the drop in the result of Resume', async () => {
    const { link } = await renderPairedApp();
    link.injectFault({ kind: 'drop_after_workouts', workoutCount: 2 });
    await pressButton('Sync');

    await pressButton('Resume');

    expect(screen.getByRole('heading', { name: '3 new swims' })).toBeOnTheScreen();
  });

  it('reports a silent meter after three 10 s timeouts', async () => {
    const { meter } = await renderPairedApp();
    meter.setState({ isSilent: true });
    await pressButton('Sync');

    await advanceTime(30_000);

    expect(screen.getByText('Your meter isn’t answering')).toBeOnTheScreen();
  });

  it('shows connection help for a meter out of range', async () => {
    const { meter } = await renderPairedApp();
    await changeFakeState(meter, { isInRange: false });

    await pressButton('Sync');

    expect(screen.getByText('Can’t find your meter')).toBeOnTheScreen();
    expect(screen.getByText('Bring it closer')).toBeOnTheScreen();
  });

  it('reports full phone storage', async () => {
    const { services } = await renderPairedApp();
    services.keyValueStore.isFull = true;

    await pressButton('Sync');

    expect(screen.getByText('This phone is full')).toBeOnTheScreen();
  });

  it('resumes without a tap once the meter is back in range', async () => {
    const { meter } = await renderPairedApp();
    await changeFakeState(meter, { isInRange: false });
    await pressButton('Sync');

    await changeFakeState(meter, { isInRange: true });
    await advanceTime(8000);

    expect(screen.getByRole('heading', { name: '3 new swims' })).toBeOnTheScreen();
  });

  it('resumes without a tap once a dropped link has reconnected', async () => {
    const { link } = await renderPairedApp();
    link.injectFault({ kind: 'drop_after_workouts', workoutCount: 2 });
    await pressButton('Sync');

    await advanceTime(8000);

    expect(screen.getByRole('heading', { name: '3 new swims' })).toBeOnTheScreen();
  });

  it('restarts without a tap once Bluetooth is on', async () => {
    const { link } = await renderPairedApp();
    await changeFakeState(link, { bluetoothState: 'powered_off' });
    await pressButton('Sync');

    await changeFakeState(link, { bluetoothState: 'ready' });

    expect(screen.getByRole('heading', { name: '3 new swims' })).toBeOnTheScreen();
  });
});
