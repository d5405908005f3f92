import type { RecordKind } from '../../domain/records';

import type { UserStorage } from './UserStorage';

/** Raise this, and migrate in `checkFormatVersion`, whenever a stored value changes shape. */
const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
export const QUEUE_KEY_PREFIX = 'queue/';
export const SHARD_KEY_PREFIX = 'summaries/';

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${kind}/${id}`;
}

export function getQueueKey(kind: RecordKind, id: string): string {
  return QUEUE_KEY_PREFIX + getRecordKey(kind, id);
}

/** One shard holds the summaries of the workouts that started in one UTC month. */
export function getShardKey(startAt: string): string {
  return SHARD_KEY_PREFIX + startAt.slice(0, 'YYYY-MM'.length);
}

/** Marks new storage with `FORMAT_VERSION`, and refuses storage of another version. */
export async function checkFormatVersion(storage: UserStorage): Promise<void> {
  const storedVersion = await storage.readValue<number>(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    await storage.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new RangeError(`formatVersion must be ${FORMAT_VERSION}, got ${storedVersion}`);
  }
}
