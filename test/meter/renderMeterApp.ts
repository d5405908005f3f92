import { act } from '@testing-library/react-native';

import type { FakeMeter } from '../../dev/meter/FakeMeter';
import { buildMeter } from '../builders/recordBuilders';
import { advanceTime, renderSignedInApp } from '../renderApp';

import { createMeter, createPhoneServices } from './meterHarness';

type PairedAppOptions = Omit<NonNullable<Parameters<typeof renderSignedInApp>[0]>, 'meters'> & {
  meter?: FakeMeter;
  otherMeters?: FakeMeter[];
};

export function createPoolOnlyMeter() {
  return createMeter({ serial: 'LC-009C07', model: 'pool_only' });
}

/** Launches the app on Home, connected to `meter`, which by default holds three new workouts. */
export async function renderPairedApp({
  meter = createMeter(),
  otherMeters = [],
  ...options
}: PairedAppOptions = {}) {
  const fakeMeters = [meter, ...otherMeters];
  const app = await renderSignedInApp({
    services: createPhoneServices(fakeMeters),
    meters: fakeMeters.map(({ serial, name, model }) => buildMeter({ serial, name, model })),
    ...options,
  });
  return { ...app, meter, link: app.services.meterLink };
}

/** Changes a fake meter or link, and lets the app react. */
export async function changeFakeState<State>(
  fake: { setState: (changes: Partial<State>) => void },
  changes: Partial<State>,
) {
  await act(async () => fake.setState(changes));
  await advanceTime();
}
