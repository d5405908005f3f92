import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, SectionList } from 'react-native';

import { FakeMeter } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { deleteWorkout } from '../actions/syncActions';
import {
  buildMeter,
  buildPoolRecording,
  buildPoolWorkout,
  SERIAL,
} from '../builders/recordBuilders';
import { createTestServices } from '../createTestServices';
import { advanceTime, openTab, renderSignedInApp } from '../renderApp';
import { startPhone } from '../startPhone';

const WORKOUT_ROW = { name: /500 m/ };

// One phone is rendered. The other runs the app's stores without screens.
describe('two phones with one account', () => {
  it("shows a workout that phone A syncs in phone B's History", async () => {
    const { services: phoneB } = await renderSignedInApp({ meters: [buildMeter()] });
    const meter = new FakeMeter({ serial: SERIAL });
    meter.recordSwim(buildPoolRecording());
    const server = phoneB.server.apiServer.createConnection();
    const phoneA = await startPhone(
      createTestServices({ server, meterLink: new FakeMeterLink([meter]) }),
    );

    void phoneA.account.meter.syncStore.getState().startSync();
    await advanceTime(1000);

    await openTab('History');
    expect(screen.getByRole('button', WORKOUT_ROW)).toBeVisible();
  });

  it("removes a workout that phone B deletes from phone A's History after a refresh", async () => {
    const workout = buildPoolWorkout();
    const phoneA = createTestServices();
    phoneA.server.areSocketsBlocked = true;
    await renderSignedInApp({ services: phoneA, workouts: [workout] });
    await openTab('History');
    const phoneB = await startPhone(
      createTestServices({ server: phoneA.server.apiServer.createConnection() }),
    );
    await deleteWorkout(phoneB.account.database, workout.id);
    await advanceTime();
    const row = screen.getByRole('button', WORKOUT_ROW);

    fireEvent(screen.UNSAFE_getByType(SectionList).findByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(row).not.toBeOnTheScreen();
  });
});
