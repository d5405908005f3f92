import { screen } from '@testing-library/react-native';

import type { FakeLinkState } from '../../../dev/meter/FakeMeterLink';
import { createMeter, createPhoneServices } from '../../../test/meter/meterHarness';
import { changeFakeState } from '../../../test/meter/renderMeterApp';
import { advanceTime, pressButton, renderSignedInApp } from '../../../test/renderApp';

async function openPairing(meters = [createMeter()], linkState: Partial<FakeLinkState> = {}) {
  const app = await renderSignedInApp({ services: createPhoneServices(meters, linkState) });
  await pressButton('Find my meter');
  return app;
}

describe('scanning', () => {
  it('lists each meter with its signal strength', async () => {
    await openPairing([createMeter(), createMeter({ serial: 'LC-009C07', rssiDbm: -90 })]);

    expect(screen.getByRole('button', { name: 'Meter 4F21' })).toHaveTextContent(/Strong signal/);
    expect(screen.getByRole('button', { name: 'Meter 9C07' })).toHaveTextContent(/Weak signal/);
  });

  it('shows help after 10 s without a result', async () => {
    await openPairing([]);

    await advanceTime(10_000);

    expect(screen.getByText('No meter found yet')).toBeOnTheScreen();
    expect(screen.getByText('Take it out of the water')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  it('shows the model, firmware and serial', async () => {
    await openPairing();

    await pressButton('Meter 4F21');

    expect(screen.getByText('Pool and open water')).toBeOnTheScreen();
    expect(screen.getByText('2.4.1')).toBeOnTheScreen();
    expect(screen.getByText('LC-004F21')).toBeOnTheScreen();
  });

  it('leads to a sync of the new workouts', async () => {
    await openPairing();
    await pressButton('Meter 4F21');

    await pressButton('Sync 3 new swims');

    expect(screen.getByRole('heading', { name: '3 new swims' })).toBeOnTheScreen();
  });

  it('succeeds on a retry once the meter is back in range', async () => {
    const meter = createMeter();
    await openPairing([meter]);
    await changeFakeState(meter, { isInRange: false });
    await pressButton('Meter 4F21');
    await changeFakeState(meter, { isInRange: true });

    await pressButton('Retry');

    expect(screen.getByText('Paired and ready')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('adds no meter after %s', async (buttonName) => {
    const { serverAccount } = await openPairing([createMeter()], { bytesPerSecond: 10 });
    await pressButton('Meter 4F21');

    await pressButton(buttonName);
    await advanceTime(60_000);

    expect(serverAccount.listRecords('meters')).toEqual([]);
  });
});

describe('Bluetooth explainers', () => {
  it.each([
    ['powered_off', 'Bluetooth is off', 'bluetooth'],
    ['permission_denied', 'Bluetooth isn’t allowed', 'app'],
    ['location_off', 'Location is off', 'location'],
  ] as const)('explains %s and opens its settings page', async (bluetoothState, title, page) => {
    const { services } = await openPairing([], { bluetoothState });

    await pressButton('Open settings');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledWith(page);
  });

  it('offers no settings on a phone without BLE', async () => {
    await openPairing([], { bluetoothState: 'unsupported' });

    expect(screen.getByText('No Bluetooth on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  it('scans once the user grants the permission', async () => {
    await openPairing([createMeter()], { bluetoothState: 'permission_not_requested' });

    await pressButton('Continue');

    expect(screen.getByText('Meter 4F21')).toBeOnTheScreen();
  });

  it('scans without a tap once Bluetooth is on', async () => {
    const { services } = await openPairing([createMeter()], { bluetoothState: 'powered_off' });

    await changeFakeState(services.meterLink, { bluetoothState: 'ready' });

    expect(screen.getByText('Meter 4F21')).toBeOnTheScreen();
  });
});
