import { index } from 'd3-array';

import type { Workout } from '../../domain/entities';
import { getRecordId, type RecordKind, type RecordTypes } from '../../domain/records';
import { shouldAcceptRemote } from '../../domain/versions';
import type { HttpClient } from '../api/httpClient';
import { type ChangePage, fetchChangePage } from '../api/syncApi';
import type { LocalDatabase } from '../storage/LocalDatabase';
import type { RecordStorage } from '../storage/RecordStorage';

/** A pulled record that lost against the phone's version. */
interface Conflict<Version> {
  local: Version;
  remote: Version;
}

/** Stores every page after the saved cursor, and calls `onPage` after each. */
export async function pullChanges(
  database: LocalDatabase,
  http: HttpClient,
  onPage?: (page: ChangePage) => void,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await database.runExclusive((records) => records.cache.getState().pullState);
    const page = await fetchChangePage(http, cursor);
    await database.runExclusive((records) => storePage(records, page));
    onPage?.(page);
    hasMore = page.hasMore;
  }
}

async function storePage(records: RecordStorage, page: ChangePage): Promise<void> {
  const workoutConflicts = await storeRemoteRecords(records, 'workouts', page.workouts);
  await records.writeRecords('workouts', workoutConflicts.map(mergeExportFields));
  await storeRemoteRecords(records, 'programs', page.programs);
  await storeRemoteRecords(records, 'courses', page.courses);
  await storeRemoteRecords(records, 'meters', page.meters);
  await storeRemoteRecords(records, 'configs', page.configs);
  await storeRemoteRecords(records, 'transfers', page.transfers);
  await storeRemoteRecords(records, 'settings', page.settings ? [page.settings] : []);
  await records.flushSummaries();

  // The cursor is written last, so an interrupted page is pulled again.
  await records.writeState('pullState', {
    cursor: page.cursor,
    isRestored: records.cache.getState().pullState.isRestored || !page.hasMore,
    exportLinks: page.exportLinks,
  });
}

/** Stores those `remoteRecords` that win against the local version, and returns the others. */
export async function storeRemoteRecords<Kind extends RecordKind>(
  records: RecordStorage,
  kind: Kind,
  remoteRecords: RecordTypes[Kind][],
): Promise<Conflict<RecordTypes[Kind]>[]> {
  const acceptedById = index(remoteRecords, (remote) => getRecordId(kind, remote));
  const conflicts: Conflict<RecordTypes[Kind]>[] = [];
  for (const local of await records.readRecords(kind, [...acceptedById.keys()])) {
    const id = getRecordId(kind, local);
    const remote = acceptedById.get(id);
    if (remote && !shouldAcceptRemote(local, remote)) {
      conflicts.push({ local, remote });
      acceptedById.delete(id);
    }
  }
  await records.writeRecords(kind, [...acceptedById.values()]);

  // A local change that has been overwritten leaves nothing to push.
  const { queue } = records.cache.getState();
  await records.removeQueueEntries(
    queue.filter((entry) => entry.kind === kind && acceptedById.has(entry.id)),
  );
  return conflicts;
}

/** The export fields belong to the server, so they are taken even when the local version wins. */
function mergeExportFields({ local, remote }: Conflict<Workout>): Workout {
  return { ...local, exports: remote.exports, exportDetails: remote.exportDetails };
}
