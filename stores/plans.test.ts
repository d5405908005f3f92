import type { DeviceConfig, Meter } from '../domain/entities';
import { buildConfigTransfer, buildPlanTransfer } from '../test/builders/planBuilders';
import { buildConfig, buildMeter, buildProgram } from '../test/builders/recordBuilders';
import { createTestDependencies } from '../test/createTestDependencies';

import { selectModeWarning } from './plans';

const POOL_CONFIG = buildConfig();
const OPEN_WATER_CONFIG = buildConfig({ mode: 'open_water' });
const EDITED_POOL_CONFIG = buildConfig({ updatedAt: '2026-09-03T12:00:00.000Z' });

interface MeterSetup {
  model?: Meter['model'];
  storedConfig: DeviceConfig;
  sentConfig?: DeviceConfig;
}

/** The data of an account whose meter follows "program-1". */
async function buildAccountData({ model = 'full', storedConfig, sentConfig }: MeterSetup) {
  const { database } = await createTestDependencies();
  await database.runExclusive(async (records) => {
    await records.writeRecords('meters', [buildMeter({ model })]);
    await records.writeRecords('programs', [buildProgram()]);
    await records.writeRecords('configs', [storedConfig]);
    await records.writeRecords('transfers', [buildPlanTransfer(buildProgram())]);
    if (sentConfig) await records.writeRecords('transfers', [buildConfigTransfer(sentConfig)]);
  });
  return database.cache.getState();
}

describe('selectModeWarning', () => {
  const inOpenWaterMode = { storedConfig: OPEN_WATER_CONFIG, sentConfig: OPEN_WATER_CONFIG };

  it.each([
    ['wrong_mode', 'a meter in open water mode', inOpenWaterMode],
    [
      'unsent_config',
      'an unsent pool mode',
      { ...inOpenWaterMode, storedConfig: EDITED_POOL_CONFIG },
    ],
    [null, 'a meter in pool mode', { storedConfig: POOL_CONFIG, sentConfig: POOL_CONFIG }],
    [null, 'a meter that has received no configuration', { storedConfig: OPEN_WATER_CONFIG }],
    [
      null,
      'a pool-only meter with unsent changes',
      { model: 'pool_only', storedConfig: EDITED_POOL_CONFIG, sentConfig: POOL_CONFIG },
    ],
  ])('is %s for the active program and %s', async (expected, _description, setup) => {
    const data = await buildAccountData(setup);

    expect(selectModeWarning(data, 'programs', 'program-1')).toBe(expected);
  });

  it.each([
    [null, POOL_CONFIG],
    ['wrong_mode', OPEN_WATER_CONFIG],
  ])('is %s for unsent changes, according to the sent baseline', async (expected, sentConfig) => {
    const data = await buildAccountData({ storedConfig: EDITED_POOL_CONFIG, sentConfig });

    expect(selectModeWarning(data, 'programs', 'program-1', sentConfig)).toBe(expected);
  });

  it('is null for a program that is not active', async () => {
    const data = await buildAccountData(inOpenWaterMode);

    expect(selectModeWarning(data, 'programs', 'program-2')).toBeNull();
  });
});
