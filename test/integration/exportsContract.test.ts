import { getLoopbackUrl } from '../../dev/ports';
import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import {
  deleteLink,
  fetchFitFile,
  fetchPlatforms,
  postAuthorization,
  postExport,
  postLink,
} from '../../services/api/exportsApi';
import { fetchChangePage, postChangeSet } from '../../services/api/syncApi';
import { buildPoolWorkout } from '../builders/recordBuilders';
import { answerFakeConsent } from '../fakeApi/exportRoutes';
import { parseQuery, PlatformAthlete, RETURN_URL } from '../PlatformAthlete';

import { createClient, FAKE_SERVER, REAL_SERVER, signUpUser } from './contractServers';
import { INTEGRATION_BACKEND } from './testServer';

const PLATFORMS_URL = getLoopbackUrl(INTEGRATION_BACKEND.ports.platforms);
const FAKE_ATHLETE = { answerConsent: answerFakeConsent, setBehavior: () => undefined };
const WORKOUT = buildPoolWorkout();

async function pullExports(http) {
  const { workouts } = await fetchChangePage(http, null);
  return workouts[0].exports;
}

describe.each([
  { ...FAKE_SERVER, createAthlete: () => FAKE_ATHLETE },
  { ...REAL_SERVER, createAthlete: () => new PlatformAthlete(PLATFORMS_URL) },
])('exports on $name', (server) => {
  async function answerConsent(http, result, athlete = server.createAthlete()) {
    const consentUrl = await postAuthorization(http, 'strava', { returnUrl: RETURN_URL });
    return parseQuery(await athlete.answerConsent(consentUrl, result));
  }

  /** The rate limit keeps exports pending on the real server, as they are on the fake. */
  async function linkStrava(http) {
    const athlete = server.createAthlete();
    await postLink(http, 'strava', await answerConsent(http, 'authorized', athlete));
    await athlete.setBehavior('rate_limited');
  }

  it('lists the configured platforms', async () => {
    const { http } = await signUpUser(server);

    expect(await fetchPlatforms(http)).toEqual(['strava', 'intervals_icu']);
  });

  it('answers 401 without a token', async () => {
    await expect(fetchPlatforms(createClient(server))).rejects.toMatchObject({ status: 401 });
  });

  it('returns a completed link in a pull', async () => {
    const { http } = await signUpUser(server);

    await linkStrava(http);

    expect(await fetchChangePage(http, null)).toMatchObject({
      exportLinks: [{ platform: 'strava', status: 'connected' }],
    });
  });

  it('redirects without a code when the user declines', async () => {
    const { http } = await signUpUser(server);

    expect(await answerConsent(http, 'declined')).toEqual({ state: expect.any(String) });
  });

  it('answers 403 to a link without the upload scope', async () => {
    const { http } = await signUpUser(server);
    const request = await answerConsent(http, 'missing_scope');

    await expect(postLink(http, 'strava', request)).rejects.toMatchObject({ status: 403 });
  });

  it.each(['code', 'state'])('answers 400 to a link with an invalid %s', async (field) => {
    const { http } = await signUpUser(server);
    const request = { ...(await answerConsent(http, 'authorized')), [field]: 'invalid' };

    await expect(postLink(http, 'strava', request)).rejects.toMatchObject({ status: 400 });
  });

  it('queues an export for a workout pushed after the link', async () => {
    const { http } = await signUpUser(server);
    await linkStrava(http);

    await postChangeSet(http, { workouts: [WORKOUT] });

    expect(await pullExports(http)).toEqual({ strava: 'pending' });
  });

  it('queues no export for a workout pushed before the link', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [WORKOUT] });

    await linkStrava(http);

    expect(await pullExports(http)).toEqual({});
  });

  it('queues the export of an earlier workout on request', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [WORKOUT] });
    await linkStrava(http);

    await postExport(http, WORKOUT.id, { platform: 'strava' });

    expect(await pullExports(http)).toEqual({ strava: 'pending' });
  });

  it('answers 409 to an export without a link', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [WORKOUT] });

    const request = postExport(http, WORKOUT.id, { platform: 'strava' });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });

  it('answers 404 to the export of an unknown workout', async () => {
    const { http } = await signUpUser(server);

    const request = postExport(http, WORKOUT.id, { platform: 'strava' });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  it('deletes a link together with its pending exports', async () => {
    const { http } = await signUpUser(server);
    await linkStrava(http);
    await postChangeSet(http, { workouts: [WORKOUT] });

    await deleteLink(http, 'strava');

    const { exportLinks, workouts } = await fetchChangePage(http, null);
    expect(exportLinks).toEqual([]);
    expect(workouts[0].exports).toEqual({});
  });

  it('serves the FIT file as bytes', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [WORKOUT] });

    const bytes = await fetchFitFile(http, WORKOUT.id);

    expect(new TextDecoder().decode(bytes)).toContain('.FIT');
  });

  it('answers 404 for the FIT file of a deleted workout', async () => {
    const { http } = await signUpUser(server);
    await postChangeSet(http, { workouts: [createWorkoutTombstone(WORKOUT)] });

    await expect(fetchFitFile(http, WORKOUT.id)).rejects.toMatchObject({ status: 404 });
  });
});
