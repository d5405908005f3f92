import { act, screen } from '@testing-library/react-native';

import { insertWorkouts, saveProgram } from '../../../test/actions/syncActions';
import { buildProgram } from '../../../test/builders/recordBuilders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { createTestServices, setOnline, type TestServices } from '../../../test/createTestServices';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { signInOnce } from '../../../test/startPhone';

/** A signed-in phone with two workouts and a program in its queue. */
async function createPhoneWithQueue() {
  const services = createTestServices();
  services.server.apiServer.createAccount();
  await signInOnce(services);
  const { database } = await createTestDependencies(services);
  await insertWorkouts(database, 2);
  await saveProgram(database, buildProgram({ id: 'program-1', name: 'Threshold 100s' }));
  return services;
}

async function openSettings(services: TestServices) {
  await renderApp(services);
  await openTab('Settings');
}

describe('BackupCard', () => {
  it('counts the pending changes while offline', async () => {
    const services = await createPhoneWithQueue();
    setOnline(services, false);

    await openSettings(services);

    expect(screen.getByText('3 changes waiting')).toBeVisible();
    expect(screen.getByText(/^You’re offline/)).toBeVisible();
  });

  it('reports a complete backup after the network reconnects', async () => {
    const services = await createPhoneWithQueue();
    setOnline(services, false);
    await openSettings(services);

    act(() => setOnline(services, true));
    await advanceTime();

    expect(screen.getByText('All backed up')).toBeVisible();
  });

  it('names a record that the server rejected', async () => {
    const services = await createPhoneWithQueue();
    services.server.apiServer.rejectedIds.add('program-1');

    await openSettings(services);

    expect(screen.getByText('1 change not backed up')).toBeVisible();
    expect(screen.getByText('Threshold 100s')).toBeVisible();
  });

  it('sends a rejected record again on Retry', async () => {
    const services = await createPhoneWithQueue();
    services.server.apiServer.rejectedIds.add('program-1');
    await openSettings(services);
    services.server.apiServer.rejectedIds.clear();

    await pressButton('Retry');

    expect(screen.getByText('All backed up')).toBeVisible();
  });
});
