import { index } from 'd3-array';

import type { Workout } from '../../domain/entities';
import { getRecordId, type RecordTypes } from '../../domain/records';
import { shouldAcceptRemote } from '../../domain/versions';
import type { HttpClient } from '../api/httpClient';
import { type ChangePage, fetchChangePage } from '../api/syncApi';
import type { CachedKind } from '../storage/AccountData';
import type { LocalDatabase } from '../storage/LocalDatabase';
import type { RecordStorage } from '../storage/RecordStorage';

/** Stores every page after the saved cursor, and calls `onPage` after each. */
export async function pullChanges(
  database: LocalDatabase,
  http: HttpClient,
  onPage?: (page: ChangePage) => void,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await fetchChangePage(http, database.cache.getState().pullState.cursor);
    await database.runExclusive((records) => storePage(records, page));
    onPage?.(page);
    hasMore = page.hasMore;
  }
}

async function storePage(records: RecordStorage, page: ChangePage): Promise<void> {
  await storeRemoteWorkouts(records, page.workouts);
  await storeRemoteRecords(records, 'programs', page.programs);
  await storeRemoteRecords(records, 'courses', page.courses);
  await storeRemoteRecords(records, 'meters', page.meters);
  await storeRemoteRecords(records, 'configs', page.configs);
  await storeRemoteRecords(records, 'transfers', page.transfers);
  await storeRemoteRecords(records, 'settings', page.settings ? [page.settings] : []);

  // The cursor is written last, so an interrupted page is pulled again.
  await records.writeState('pullState', {
    cursor: page.cursor,
    isRestored: records.cache.getState().pullState.isRestored || !page.hasMore,
    exportLinks: page.exportLinks,
  });
}

/** Stores those `remoteRecords` that win against the local version. */
export function storeRemoteRecords<Kind extends CachedKind>(
  records: RecordStorage,
  kind: Kind,
  remoteRecords: RecordTypes[Kind][],
): Promise<void> {
  const localRecords = records.cache.getState()[kind];
  return records.writeRecords(
    kind,
    remoteRecords.filter((remote) =>
      shouldAcceptRemote(localRecords[getRecordId(kind, remote)], remote),
    ),
  );
}

/** The export fields belong to the server, so they are taken even when the local version wins. */
async function storeRemoteWorkouts(
  records: RecordStorage,
  remoteWorkouts: Workout[],
): Promise<void> {
  const remoteIds = remoteWorkouts.map(({ id }) => id);
  const localWorkouts = index(await records.readRecords('workouts', remoteIds), ({ id }) => id);

  const mergedWorkouts = remoteWorkouts.map((remote) => {
    const local = localWorkouts.get(remote.id);
    if (!local || shouldAcceptRemote(local, remote)) return remote;
    return { ...local, exports: remote.exports, exportDetails: remote.exportDetails };
  });
  await records.writeRecords('workouts', mergedWorkouts);
}
