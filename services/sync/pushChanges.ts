import { HttpStatusCode } from 'axios';
import { rollups } from 'd3-array';

import type { SyncedRecord } from '../../domain/records';
import { hasHttpStatus } from '../api/ApiError';
import type { HttpClient } from '../api/httpClient';
import { type ChangeSet, postChangeSet } from '../api/syncApi';
import type { QueueEntry } from '../storage/AccountData';
import type { LocalDatabase } from '../storage/LocalDatabase';
import type { RecordStorage } from '../storage/RecordStorage';

const MAX_BATCH_RECORD_COUNT = 50;
/** A batch is closed at this JSON length, so that a slow network sends it within the timeout. */
const TARGET_BATCH_LENGTH = 250_000;

interface BatchItem {
  entry: QueueEntry;
  /** Undefined if the write of the record was interrupted after that of its entry. */
  record: SyncedRecord | undefined;
}

/** Sends the queue in batches until only rejected records are left in it. */
export async function pushChanges(database: LocalDatabase, http: HttpClient): Promise<void> {
  let batch = await database.runExclusive(readBatch);
  while (batch.length > 0) {
    await pushBatch(database, http, batch);
    batch = await database.runExclusive(readBatch);
  }
}

async function readBatch(records: RecordStorage): Promise<BatchItem[]> {
  const batch: BatchItem[] = [];
  let batchLength = 0;
  for (const entry of records.cache.getState().queue) {
    if (entry.isRejected) continue;

    const record = await records.readRecord(entry.kind, entry.id);
    batch.push({ entry, record });
    batchLength += JSON.stringify(record ?? null).length;
    if (batch.length === MAX_BATCH_RECORD_COUNT || batchLength >= TARGET_BATCH_LENGTH) break;
  }
  return batch;
}

async function pushBatch(
  database: LocalDatabase,
  http: HttpClient,
  batch: BatchItem[],
): Promise<void> {
  const entries = batch.map(({ entry }) => entry);

  if (await postBatch(http, batch)) {
    await database.runExclusive((records) => records.removeQueueEntries(entries));
  } else if (batch.length === 1) {
    await database.runExclusive((records) => records.setRejected(entries, true));
  } else {
    // A push is transactional, so halving the batch isolates the records that the server refuses.
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(database, http, batch.slice(0, middleIndex));
    await pushBatch(database, http, batch.slice(middleIndex));
  }
}

/** Resolves to false if the server refuses the content of `batch`. */
async function postBatch(http: HttpClient, batch: BatchItem[]): Promise<boolean> {
  try {
    await postChangeSet(http, buildChangeSet(batch));
    return true;
  } catch (error) {
    if (hasHttpStatus(error, HttpStatusCode.UnprocessableEntity, HttpStatusCode.PayloadTooLarge)) {
      return false;
    }
    throw error;
  }
}

function buildChangeSet(batch: BatchItem[]): ChangeSet {
  const { settings, ...recordLists } = Object.fromEntries(
    rollups(
      batch,
      (items) => items.flatMap(({ record }) => record ?? []),
      ({ entry }) => entry.kind,
    ),
  );
  return { ...recordLists, settings: settings?.[0] };
}
