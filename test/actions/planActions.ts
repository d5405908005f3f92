import { FakeMeter } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import type { Services } from '../../services/Services';
import { buildMeter, SERIAL } from '../builders/recordBuilders';
import { createTestServices } from '../createTestServices';
import { advanceTime, openTab, pressButton, renderSignedInApp } from '../renderApp';

/** Long enough for a change to reach the server, or to arrive from it. */
export const BACKUP_DURATION_MS = 2000;
/** Covers the three attempts at a command that gets no reply. */
export const FAILURE_TIMEOUT_MS = 31_000;

export type AccountRecords = Omit<Parameters<typeof renderSignedInApp>[0], 'services'>;

/** By default the account has a meter, which is in range. */
export async function renderPlanTab(
  tabName: 'Programs' | 'Courses',
  records: AccountRecords,
  serviceOverrides?: Partial<Services>,
) {
  const meter = new FakeMeter({ serial: SERIAL, model: records.meters?.[0]?.model });
  const app = await renderSignedInApp({
    services: createTestServices({ meterLink: new FakeMeterLink([meter]), ...serviceOverrides }),
    meters: [buildMeter()],
    ...records,
  });
  await openTab(tabName);
  return { ...app, meter };
}

export async function saveAndBackUp() {
  await pressButton('Save');
  await advanceTime(BACKUP_DURATION_MS);
}
