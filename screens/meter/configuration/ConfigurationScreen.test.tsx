import { fireEventAsync, screen } from '@testing-library/react-native';

import type { DeviceConfig } from '../../../domain/entities';
import { buildConfig, SERIAL } from '../../../test/builders/recordBuilders';
import { changeFakeState, renderPairedApp } from '../../../test/meter/renderMeterApp';
import {
  advanceTime,
  fillField,
  pickOption,
  pressButton,
  pressElement,
} from '../../../test/renderApp';

async function openConfiguration(overrides: Partial<DeviceConfig> = {}) {
  const app = await renderPairedApp({ configs: [buildConfig(overrides)] });
  await pressButton('Set up your pool');
  return { ...app, getSavedConfig: () => app.serverAccount.getRecord('configs', SERIAL) };
}

function fireVolumeEvent(eventName: string, value: number) {
  return fireEventAsync(screen.getByLabelText('Volume'), eventName, value);
}

describe('editing', () => {
  it('saves a change with no meter in range', async () => {
    const { meter, getSavedConfig } = await openConfiguration();
    await changeFakeState(meter, { isInRange: false });

    await pressElement('radio', '33⅓');

    expect(getSavedConfig().poolLength).toBe(100 / 3);
  });

  it('saves nothing when the selected length is tapped again', async () => {
    const { getSavedConfig } = await openConfiguration({ updatedAt: '2026-09-01T00:00:00.000Z' });

    await pressElement('radio', '25');

    expect(getSavedConfig().updatedAt).toBe('2026-09-01T00:00:00.000Z');
  });

  it('restores the previous tempo when it is switched on again', async () => {
    const { getSavedConfig } = await openConfiguration({ tempoBpm: 72 });
    await pressElement('switch', 'Tempo');

    await pressElement('switch', 'Tempo');

    expect(getSavedConfig().tempoBpm).toBe(72);
  });

  it("does not offer to change the pool's unit in open water", async () => {
    await openConfiguration({ mode: 'open_water', poolUnit: 'yd' });

    expect(screen.getByText('Announced in your pool’s unit (yd)')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'm' })).toBeNull();
  });

  it('reverts a change that could not be stored', async () => {
    const { services } = await openConfiguration();
    services.keyValueStore.isFull = true;

    await pressElement('radio', '50');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '25' })).toBeChecked();
  });

  it('counts every tap while storage is slow', async () => {
    const { services, getSavedConfig } = await openConfiguration({ tempoBpm: 60 });
    jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    await pressButton('Increase: Beats per minute');
    await pressButton('Increase: Beats per minute');
    await advanceTime(5000);

    expect(getSavedConfig().tempoBpm).toBe(62);
  });

  it('disables sending while the typed pool length is invalid', async () => {
    await openConfiguration({ poolLength: 18 });

    await fillField('Your pool’s length', '101');

    expect(screen.getByRole('button', { name: 'Send to meter' })).toBeDisabled();
  });
});

describe('the status after sending', () => {
  async function sendConfiguration() {
    const app = await openConfiguration();
    await pressButton('Send to meter');
    return app;
  }

  it('counts the values that differ from the sent ones', async () => {
    await sendConfiguration();
    await pressElement('radio', '20');
    await pressElement('radio', '50');

    await pressElement('switch', 'Tempo');

    expect(screen.getByText('2 changes not sent · last sent today, 12:00')).toBeOnTheScreen();
  });

  it('returns to sent when the only change is reverted', async () => {
    await sendConfiguration();
    await pressElement('radio', '50');

    await pressElement('radio', '25');

    expect(screen.getByText('Sent · Today, 12:00')).toBeOnTheScreen();
  });

  it('shows no count once another phone has sent another version', async () => {
    const { serverAccount } = await sendConfiguration();
    await pressElement('radio', '50');
    const [transfer] = serverAccount.listRecords('transfers');
    const sentAt = '2026-09-11T12:01:00.000Z';

    serverAccount.writeRecords('transfers', [
      { ...transfer, sentAt, recordUpdatedAt: sentAt, updatedAt: sentAt },
    ]);
    await advanceTime(1000);

    expect(screen.getByText('Changes not sent · last sent today, 12:01')).toBeOnTheScreen();
  });
});

describe('the volume slider', () => {
  it('shows but does not save the value during a drag', async () => {
    const { getSavedConfig } = await openConfiguration();
    await fireVolumeEvent('slidingStart', 7);

    await fireVolumeEvent('valueChange', 3);

    expect(screen.getByText('3', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getSavedConfig().voiceVolume).toBe(7);
  });

  it.each(['slidingComplete', 'valueChange'])('saves on %s outside a drag', async (eventName) => {
    const { getSavedConfig } = await openConfiguration();

    await fireVolumeEvent(eventName, 3);

    expect(getSavedConfig().voiceVolume).toBe(3);
  });
});

describe('the announcement preview', () => {
  it('follows the selected fields', async () => {
    await openConfiguration();

    await pressElement('checkbox', 'Strokes');

    expect(screen.getByText('“200 metres. 52.4. 36 strokes.”')).toBeOnTheScreen();
  });

  it('speaks in the voice language', async () => {
    const { services } = await openConfiguration();
    await pickOption('Voice language', 'Español');

    await pressButton('You’ll hear');

    expect(services.speech.speakText).toHaveBeenCalledWith('200 metros. 52,4.', 'es');
  });

  it.each(['You’ll hear', 'Back'])('stops speaking on a tap on %s', async (buttonName) => {
    const { services } = await openConfiguration();
    services.speech.speakText.mockReturnValue(new Promise(jest.fn()));
    await pressButton('You’ll hear');

    await pressButton(buttonName);

    expect(services.speech.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ voiceVolume: 0 }, 'Nothing. The volume is at 0.'],
    [{ announcementFields: [] }, 'Nothing. Choose what to announce.'],
  ])('explains the silence of %j', async (overrides, expectedText) => {
    await openConfiguration(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the tempo preview', () => {
  it('plays one haptic tick per beat', async () => {
    const { services } = await openConfiguration({ tempoBpm: 120 });
    await pressButton('Feel the tempo');
    services.haptics.playTick.mockClear();

    await advanceTime(3000);

    expect(services.haptics.playTick).toHaveBeenCalledTimes(6);
  });

  it('ends when the tempo is switched off', async () => {
    const { services } = await openConfiguration({ tempoBpm: 120 });
    await pressButton('Feel the tempo');
    await pressElement('switch', 'Tempo');
    services.haptics.playTick.mockClear();

    await advanceTime(3000);

    expect(services.haptics.playTick).not.toHaveBeenCalled();
  });
});
