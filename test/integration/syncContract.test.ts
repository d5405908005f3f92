import { EventEmitter, once } from 'node:events';

import { generateOpenWaterSwim } from '../../dev/demo/openWaterSwim';
import type { Workout } from '../../domain/entities';
import { importWorkout } from '../../domain/workouts/importWorkout';
import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import { fetchChangePage, postChangeSet } from '../../services/api/syncApi';
import { startLiveUpdates } from '../../services/sync/liveUpdates';
import {
  buildConfig,
  buildCourse,
  buildMeter,
  buildPoolWorkout,
  buildProgram,
  SERIAL,
  START_TS,
} from '../builders/recordBuilders';
import { createTestServices } from '../createTestServices';

import { CONTRACT_SERVERS, createClient, INVALID_RECORD_ID, signUpUser } from './contractServers';

const EARLIER = '2026-09-11T12:00:00.000Z';
const LATER = '2026-09-11T12:00:00.001Z';
const WORKOUT = buildPoolWorkout();

function buildVersion(updatedAt: string, overrides: Partial<Workout> = {}): Workout {
  return { ...WORKOUT, ...overrides, updatedAt };
}

function buildTombstone(updatedAt: string): Workout {
  return { ...createWorkoutTombstone(WORKOUT), updatedAt };
}

describe.each(CONTRACT_SERVERS)('sync on $name', (server) => {
  it('returns a record of every kind exactly as it was pushed', async () => {
    const { http, session } = await signUpUser(server);
    const lakeSwim = generateOpenWaterSwim({ seed: 1, startTs: START_TS + 86_400 });
    const changeSet = {
      workouts: [
        WORKOUT,
        importWorkout(lakeSwim, { serial: SERIAL, utcOffsetMin: 120, weightKg: 61.5 }),
      ],
      programs: [buildProgram({ name: 'クロール 100 × 8' })],
      courses: [buildCourse()],
      meters: [buildMeter()],
      configs: [buildConfig()],
      transfers: [
        {
          serial: SERIAL,
          kind: 'config' as const,
          recordId: SERIAL,
          recordUpdatedAt: EARLIER,
          sentAt: LATER,
          updatedAt: LATER,
        },
      ],
      settings: { ...session.settings, weightKg: 61.5, updatedAt: LATER },
    };

    await postChangeSet(http, changeSet);

    expect(await fetchChangePage(http, null)).toEqual({
      ...changeSet,
      exportLinks: [],
      cursor: expect.any(String),
      hasMore: false,
      remainingCount: 0,
    });
  });

  it.each([
    ['a newer version', buildVersion(EARLIER), buildVersion(LATER)],
    ['an older tombstone', buildVersion(LATER), buildTombstone(EARLIER)],
    ['a newer tombstone than its own', buildTombstone(EARLIER), buildTombstone(LATER)],
    ['a version from a fast clock', WORKOUT, buildVersion('2099-01-01T00:00:00.000Z')],
  ])('replaces a workout with %s', async (_name, stored, pushed) => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [stored] });
    const { cursor } = await fetchChangePage(http, null);

    await postChangeSet(http, { workouts: [pushed] });

    expect((await fetchChangePage(http, cursor)).workouts).toEqual([pushed]);
  });

  it.each([
    ['an older version', buildVersion(LATER), buildVersion(EARLIER)],
    ['a tie', buildVersion(EARLIER), buildVersion(EARLIER, { weightKg: 80 })],
    ['a newer live copy of a tombstone', buildTombstone(EARLIER), buildVersion(LATER)],
    ['an older tombstone than its own', buildTombstone(LATER), buildTombstone(EARLIER)],
  ])('keeps its workout against %s', async (_name, stored, pushed) => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [stored] });

    await postChangeSet(http, { workouts: [pushed] });

    expect((await fetchChangePage(http, null)).workouts).toEqual([stored]);
  });

  it('returns an empty page with the same cursor after a repeated push', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [WORKOUT] });
    const { cursor } = await fetchChangePage(http, null);

    await postChangeSet(http, { workouts: [WORKOUT] });

    expect(await fetchChangePage(http, cursor)).toMatchObject({
      workouts: [],
      settings: null,
      cursor,
    });
  });

  it('returns a late upload whose updatedAt is older than the cursor', async () => {
    const { http } = await signUpUser(server);
    const { cursor } = await fetchChangePage(http, null);
    const program = buildProgram({ updatedAt: '2001-01-01T00:00:00.000Z' });

    await postChangeSet(http, { programs: [program] });

    expect((await fetchChangePage(http, cursor)).programs).toEqual([program]);
  });

  it('pages a pull by 200 records', async () => {
    const { http } = await signUpUser(server);
    const { cursor } = await fetchChangePage(http, null);
    const programs = Array.from({ length: 205 }, (_, index) => buildProgram({ id: `id-${index}` }));
    await postChangeSet(http, { programs });

    const firstPage = await fetchChangePage(http, cursor);
    const secondPage = await fetchChangePage(http, firstPage.cursor);

    expect(firstPage).toMatchObject({
      programs: { length: 200 },
      hasMore: true,
      remainingCount: 5,
    });
    expect(secondPage).toMatchObject({
      programs: { length: 5 },
      hasMore: false,
      remainingCount: 0,
    });
  });

  it('ignores the export status in a push', async () => {
    const { http } = await signUpUser(server);

    await postChangeSet(http, { workouts: [{ ...WORKOUT, exports: { strava: 'done' } }] });

    expect((await fetchChangePage(http, null)).workouts[0].exports).toEqual({});
  });

  it('stores nothing of a push that it answers with 422', async () => {
    const { http } = await signUpUser(server);
    const programs = [buildProgram(), buildProgram({ id: INVALID_RECORD_ID })];

    await expect(postChangeSet(http, { programs })).rejects.toMatchObject({ status: 422 });

    expect((await fetchChangePage(http, null)).programs).toEqual([]);
  });

  it('isolates the workouts of two accounts that share a meter', async () => {
    const [owner, otherUser] = [await signUpUser(server), await signUpUser(server)];
    await postChangeSet(owner.http, { workouts: [WORKOUT] });

    await postChangeSet(otherUser.http, { workouts: [buildTombstone(LATER)] });

    expect((await fetchChangePage(owner.http, null)).workouts).toEqual([WORKOUT]);
  });

  it('answers 401 without a token', async () => {
    await expect(fetchChangePage(createClient(server), null)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('sends a pull message after authentication and after a push', async () => {
    const { http, session } = await signUpUser(server);
    const services = createTestServices({ server: server.connection });
    const events = new EventEmitter();
    const requestPull = jest.fn(() => events.emit('pull'));
    const stopLiveUpdates = startLiveUpdates(services, session.token, requestPull);
    await once(events, 'pull');

    await Promise.all([once(events, 'pull'), postChangeSet(http, { workouts: [WORKOUT] })]);

    stopLiveUpdates();
    expect(requestPull).toHaveBeenCalledTimes(2);
  });

  it('closes the live socket of an invalid token with code 1008', async () => {
    const { baseUrl, openSocket } = server.connection;
    const socket = openSocket(`${baseUrl.replace('http', 'ws')}/sync/live`);

    socket.onopen = () => socket.send(JSON.stringify({ token: 'invalid' }));

    const closeEvent = await new Promise<CloseEvent>((resolve) => (socket.onclose = resolve));
    expect(closeEvent.code).toBe(1008);
  });
});
