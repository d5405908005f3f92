import { HttpStatusCode } from 'axios';

import type { ExportLink, ExportPlatform, Workout } from '../../domain/entities';
import type { LinkRequest } from '../../services/api/exportsApi';
import { addExport, buildLink } from '../builders/exportBuilders';

import type { FakeAccount } from './FakeAccount';
import { type AccountContext, type FakeResponse, requireAccount, type Route } from './Route';

/** The fake has no platform behind it: an authorization code names the result of its exchange. */
const STATUSES_BY_CODE = {
  authorized: HttpStatusCode.Ok,
  missing_scope: HttpStatusCode.Forbidden,
  consent_expired: HttpStatusCode.BadRequest,
  unavailable: HttpStatusCode.BadGateway,
};

export type ConsentResult = keyof typeof STATUSES_BY_CODE | 'declined';

/** The URL at which a browser that opened the fake's `consentUrl` ends. */
export function answerFakeConsent(consentUrl: string, result: ConsentResult): string {
  const { returnUrl, state } = Object.fromEntries(new URL(consentUrl).searchParams);
  const parameters = result === 'declined' ? { state } : { code: result, state };
  return `${returnUrl}?${new URLSearchParams(parameters)}`;
}

/** The fake has no worker, so an export stays pending until a test writes its result. */
export function queueNewWorkout(account: FakeAccount, workout: Workout): Workout {
  const links = workout.deleted ? [] : account.exportLinks;
  return links.reduce(startExport, { ...workout, exports: {}, exportDetails: {} });
}

function startExport(workout: Workout, { platform, status }: ExportLink): Workout {
  return addExport(workout, status === 'expired' ? 'link_expired' : 'pending', platform);
}

function removeExport(workout: Workout, platform: string): Workout {
  const exports = { ...workout.exports };
  const exportDetails = { ...workout.exportDetails };
  delete exports[platform];
  delete exportDetails[platform];
  return { ...workout, exports, exportDetails };
}

function createLinkState({ account, pathParameters }: AccountContext): string {
  return `${account.user.id}/${pathParameters.platform}`;
}

function listOtherLinks({ account, pathParameters }: AccountContext): ExportLink[] {
  return account.exportLinks.filter(({ platform }) => platform !== pathParameters.platform);
}

function findLiveWorkout({ account, pathParameters }: AccountContext): Workout | undefined {
  const workout = account.getRecord('workouts', pathParameters.workout_id);
  return workout?.deleted ? undefined : workout;
}

function listPlatforms({ server }: AccountContext): FakeResponse {
  return { status: HttpStatusCode.Ok, body: server.exportPlatforms };
}

function startLink(context: AccountContext<{ returnUrl: string }>): FakeResponse {
  const query = new URLSearchParams({ ...context.body, state: createLinkState(context) });
  const authorizationUrl = `https://platform.example.com/authorize?${query}`;
  return { status: HttpStatusCode.Ok, body: { authorizationUrl } };
}

function completeLink(context: AccountContext<LinkRequest>): FakeResponse {
  const { account, body, pathParameters } = context;
  if (body.state !== createLinkState(context)) return { status: HttpStatusCode.BadRequest };
  const status = STATUSES_BY_CODE[body.code] ?? HttpStatusCode.BadRequest;
  if (status !== HttpStatusCode.Ok) return { status };

  const link = buildLink({ platform: pathParameters.platform as ExportPlatform });
  const restartedWorkouts = account
    .listRecords('workouts')
    .filter(({ exportDetails }) => exportDetails[link.platform]?.failureReason === 'link_expired')
    .map((workout) => startExport(workout, link));
  account.writeRecords('workouts', restartedWorkouts);
  account.writeExportLinks([...listOtherLinks(context), link]);
  return { status, body: link };
}

function deleteLink(context: AccountContext): FakeResponse {
  const { platform } = context.pathParameters;
  const cancelledWorkouts = context.account
    .listRecords('workouts')
    .filter(({ exports }) => platform in exports && exports[platform] !== 'done')
    .map((workout) => removeExport(workout, platform));
  context.account.writeRecords('workouts', cancelledWorkouts);
  context.account.writeExportLinks(listOtherLinks(context));
  return { status: HttpStatusCode.NoContent };
}

function exportWorkout(context: AccountContext<{ platform: ExportPlatform }>): FakeResponse {
  const { account, body } = context;
  const workout = findLiveWorkout(context);
  if (!workout) return { status: HttpStatusCode.NotFound };
  const link = account.exportLinks.find(({ platform }) => platform === body.platform);
  if (!link) return { status: HttpStatusCode.Conflict };

  if (workout.exports[link.platform] !== 'done') {
    account.writeRecords('workouts', [startExport(workout, link)]);
  }
  return { status: HttpStatusCode.Accepted };
}

/** In place of FIT data, the file holds the distance of the server's copy as text. */
function downloadFitFile(context: AccountContext): FakeResponse {
  const workout = findLiveWorkout(context);
  if (!workout) return { status: HttpStatusCode.NotFound };
  const bytes = new TextEncoder().encode(`.FIT ${workout.distanceM} m`);
  return { status: HttpStatusCode.Ok, body: bytes.buffer };
}

export const EXPORT_ROUTES: Route[] = [
  { method: 'get', path: '/exports/platforms', handleRequest: requireAccount(listPlatforms) },
  {
    method: 'post',
    path: '/exports/links/{platform}/authorization',
    handleRequest: requireAccount(startLink),
  },
  {
    method: 'post',
    path: '/exports/links/{platform}',
    handleRequest: requireAccount(completeLink),
  },
  {
    method: 'delete',
    path: '/exports/links/{platform}',
    handleRequest: requireAccount(deleteLink),
  },
  { method: 'post', path: '/exports/{workout_id}', handleRequest: requireAccount(exportWorkout) },
  {
    method: 'get',
    path: '/exports/{workout_id}/fit',
    handleRequest: requireAccount(downloadFitFile),
  },
];
