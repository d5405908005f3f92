import { getRecordId, type RecordTypes } from '../../domain/records';
import type { SummaryLists } from '../../domain/statistics/summaryLists';

import type { AccountData, CachedKind, Pairing, PullState, RecordReference } from './AccountData';
import { getRecordKey, QUEUE_KEY_PREFIX } from './layout';
import type { UserStorage } from './UserStorage';

const INITIAL_PULL_STATE: PullState = { cursor: null, isRestored: false, exportLinks: [] };
const INITIAL_PAIRING: Pairing = {
  activeSerial: null,
  deviceIdsBySerial: {},
  unreadableWorkoutIds: [],
};

export async function readAccountData(
  storage: UserStorage,
  storedKeys: string[],
): Promise<Omit<AccountData, keyof SummaryLists>> {
  async function readValuesByPrefix<Value>(keyPrefix: string): Promise<Value[]> {
    const keys = storedKeys.filter((key) => key.startsWith(keyPrefix));
    return [...(await storage.readValues<Value>(keys)).values()];
  }

  async function readRecords<Kind extends CachedKind>(
    kind: Kind,
  ): Promise<Record<string, RecordTypes[Kind]>> {
    const records = await readValuesByPrefix<RecordTypes[Kind]>(getRecordKey(kind, ''));
    return Object.fromEntries(records.map((record) => [getRecordId(kind, record), record]));
  }

  const queuedReferences = await readValuesByPrefix<RecordReference>(QUEUE_KEY_PREFIX);
  return {
    programs: await readRecords('programs'),
    courses: await readRecords('courses'),
    meters: await readRecords('meters'),
    configs: await readRecords('configs'),
    transfers: await readRecords('transfers'),
    settings: await readRecords('settings'),
    queue: queuedReferences.map((reference) => ({ ...reference, isRejected: false })),
    pullState: (await storage.readValue<PullState>('pullState')) ?? INITIAL_PULL_STATE,
    pairing: (await storage.readValue<Pairing>('pairing')) ?? INITIAL_PAIRING,
  };
}
