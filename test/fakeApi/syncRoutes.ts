import { HttpStatusCode } from 'axios';

import type { Workout } from '../../domain/entities';
import {
  getRecordId,
  RECORD_KINDS,
  type RecordKind,
  type SyncedRecord,
} from '../../domain/records';
import type { RecordVersion } from '../../domain/versions';
import type { ChangePage, ChangeSet } from '../../services/api/syncApi';

import { queueNewWorkout } from './exportRoutes';
import { type FakeAccount, selectRecords } from './FakeAccount';
import { type AccountContext, type FakeResponse, requireAccount, type Route } from './Route';

function pullChanges({ server, account, query }: AccountContext): FakeResponse<ChangePage> {
  const since = Number(query.since ?? 0);
  if (!Number.isInteger(since)) return { status: HttpStatusCode.UnprocessableEntity };

  const changedRows = account.listRowsAfter(since);
  const rows = changedRows.slice(0, server.pageSize);
  return {
    status: HttpStatusCode.Ok,
    body: {
      workouts: selectRecords(rows, 'workouts'),
      programs: selectRecords(rows, 'programs'),
      courses: selectRecords(rows, 'courses'),
      meters: selectRecords(rows, 'meters'),
      configs: selectRecords(rows, 'configs'),
      transfers: selectRecords(rows, 'transfers'),
      settings: selectRecords(rows, 'settings')[0] ?? null,
      exportLinks: account.exportLinks,
      cursor: String(rows.at(-1)?.sequenceNumber ?? since),
      hasMore: changedRows.length > rows.length,
      remainingCount: changedRows.length - rows.length,
    },
  };
}

function pushChanges({ server, account, body }: AccountContext<ChangeSet>): FakeResponse {
  if (server.arePushesFailing) return { status: HttpStatusCode.InternalServerError };

  const items = RECORD_KINDS.flatMap((kind) => {
    const records = [body[kind] ?? []].flat() as SyncedRecord[];
    return records.map((record) => ({ kind, record }));
  });
  if (items.some(({ kind, record }) => server.rejectedIds.has(getRecordId(kind, record)))) {
    return { status: HttpStatusCode.UnprocessableEntity };
  }

  for (const { kind, record } of items) upsertRecord(account, kind, record);
  return { status: HttpStatusCode.NoContent };
}

function upsertRecord(account: FakeAccount, kind: RecordKind, record: SyncedRecord): void {
  const stored = account.getRecord(kind, getRecordId(kind, record));
  if (stored && !isReplacement(record, stored)) return;

  const accepted = kind === 'workouts' ? setExportFields(account, record as Workout) : record;
  account.writeRecords(kind, [accepted]);
}

/** Independent of the app's conflict rule, so that a test fails when the two disagree. */
function isReplacement(pushed: RecordVersion, stored: RecordVersion): boolean {
  if (pushed.deleted !== stored.deleted) return pushed.deleted === true;
  return pushed.updatedAt > stored.updatedAt;
}

function setExportFields(account: FakeAccount, workout: Workout): Workout {
  const stored = account.getRecord('workouts', workout.id);
  if (!stored) return queueNewWorkout(account, workout);
  return { ...workout, exports: stored.exports, exportDetails: stored.exportDetails };
}

export const SYNC_ROUTES: Route[] = [
  { method: 'get', path: '/sync', handleRequest: requireAccount(pullChanges) },
  { method: 'post', path: '/sync', handleRequest: requireAccount(pushChanges) },
];
