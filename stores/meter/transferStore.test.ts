import { range } from 'd3-array';

import { pushAndPull, saveProgram } from '../../test/actions/syncActions';
import { buildProgram, buildStep, SERIAL } from '../../test/builders/recordBuilders';
import {
  createMeter,
  createPhoneServices,
  runWithTimers,
  startMeterPhone,
  startPairedPhone,
} from '../../test/meter/meterHarness';
import { updateSettings } from '../settings';

import { selectConfig, selectTransferStatus } from './selectors';

const NOW = '2026-09-11T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers());

describe('configuration', () => {
  function getStatus(database) {
    return selectTransferStatus(database.cache.getState(), 'config', SERIAL);
  }

  it('sends the saved values with the current time', async () => {
    const { transferStore, meter } = await startPairedPhone();
    const values = {
      mode: 'open_water',
      poolLength: 100 / 3,
      poolUnit: 'yd',
      voiceLanguage: 'ja',
      voiceVolume: 3,
      announceEvery: 'length',
      announcementFields: ['pace'],
      tempoBpm: 64,
    };
    await transferStore.getState().saveConfig(SERIAL, values);

    await transferStore.getState().sendConfig();

    expect(meter.state.commands.at(-1)).toEqual({
      cmd: 'config',
      data: { ...values, nowTs: 1_789_128_000 },
    });
  });

  it('records the sent time', async () => {
    const { transferStore, database } = await startPairedPhone();

    await transferStore.getState().sendConfig();

    expect(getStatus(database)).toEqual({ kind: 'sent', sentAt: NOW });
  });

  it('saves an edit out of range as changed since sent', async () => {
    const { transferStore, database, meter } = await startPairedPhone();
    await transferStore.getState().sendConfig();
    meter.setState({ isInRange: false });

    await transferStore.getState().saveConfig(SERIAL, { voiceVolume: 3 });

    expect(getStatus(database)).toEqual({ kind: 'changed', sentAt: NOW });
  });

  it('never pushes the default configuration', async () => {
    const phone = await startPairedPhone();
    await phone.transferStore.getState().sendConfig();

    await pushAndPull(phone);

    expect(phone.serverAccount.listRecords('configs')).toEqual([]);
  });

  it("keeps a sent default when the app's language changes", async () => {
    const { transferStore, database } = await startPairedPhone();
    await transferStore.getState().sendConfig();

    await updateSettings(database, { language: 'ja' });

    expect(selectConfig(database.cache.getState(), SERIAL).voiceLanguage).toBe('en');
  });

  it('reports open water as unsupported on the pool-only model', async () => {
    const { transferStore } = await startPairedPhone(createMeter({ model: 'pool_only' }));
    await transferStore.getState().saveConfig(SERIAL, { mode: 'open_water' });

    expect(await transferStore.getState().sendConfig()).toBe('unsupported');
  });
});

describe('program', () => {
  async function sendProgram({ database, transferStore }, program = buildProgram()) {
    await saveProgram(database, program);
    return runWithTimers(transferStore.getState().sendProgram(program.id));
  }

  function getStatus({ database }) {
    return selectTransferStatus(database.cache.getState(), 'program', 'program-1');
  }

  it('delivers 50 steps and a Japanese name intact', async () => {
    const phone = await startPairedPhone();
    const steps = range(50).map((index) =>
      buildStep({ repeats: index + 1, paceS100: 95.3, restDurationS: 20 }),
    );
    const name = '朝の"持久力"メニュー🏊';

    await sendProgram(phone, buildProgram({ name, steps }));

    expect(phone.meter.state.programs).toEqual([
      { id: 'program-1', name, distanceUnit: 'm', steps },
    ]);
  });

  it('delivers a 25 yd step as 25 and yd', async () => {
    const phone = await startPairedPhone();

    await sendProgram(
      phone,
      buildProgram({ distanceUnit: 'yd', steps: [buildStep({ value: 25 })] }),
    );

    expect(phone.meter.state.programs).toMatchObject([
      { distanceUnit: 'yd', steps: [{ value: 25 }] },
    ]);
  });

  it('reports progress for each frame and then none', async () => {
    const phone = await startPairedPhone();
    phone.link.setState({ bytesPerSecond: 3000 });
    const fractions = [];
    phone.transferStore.subscribe(({ progress }) => fractions.push(progress?.fraction));

    await sendProgram(phone);

    expect(fractions).toEqual([0, 0.5, 1, undefined]);
  });

  it('shows an edit made during the transfer as changed since sent', async () => {
    const phone = await startPairedPhone();
    phone.link.setState({ bytesPerSecond: 3000 });
    setTimeout(() => saveProgram(phone.database, buildProgram({ name: 'Edited' })), 100);

    await sendProgram(phone);

    expect(getStatus(phone).kind).toBe('changed');
  });

  it.each([
    ['full', { forcedError: 'FULL' }],
    ['no_reply', { isSilent: true }],
    ['unreachable', { isInRange: false }],
  ])('stays not sent after the outcome %s', async (expected, meterState) => {
    const phone = await startPairedPhone();
    phone.meter.setState(meterState);

    expect(await sendProgram(phone)).toBe(expected);
    expect(getStatus(phone)).toEqual({ kind: 'not_sent' });
  });

  it('reports that no meter is paired', async () => {
    const phone = await startMeterPhone(createPhoneServices([]));

    expect(await sendProgram(phone)).toBe('no_meter');
  });
});
