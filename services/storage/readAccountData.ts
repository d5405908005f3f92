import { getRecordId, type RecordTypes } from '../../domain/records';
import type { AccountData, CachedKind, Pairing, PullState, QueueEntry } from './AccountData';
import { getRecordKey, PAIRING_KEY, PULL_STATE_KEY, QUEUE_KEY } from './layout';
import type { UserStorage } from './UserStorage';

const INITIAL_PULL_STATE: PullState = { cursor: null, isRestored: false, exportLinks: [] };
const INITIAL_PAIRING: Pairing = { activeSerial: null, deviceIdsBySerial: {} };

export async function readAccountData(
  storage: UserStorage,
  storedKeys: string[],
): Promise<Omit<AccountData, 'summaries'>> {
  async function readRecords<Kind extends CachedKind>(
    kind: Kind,
  ): Promise<Record<string, RecordTypes[Kind]>> {
    const keyPrefix = getRecordKey(kind, '');
    const keys = storedKeys.filter((key) => key.startsWith(keyPrefix));
    const records = [...(await storage.readValues<RecordTypes[Kind]>(keys)).values()];
    return Object.fromEntries(records.map((record) => [getRecordId(kind, record), record]));
  }

  return {
    programs: await readRecords('programs'),
    courses: await readRecords('courses'),
    meters: await readRecords('meters'),
    configs: await readRecords('configs'),
    transfers: await readRecords('transfers'),
    settings: await readRecords('settings'),
    queue: await readQueue(storage),
    pullState: (await storage.readValue<PullState>(PULL_STATE_KEY)) ?? INITIAL_PULL_STATE,
    pairing: (await storage.readValue<Pairing>(PAIRING_KEY)) ?? INITIAL_PAIRING,
  };
}

/** Rejected records get another attempt, since the server's validation may have changed. */
async function readQueue(storage: UserStorage): Promise<QueueEntry[]> {
  const queue = (await storage.readValue<QueueEntry[]>(QUEUE_KEY)) ?? [];
  return queue.map((entry) => ({ ...entry, isRejected: false }));
}
