import { HttpStatusCode } from 'axios';

import type { ExportPlatform } from '../domain/entities';
import { hasHttpStatus } from '../services/api/ApiError';
import {
  deleteLink,
  fetchFitFile,
  type LinkRequest,
  postAuthorization,
  postExport,
  postLink,
} from '../services/api/exportsApi';
import type { AccountData } from '../services/storage/AccountData';
import { RecordDeletedError } from '../services/storage/LocalDatabase';
import { pushChanges } from '../services/sync/pushChanges';

import type { Account } from './account';
import { selectNotBackedUpIds } from './meter/selectors';

type ExportDependencies = Pick<Account, 'services' | 'database' | 'http' | 'backupStore'>;

export type ConnectionFailure = 'declined' | 'missing_scope' | 'consent_expired' | 'unavailable';

export function selectIsBackedUp(data: AccountData, workoutId: string): boolean {
  return selectNotBackedUpIds(data, [workoutId]).length === 0;
}

/** Connects or reconnects. `cancelled` means that the user closed the page without answering. */
export async function connectPlatform(
  { services: { browser }, http, backupStore }: ExportDependencies,
  platform: ExportPlatform,
): Promise<'connected' | 'cancelled' | ConnectionFailure> {
  const consentUrl = await postAuthorization(http, platform, { returnUrl: browser.returnUrl });
  const redirectUrl = await browser.openAuthorizationPage(consentUrl);
  if (redirectUrl === null) return 'cancelled';

  const request = parseRedirectUrl(redirectUrl);
  if (!request) return 'declined';

  try {
    await postLink(http, platform, request);
  } catch (error) {
    if (hasHttpStatus(error, HttpStatusCode.BadRequest)) return 'consent_expired';
    if (hasHttpStatus(error, HttpStatusCode.Forbidden)) return 'missing_scope';
    if (hasHttpStatus(error, HttpStatusCode.BadGateway)) return 'unavailable';
    throw error;
  }
  await backupStore.getState().runBackup();
  return 'connected';
}

export async function disconnectPlatform(
  { http, backupStore }: ExportDependencies,
  platform: ExportPlatform,
): Promise<void> {
  await deleteLink(http, platform);
  await backupStore.getState().runBackup();
}

/** Queues an export of the workout as this phone has it, or restarts a failed one. */
export async function sendWorkout(
  dependencies: ExportDependencies,
  workoutId: string,
  platform: ExportPlatform,
): Promise<'requested' | 'backup_rejected'> {
  if (!(await pushWorkout(dependencies, workoutId))) return 'backup_rejected';

  try {
    await postExport(dependencies.http, workoutId, { platform });
  } catch (error) {
    // Another phone has deleted the workout or the link, which the pull below brings to this one.
    if (!hasHttpStatus(error, HttpStatusCode.NotFound, HttpStatusCode.Conflict)) throw error;
  }
  await dependencies.backupStore.getState().runBackup();
  return 'requested';
}

export async function downloadFitFile(
  dependencies: ExportDependencies,
  workoutId: string,
): Promise<Uint8Array | 'backup_rejected'> {
  if (!(await pushWorkout(dependencies, workoutId))) return 'backup_rejected';

  try {
    return await fetchFitFile(dependencies.http, workoutId);
  } catch (error) {
    if (!hasHttpStatus(error, HttpStatusCode.NotFound)) throw error;
    throw new RecordDeletedError('Cannot download the FIT file of a deleted workout');
  }
}

/** The server encodes its own copy of a workout. Resolves to whether that copy is now current. */
async function pushWorkout(
  { database, http }: ExportDependencies,
  workoutId: string,
): Promise<boolean> {
  await pushChanges(database, http);
  return selectIsBackedUp(database.cache.getState(), workoutId);
}

/** Null if the user declined. Expo replaces React Native's partial `URL` with a complete one. */
function parseRedirectUrl(redirectUrl: string): LinkRequest | null {
  const { code, scope, state } = Object.fromEntries(new URL(redirectUrl).searchParams);
  return code && state ? { code, scope, state } : null;
}
