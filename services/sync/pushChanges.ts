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
  /** Undefined if the process ended, or storage failed, between writing the entry and the record. */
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
  const entries = records.cache.getState().queue.filter(({ isRejected }) => !isRejected);
  const batch: BatchItem[] = [];
  let batchLength = 0;
  for (const entry of entries.slice(0, MAX_BATCH_RECORD_COUNT)) {
    const record = await records.readRecord(entry.kind, entry.id);
    batch.push({ entry, record });
    batchLength += JSON.stringify(record ?? null).length;
    if (batchLength >= TARGET_BATCH_LENGTH) break;
  }
  return batch;
}

async function pushBatch(
  database: LocalDatabase,
  http: HttpClient,
  batch: BatchItem[],
): Promise<void> {
  // An edit replaces its record's entry object, so these match only records that are unchanged.
  const sentEntries = new Set(batch.map(({ entry }) => entry));

  if (await postBatch(http, batch)) {
    await editQueue(database, (queue) => queue.filter((entry) => !sentEntries.has(entry)));
  } else if (batch.length === 1) {
    await editQueue(database, (queue) =>
      queue.map((entry) => (sentEntries.has(entry) ? { ...entry, isRejected: true } : entry)),
    );
  } else {
    for (const item of batch) await pushBatch(database, http, [item]);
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

function editQueue(
  database: LocalDatabase,
  applyEdit: (queue: QueueEntry[]) => QueueEntry[],
): Promise<void> {
  return database.runExclusive((records) =>
    records.writeState('queue', applyEdit(records.cache.getState().queue)),
  );
}
